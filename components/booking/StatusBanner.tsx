import { StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import type { BookingDetail } from "@/domain/wire/bookings";
import { useServerNow } from "@/hooks/clock";
import { useMe } from "@/hooks/session";
import { usePalette } from "@/hooks/theme";
import { standing } from "@/utils/standing";
import { statusLooks } from "./StatusBadge";

const tones = {
  gold: { fill: "goldWash", ink: "goldText" },
  success: { fill: "successWash", ink: "success" },
  error: { fill: "errorWash", ink: "error" },
  neutral: { fill: "inset", ink: "text" },
} as const;

export function StatusBanner({ booking }: { booking: BookingDetail }) {
  const palette = usePalette();
  const { label, tone, icon } = statusLooks[booking.status];
  const { fill, ink } = tones[tone];
  const words = standing(booking, useMe().role, useServerNow());
  const reasons = new Set([booking.disputeReason, booking.reason].filter(Boolean));

  return (
    <View testID="status" style={[styles.banner, { backgroundColor: palette[fill] }]}>
      <View style={styles.title}>
        <Icon name={icon} size={20} color={ink} />
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading" color={ink}>
          {label}
        </Text>
      </View>
      {words ? <Text variant="caption">{words}</Text> : null}
      {[...reasons].map((reason) => (
        <Text
          key={reason}
          selectable
          variant="caption"
          style={[styles.reason, { borderLeftColor: palette[ink] }]}
        >
          “{reason}”
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, gap: 6, borderRadius: radius.panel },
  title: { flexDirection: "row", alignItems: "center", gap: space.sm },
  reason: { marginTop: space.xs, paddingLeft: 10, borderLeftWidth: 2 },
});
