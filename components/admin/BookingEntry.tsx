import { useNavigation } from "@react-navigation/native";
import { StatusBadge } from "@/components/booking/StatusBadge";
import { Notice } from "@/components/ui";
import { dollars } from "@/domain/money";
import type { Booking } from "@/domain/wire/bookings";
import { whenLabel } from "@/domain/wording";
import { Entry } from "./Entry";
import { Rulings } from "./Rulings";

export function BookingEntry({ item: booking }: { item: Booking }) {
  const navigation = useNavigation();
  const { surfer, vendor, disputeReason, status } = booking;
  return (
    <Entry
      title={`${surfer.displayName} with ${vendor.displayName}`}
      subtitle={`${whenLabel(booking.startAt)} · ${dollars(booking.totalCents)}\n${booking.beachName}`}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    >
      {status === "disputed" && disputeReason ? (
        <Notice
          icon="flag"
          title={booking.neverStarted ? "Disputed, and never started" : "Disputed"}
          message={disputeReason}
        />
      ) : (
        <StatusBadge status={status} />
      )}
      <Rulings booking={booking} />
    </Entry>
  );
}
