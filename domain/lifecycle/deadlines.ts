import { HOLD_MIN } from "@/domain/limits";
import { HOUR, MINUTE } from "@/domain/time";
import type { BookingState } from "./state";

/** A card's answer that comes this long after its hold's end is undone: the surfer has made other plans. */
export const LATE_ANSWER = HOLD_MIN * MINUTE;
export const ANSWER_WITHIN = 24 * HOUR;
export const FREE_CANCEL_BEFORE = 24 * HOUR;
export const REMIND_BEFORE = 2 * HOUR;
export const START_LEEWAY = 15 * MINUTE;
export const AUTO_COMPLETE_AFTER = 12 * HOUR;
/** By then a delivery is final, and a missing one is chased, with a day left to dispute either. */
export const DELIVER_WITHIN = 48 * HOUR;
/** Disputes close when the payout is released. */
export const SETTLE_AFTER = 72 * HOUR;

export const endOf = (booking: Pick<BookingState, "startAt" | "durationMin">) =>
  booking.startAt + booking.durationMin * MINUTE;

export const answerBy = (booking: Pick<BookingState, "createdAt" | "startAt">) =>
  Math.min(booking.createdAt + ANSWER_WITHIN, booking.startAt);

export const cancelsFree = (startAt: number, now: number) => now <= startAt - FREE_CANCEL_BEFORE;

/** A proposal to move lapses when either the old or the proposed start arrives. */
export function openProposal(booking: BookingState, now: number) {
  const { status, startAt, proposedStartAt, proposedBy } = booking;
  if (status !== "confirmed" || proposedStartAt === null || proposedBy === null) return null;
  return now < Math.min(startAt, proposedStartAt)
    ? { startAt: proposedStartAt, by: proposedBy }
    : null;
}

export const DEADLINE_KINDS = [
  "answer",
  "free_cancellation",
  "start",
  "end",
  "auto_complete",
  "dispute",
  "payout",
] as const;

/** The next moment at which something changes, for the app to put into words. */
export function nextDeadline(
  booking: BookingState,
  now: number,
): { kind: (typeof DEADLINE_KINDS)[number]; at: number } | null {
  const { status, startAt, payoutAt } = booking;
  if (status === "requested") return { kind: "answer", at: answerBy(booking) };
  if (status === "confirmed" && cancelsFree(startAt, now)) {
    return { kind: "free_cancellation", at: startAt - FREE_CANCEL_BEFORE };
  }
  if (status === "confirmed" || status === "in_progress") {
    if (status === "confirmed" && now < startAt) return { kind: "start", at: startAt };
    if (now < endOf(booking)) return { kind: "end", at: endOf(booking) };
    return { kind: "auto_complete", at: endOf(booking) + AUTO_COMPLETE_AFTER };
  }
  if (status === "disputed" || payoutAt === null || booking.payoutOrdered) return null;
  const canDispute = status === "completed" && booking.disputedAt === null;
  return { kind: canDispute ? "dispute" : "payout", at: payoutAt };
}
