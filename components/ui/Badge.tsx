import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const tones = {
  neutral: { fill: "inset", ink: "muted" },
  gold: { fill: "goldWash", ink: "goldText" },
  solid: { fill: "gold", ink: "onGold" },
  success: { fill: "successWash", ink: "success" },
  error: { fill: "errorWash", ink: "error" },
  overlay: { fill: "scrim", ink: "onPhoto" },
} as const;

export type BadgeTone = keyof typeof tones;

interface Props {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = "neutral", icon, style }: Props) {
  const palette = usePalette();
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[fill] }, style]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="smallStrong" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export const shortCount = (count: number) => (count > 99 ? "99+" : String(count));

/** An unread count. Draws nothing at zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const palette = usePalette();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: palette.gold }, style]}>
      <Text variant="smallStrong" color="onGold" maxFontSizeMultiplier={1.2}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
});
