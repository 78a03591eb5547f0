import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { OfflineNotice, Row, RowGroup, Spinner } from "@/components/ui";
import { SEGMENTS } from "@/domain/lifecycle/state";
import { dollars } from "@/domain/money";
import { FORMER_USER } from "@/domain/people";
import type { BookingDetail } from "@/domain/wire/bookings";
import { useAddToCalendar, useDispute } from "@/hooks/bookingActions";
import { useOnline } from "@/hooks/connection";
import { useMe } from "@/hooks/session";
import { CancelSheet } from "./CancelSheet";
import { hasNextStep } from "./NextStep";

/** What else a surfer or a vendor can do with a booking. */
export function OtherActions({ booking }: { booking: BookingDetail }) {
  const { id: bookingId, actions, status, vendorId, beachId, durationMin, note } = booking;
  const navigation = useNavigation();
  const surfing = useMe().role === "surfer";
  const offline = !useOnline();
  const calendar = useAddToCalendar(booking);
  const dispute = useDispute(booking);
  const [cancelling, setCancelling] = useState(false);
  const refundCents = actions.includes("cancel") ? booking.refundOnCancelCents : null;

  const rows = [
    status === "confirmed" && {
      icon: "calendar" as const,
      title: "Add to calendar",
      trailing: calendar.isPending ? <Spinner /> : undefined,
      onPress: () => calendar.mutate(),
    },
    actions.includes("reschedule") && {
      icon: "repeat" as const,
      title: booking.proposal ? "Propose another time" : "Move session",
      subtitle: "Same beach, length and price",
      onPress: () => navigation.navigate("MoveSession", { bookingId }),
    },
    surfing &&
      booking.vendor.displayName !== FORMER_USER &&
      SEGMENTS.history.some((past) => past === status) && {
        icon: "rotate-cw" as const,
        title: "Book again",
        subtitle: "Same beach and length",
        onPress: () =>
          navigation.navigate("Book", { vendorId, beachId, durationMin, ...(note && { note }) }),
      },
    actions.includes("dispute") && {
      icon: "flag" as const,
      title: dispute.label,
      destructive: true,
      onPress: () => void dispute.open(),
    },
    refundCents !== null && {
      icon: "x" as const,
      title: status === "requested" ? "Cancel request" : "Cancel session",
      subtitle:
        status === "requested"
          ? "Nothing is charged"
          : `${surfing ? "You get" : "The surfer gets"} back ${dollars(refundCents)}`,
      destructive: true,
      onPress: () => setCancelling(true),
    },
  ].filter((row) => row !== false);
  if (rows.length === 0) return null;

  return (
    <>
      {!hasNextStep(booking) && <OfflineNotice to="change this booking" />}
      <RowGroup>
        {rows.map((row) => (
          <Row key={row.icon} {...row} disabled={offline} />
        ))}
      </RowGroup>
      {refundCents !== null && (
        <CancelSheet
          booking={booking}
          refundCents={refundCents}
          visible={cancelling}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}
