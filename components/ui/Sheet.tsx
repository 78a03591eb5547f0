import { useEffect, useState, type ReactNode } from "react";
import { Animated, Easing, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space } from "@/constants/theme";
import { useOnLeave } from "@/hooks/leaving";
import { makeStyles } from "@/hooks/theme";
import { Backdrop } from "./Backdrop";
import { IconButton } from "./IconButton";
import { KeyboardAvoidingView } from "./keyboard";
import { driver } from "./motion";
import { Text } from "./Text";

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ visible, title, onClose, children, footer }: Props) {
  const styles = useStyles();
  const safe = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(0));
  useOnLeave(() => visible && onClose());

  useEffect(() => {
    if (!visible) return;
    translateY.setValue(160);
    const easing = Easing.out(Easing.cubic);
    const rise = Animated.timing(translateY, { toValue: 0, duration: 240, easing, ...driver });
    rise.start();
    return () => rise.stop();
  }, [visible, translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: safe.top + space.huge }]}
      >
        <Animated.View
          style={[styles.sheet, { paddingBottom: safe.bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.head}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    width: "100%",
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: palette.card,
  },
  head: { flexDirection: "row", alignItems: "center", padding: space.sm, paddingLeft: space.md },
  title: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.md },
  footer: {
    padding: space.md,
    paddingTop: 12,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
