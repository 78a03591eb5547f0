import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, Badge, Card, Tap, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { dollars } from "@/domain/money";
import type { Booking } from "@/domain/wire/bookings";
import { dayLabel } from "@/domain/wording";
import { useNarrow } from "@/hooks/layout";
import { useMe } from "@/hooks/session";
import { hoursLabel, lessonLabel, peerOf } from "@/utils/sessionWords";
import { StatusBadge } from "./StatusBadge";

interface Props {
  booking: Booking;
  /** Sits at the foot of the card, outside the part that opens the booking. */
  children?: ReactNode;
}

export function BookingCard({ booking, children }: Props) {
  const navigation = useNavigation();
  const { role } = useMe();
  const narrow = useNarrow();
  const peer = peerOf(booking, role);
  const lesson = lessonLabel(booking);
  const { payoutCents, capturedCents, refundedCents, refundOwedCents } = booking.receipt;
  const keptCents = capturedCents - refundedCents - refundOwedCents;
  const paidCents = booking.status === "requested" ? booking.totalCents : keptCents;
  const cents = role === "vendor" ? payoutCents : paidCents;

  return (
    <Card style={styles.card}>
      <Tap
        testID={`booking-${booking.id}`}
        onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
        style={styles.summary}
      >
        <Avatar name={peer.displayName} url={peer.avatarUrl} size={narrow ? 44 : 60} />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {peer.displayName}
            </Text>
            {cents > 0 && <Text variant="captionStrong">{dollars(cents)}</Text>}
          </View>
          <View style={styles.when}>
            <Text variant="captionStrong">{dayLabel(booking.startAt)}</Text>
            <Text variant="caption">{hoursLabel(booking)}</Text>
          </View>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {booking.beachName}
          </Text>
          <View style={styles.badges}>
            <StatusBadge status={booking.status} />
            {lesson && <Badge label={lesson} />}
            {booking.proposal && <Badge tone="gold" icon="repeat" label="New time proposed" />}
          </View>
        </View>
      </Tap>
      {children && <View style={styles.foot}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { flexDirection: "row", gap: 12, padding: space.md },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  name: { flex: 1 },
  // On a small phone the hours drop to the next line whole.
  when: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
  foot: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm },
});
