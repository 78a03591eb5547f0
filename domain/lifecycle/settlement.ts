import { totalOf } from "@/domain/money";
import { cancelsFree, endOf, openProposal, SETTLE_AFTER } from "./deadlines";
import type { BookingState, Occasion } from "./state";

/** How a booking's captured money is shared out. The platform keeps what is left. */
type Settlement = Pick<BookingState, "refundCents" | "payoutCents" | "payoutAt">;

export const fullRefund = (booking: BookingState): Settlement => ({
  refundCents: totalOf(booking),
  payoutCents: 0,
  payoutAt: null,
});

/** Half the total, with the odd cent going to the surfer. */
export const lateRefundCents = (totalCents: number) => Math.ceil(totalCents / 2);

export function onSurferCancel(
  booking: BookingState,
  { now, vendorAtFault }: Occasion,
): Settlement {
  const vendorWantsToMove = openProposal(booking, now)?.by === "vendor";
  if (cancelsFree(booking.startAt, now) || vendorAtFault || vendorWantsToMove) {
    return fullRefund(booking);
  }
  return {
    refundCents: lateRefundCents(totalOf(booking)),
    payoutCents: Math.floor(booking.priceCents / 2),
    payoutAt: endOf(booking) + SETTLE_AFTER,
  };
}

export const onCompletion = (booking: BookingState, completedAt: number) => ({
  completedAt,
  payoutCents: booking.priceCents,
  payoutAt: completedAt + SETTLE_AFTER,
});
