import { dollars } from "@/domain/money";
import type { Booking } from "@/domain/wire/bookings";
import { type Ruling, useRuleOnBooking } from "@/hooks/admin";
import { type Action, Actions } from "./Actions";

const RULINGS: Ruling[] = ["refund", "dismiss", "cancel"];

export const rulingsFor = (booking: Booking) =>
  RULINGS.filter((ruling) => booking.actions.includes(ruling));

/** What an admin may do with a booking now. */
export function Rulings({ booking }: { booking: Booking }) {
  const rule = useRuleOnBooking(booking.id);
  const { surfer, vendor } = booking;
  const total = dollars(booking.totalCents);
  const fullRefund = `${surfer.displayName} gets ${total} back, and ${vendor.displayName} is not paid. Both see your reason. This can't be undone.`;
  const words: Record<Ruling, Omit<Action, "run">> = {
    refund: {
      label: "Refund",
      variant: "destructive",
      question: `Refund ${total}?`,
      effect: fullRefund,
      done: "Booking refunded",
    },
    dismiss: {
      label: "Return to completed",
      question: "Return this booking to completed?",
      effect: `${vendor.displayName} is paid ${dollars(booking.priceCents)}, and ${surfer.displayName} can't dispute it again. Both see your reason.`,
      done: "Returned to completed",
    },
    cancel: {
      label: "Cancel booking",
      variant: "destructive",
      question: "Cancel this booking?",
      effect: fullRefund,
      done: "Booking cancelled",
    },
  };
  return (
    <Actions
      actions={rulingsFor(booking).map((ruling) => ({
        ...words[ruling],
        run: (reason) => rule([ruling, reason]),
      }))}
    />
  );
}
