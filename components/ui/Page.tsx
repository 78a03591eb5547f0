import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View, type ScrollView, type ScrollViewProps } from "react-native";
import { space } from "@/constants/theme";
import { useBarInsets } from "@/hooks/layout";
import { makeStyles } from "@/hooks/theme";
import { KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import { usePullToRefresh } from "./usePullToRefresh";

interface Props extends Pick<ScrollViewProps, "onScroll" | "contentContainerStyle"> {
  children: ReactNode;
  /** Pinned above the page, under the header. */
  header?: ReactNode;
  /** Pinned below the page, and lifted above the keyboard. */
  footer?: ReactNode;
  /** No margins, gaps or top inset: the content runs under the status bar. */
  bleed?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen that keeps clear of the bars and the keyboard. */
export function Page({
  children,
  header,
  footer,
  bleed = false,
  onRefresh,
  scrollRef,
  contentContainerStyle,
  onScroll,
}: Props) {
  const styles = useStyles();
  const bars = useBarInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.page}>
      {header && <View style={[styles.header, { marginTop: bars.top }]}>{header}</View>}
      <KeyboardAwareScrollView
        ref={scrollRef as never}
        bottomOffset={(footer ? footerHeight : 0) + space.huge}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[
          styles.content,
          !bleed && [styles.margins, { paddingTop: (header ? 0 : bars.top) + space.md }],
          { paddingBottom: (footer ? 0 : bars.bottom) + space.xl },
          contentContainerStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bars.below }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bars.bottom + 12 }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A screen that does not scroll, and fills the space between the bars. */
export function FixedPage({ children }: { children: ReactNode }) {
  const { top, bottom } = useBarInsets();
  return (
    <View style={[useStyles().page, { paddingTop: top, paddingBottom: bottom }]}>{children}</View>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { paddingHorizontal: space.md, paddingVertical: space.sm },
  content: { flexGrow: 1 },
  margins: { paddingHorizontal: space.md, gap: space.lg },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: 12,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
}));
