import { START_LEEWAY } from "@/domain/lifecycle/deadlines";
import { dollars } from "@/domain/money";
import type { Role } from "@/domain/people";
import { MINUTE } from "@/domain/time";
import type { BookingDetail } from "@/domain/wire/bookings";
import { timeLabel, whenLabel } from "@/domain/wording";
import { timeLeftLabel } from "./sessionWords";

type Viewer = Role | null;

function nextDeadline(booking: BookingDetail, viewer: Viewer, now: number): string | false {
  const { deadline, vendor, status, totalCents, receipt, lessonCount, actions } = booking;
  if (!deadline) return false;
  const when = whenLabel(deadline.at);
  const left = timeLeftLabel(Date.parse(deadline.at) - now);
  const payout = `Your ${dollars(receipt.payoutCents)} is paid out ${when}.`;

  const condition = lessonCount > 1 ? "for each lesson that they accept" : "only if they accept";

  switch (deadline.kind) {
    case "answer":
      if (viewer === "vendor") return `Answer by ${when}, in ${left}, or it is declined for you.`;
      return (
        `${vendor.displayName} has until ${when} to answer.` +
        (viewer === "surfer" ? ` You're charged ${dollars(totalCents)} ${condition}.` : "")
      );
    case "free_cancellation":
      return viewer === "surfer"
        ? `You're all set. Cancel for a full refund until ${when}.`
        : `Paid for. The surfer can cancel for a full refund until ${when}.`;
    case "start":
      return viewer === "vendor" && !actions.includes("start")
        ? `Starts in ${left}. You can tap Start from ${START_LEEWAY / MINUTE} minutes before.`
        : `Starts in ${left}.`;
    case "end":
      return status === "in_progress"
        ? `In the water until ${timeLabel(deadline.at)}.`
        : `Booked until ${timeLabel(deadline.at)}, and not marked as started.`;
    case "auto_complete":
      return `The session's time is over. It completes by itself ${when}.`;
    case "dispute":
      return viewer === "vendor"
        ? payout
        : `If something went wrong, it can be disputed until ${when}.`;
    case "payout":
      return viewer === "vendor" && payout;
  }
}

function outcome(booking: BookingDetail, viewer: Viewer): string | false {
  const { status, cancelledBy, neverStarted, timeline } = booking;
  if (status === "cancelled" && cancelledBy) {
    const name = cancelledBy === "admin" ? "Lineup" : booking[cancelledBy].displayName;
    return `${cancelledBy === viewer && viewer !== "admin" ? "You" : name} cancelled this session.`;
  }
  const happened = (name: string) => timeline.some(({ event }) => event === name);
  if (status === "declined") {
    if (happened("expired")) return "The request wasn't answered in time.";
    if (happened("capture_refused")) return "The card could not be charged.";
    if (happened("vendor_left")) return "The vendor is no longer available.";
    return `${viewer === "vendor" ? "You" : booking.vendor.displayName} declined this request.`;
  }
  if (status === "disputed") {
    return viewer === "admin"
      ? "The payout is on hold until you decide."
      : "Lineup is looking into it, and the payout is on hold.";
  }
  if (status === "refunded") return "Lineup upheld the dispute.";
  if (happened("dismissed")) return "Lineup closed the dispute without a refund.";
  return status === "completed" && neverStarted && "This session was never marked as started.";
}

function moneyBack({ status, receipt }: BookingDetail, viewer: Viewer): string | false {
  const whom = viewer === "surfer" ? "your card" : "the surfer";
  if (receipt.refundOwedCents > 0) {
    return `${dollars(receipt.refundOwedCents)} is on its way back to ${whom}.`;
  }
  if (receipt.refundedCents > 0)
    return `${dollars(receipt.refundedCents)} was refunded to ${whom}.`;
  const ended = status === "declined" || status === "cancelled";
  return ended && receipt.capturedCents === 0 && "Nothing was charged.";
}

/** Where a booking stands and what happens next, in a few sentences for this viewer. */
export function standing(booking: BookingDetail, viewer: Viewer, now: number): string {
  if (booking.processing && booking.status === "requested") {
    return "Waiting for the card processor. This page updates by itself.";
  }
  return [outcome(booking, viewer), moneyBack(booking, viewer), nextDeadline(booking, viewer, now)]
    .filter(Boolean)
    .join(" ");
}
