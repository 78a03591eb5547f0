import { useEffect, useState } from "react";
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { driver } from "./motion";

interface Props extends Pick<ViewStyle, "width" | "height"> {
  round?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, round, style }: Props) {
  const backgroundColor = usePalette().border;
  const [opacity] = useState(() => new Animated.Value(0.8));

  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, isInteraction: false, ...driver });
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(0.8)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  const borderRadius = round ? radius.full : radius.sm;
  return (
    <Animated.View style={[{ width, height, opacity, backgroundColor, borderRadius }, style]} />
  );
}

/** Stands in for a list of avatar rows. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton round width={52} height={52} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="85%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg, paddingVertical: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  lines: { flex: 1, gap: space.sm },
});
