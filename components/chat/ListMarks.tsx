import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { driver } from "@/components/ui/motion";
import { radius, size, space } from "@/constants/theme";
import { counted } from "@/domain/wording";
import { makeStyles } from "@/hooks/theme";

/** A ruled heading between messages: a day, or in gold the start of what is unread. */
export function Separator({ label, gold = false }: { label: string; gold?: boolean }) {
  const styles = useStyles();
  const line = <View style={[styles.line, gold && styles.goldLine]} />;
  return (
    <View style={styles.separator}>
      {line}
      <Text variant="smallStrong" color={gold ? "goldText" : "muted"}>
        {label}
      </Text>
      {line}
    </View>
  );
}

export function TypingDots({ name }: { name: string }) {
  const styles = useStyles();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const wave = Animated.loop(Animated.timing(phase, { toValue: 5, duration: 1200, ...driver }));
    wave.start();
    return () => wave.stop();
  }, [phase]);

  return (
    <View accessible role="status" aria-label={`${name} is typing`} style={styles.typing}>
      {[1, 2, 3].map((peak) => {
        const opacity = phase.interpolate({
          inputRange: [peak - 1, peak, peak + 1],
          outputRange: [0.35, 1, 0.35],
          extrapolate: "clamp",
        });
        return <Animated.View key={peak} style={[styles.dot, { opacity }]} />;
      })}
    </View>
  );
}

/** Floats over a thread that is scrolled away from its end. */
export function LatestPill({ unread, onPress }: { unread: number; onPress: () => void }) {
  const styles = useStyles();
  const label = unread > 0 ? counted(unread, "new message") : "Jump to latest";
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      style={[styles.pill, unread > 0 ? styles.news : styles.noNews]}
    >
      <Icon name="arrow-down" size={18} color={unread > 0 ? "onGold" : "text"} />
      {unread > 0 && (
        <Text variant="captionStrong" color="onGold">
          {label}
        </Text>
      )}
    </Tap>
  );
}

const useStyles = makeStyles((palette) => ({
  separator: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
  goldLine: { backgroundColor: palette.gold },
  typing: {
    alignSelf: "flex-start",
    flexDirection: "row",
    gap: space.xs,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.panel,
    borderBottomLeftRadius: radius.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: palette.muted },
  pill: {
    position: "absolute",
    bottom: 12,
    minWidth: size.target,
    minHeight: size.target,
    borderRadius: radius.full,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
    gap: 6,
    boxShadow: `0 2px 10px -4px ${palette.scrim}`,
  },
  news: { paddingHorizontal: space.md, backgroundColor: palette.gold },
  noNews: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
}));
