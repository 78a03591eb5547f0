import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { StatusBadge } from "@/components/booking/StatusBadge";
import { Button, Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import type { Booking } from "@/domain/wire/bookings";
import type { Thread } from "@/domain/wire/chat";
import { whenLabel } from "@/domain/wording";
import { useNarrow } from "@/hooks/layout";
import { useMe } from "@/hooks/session";
import { makeStyles } from "@/hooks/theme";
import { useBookingsWith } from "@/hooks/thread";
import { zoneSuffix } from "@/utils/zone";

/** The pair's next booking. A surfer with none is offered one. */
export function PinnedBooking({ thread }: { thread: Thread }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const bookings = useBookingsWith(thread.peer.id);
  const { vendorId } = thread;

  if (bookings?.[0]) return <NextBooking booking={bookings[0]} later={bookings.length - 1} />;
  if (!bookings || thread.peer.id !== vendorId || !thread.vendorVisible || thread.closed)
    return null;
  return (
    <View style={[styles.pin, styles.line, styles.offer]}>
      <Icon name="calendar" size={18} color="goldText" />
      <Text variant="caption" color="muted" style={styles.grow}>
        No session booked
      </Text>
      <Button compact label="Book" onPress={() => navigation.navigate("Book", { vendorId })} />
    </View>
  );
}

function NextBooking({ booking, later }: { booking: Booking; later: number }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { role } = useMe();
  const { proposal } = booking;
  // On a small phone the date needs the chevron's room to stay on one line.
  const narrow = useNarrow();

  return (
    <Tap
      testID="pinned-booking"
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
      style={styles.pin}
    >
      <View style={styles.line}>
        <View style={styles.grow}>
          <Text variant="captionStrong">{whenLabel(booking.startAt)}</Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {booking.beachName}
            {zoneSuffix(Date.parse(booking.startAt))}
            {later > 0 && ` · ${later} more booked`}
          </Text>
        </View>
        <View>
          <StatusBadge status={booking.status} />
        </View>
        {!narrow && <Icon name="chevron-right" size={18} color="muted" />}
      </View>
      {proposal && (
        <View style={[styles.line, styles.proposal]}>
          <Icon name="repeat" size={14} color="goldText" />
          <Text variant="small" style={styles.grow}>
            {proposal.by === role ? "You" : "They"} asked to move it to{" "}
            {whenLabel(proposal.startAt)}
          </Text>
        </View>
      )}
    </Tap>
  );
}

const useStyles = makeStyles((palette) => ({
  pin: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  offer: { paddingVertical: 7 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  proposal: { padding: space.sm, borderRadius: radius.sm, backgroundColor: palette.goldWash },
}));
