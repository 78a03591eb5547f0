import type { Role } from "@/domain/people";
import type { BookingEvent } from "./table";

/** Events that people see in a booking's history. The others are bookkeeping. */
export const TIMELINE_LABELS = {
  requested: "Requested, and payment authorised",
  confirmed: "Confirmed, and payment charged",
  capture_refused: "Declined: the card could not be charged",
  declined: "Declined",
  expired: "Declined: not answered in time",
  vendor_left: "Declined: the vendor is no longer available",
  withdrawn: "Request withdrawn",
  surfer_cancelled: "Cancelled",
  called_off: "Cancelled",
  move_proposed: "New time proposed",
  moved: "Moved to the new time",
  move_declined: "New time declined",
  move_withdrawn: "Proposal withdrawn",
  started: "Session started",
  completed: "Completed",
  auto_completed: "Completed automatically",
  delivery_withdrawn: "Delivered media withdrawn",
  reviewed: "Rated",
  disputed: "Disputed",
  no_show_reported: "Reported: the vendor didn't show",
  refunded: "Dispute upheld",
  dismissed: "Dispute closed without a refund",
  release_done: "Authorisation released",
  refund_done: "Refund sent",
  payout_done: "Payout sent",
} satisfies Partial<
  Record<BookingEvent | "requested" | `${"release" | "refund" | "payout"}_done`, string>
>;
export type TimelineEvent = keyof typeof TIMELINE_LABELS;

export interface TimelineEntry {
  event: TimelineEvent;
  at: number;
  by: Role | "system";
}

/** Adds an entry. One person doing the same thing several times running makes one line, the latest. */
export function withEntry(timeline: TimelineEntry[], entry: TimelineEntry): TimelineEntry[] {
  const last = timeline.at(-1);
  const repeats = last?.event === entry.event && last.by === entry.by;
  return [...(repeats ? timeline.slice(0, -1) : timeline), entry];
}

export const isTimelineEvent = (event: string): event is TimelineEvent => event in TIMELINE_LABELS;
