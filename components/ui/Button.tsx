import { useState } from "react";
import { Animated, Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { disabledOpacity, radius, size, space } from "@/constants/theme";
import { useOnline } from "@/hooks/connection";
import { usePalette } from "@/hooks/theme";
import { Icon, type IconName } from "./Icon";
import { useKeptFocus } from "./keys";
import { driver } from "./motion";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

const looks = {
  primary: { fill: "gold", edge: "gold", ink: "onGold" },
  secondary: { fill: "card", edge: "border", ink: "text" },
  destructive: { fill: "errorWash", edge: "clear", ink: "error" },
  plain: { fill: "clear", edge: "clear", ink: "goldText" },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while the server is out of reach. */
  needsNetwork?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  "aria-label"?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  loading = false,
  disabled = false,
  needsNetwork = false,
  compact = false,
  style,
  "aria-label": spokenLabel = label,
  testID,
}: Props) {
  const palette = usePalette();
  const online = useOnline();
  const ref = useKeptFocus(loading);
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number) =>
    Animated.spring(scale, { toValue, speed: 40, ...driver }).start();
  const { fill, edge, ink } = looks[variant];
  const unavailable = disabled || (needsNetwork && !online);

  return (
    <Animated.View style={[{ transform: [{ scale }] }, style]}>
      <Pressable
        ref={ref}
        role="button"
        aria-label={spokenLabel}
        aria-busy={loading}
        testID={testID}
        disabled={unavailable || loading}
        onPress={() => onPress()}
        onPressIn={() => springTo(0.98)}
        onPressOut={() => springTo(1)}
        style={[
          styles.button,
          compact && styles.compact,
          { backgroundColor: palette[fill], borderColor: palette[edge] },
          unavailable && { opacity: disabledOpacity },
        ]}
      >
        {loading ? <Spinner color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant={compact ? "captionStrong" : "bodyStrong"} color={ink} style={styles.label}>
          {label}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: "center" },
});
