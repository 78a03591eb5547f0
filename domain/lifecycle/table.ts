import { deliversMedia, type Role } from "@/domain/people";
import {
  answerBy,
  AUTO_COMPLETE_AFTER,
  DELIVER_WITHIN,
  endOf,
  openProposal,
  REMIND_BEFORE,
  START_LEEWAY,
} from "./deadlines";
import { fullRefund, onCompletion, onSurferCancel } from "./settlement";
import type { Action, BookingState, MoneyMove, Occasion, Status } from "./state";

export interface Transition {
  from: readonly Status[];
  to?: Status;
  /** A person's action, and who may take it. */
  action?: Action;
  by?: readonly Role[];
  when?: (booking: BookingState, occasion: Occasion) => boolean;
  /** A timer: when it fires, or null where it does not apply. */
  dueAt?: (booking: BookingState) => number | null;
  set?: (booking: BookingState, occasion: Occasion) => Partial<BookingState>;
  money?: Exclude<MoneyMove, "authorize">;
  /** Who is notified. `others` is each of the pair who did not act. */
  tells?: readonly (Role | "others")[];
}

const noProposal = { proposedStartAt: null, proposedBy: null };
const beforeStart = (booking: BookingState, { now }: Occasion) => now < booking.startAt;
const ownProposal = (booking: BookingState, { now, actor }: Occasion) =>
  openProposal(booking, now)?.by === actor;
const othersProposal = (booking: BookingState, occasion: Occasion) =>
  openProposal(booking, occasion.now) !== null && !ownProposal(booking, occasion);

// Due timers always run before an action is judged, so no guard repeats a timer's deadline.
// prettier-ignore
const table = {
  accepted: { from: ["requested"], action: "accept", by: ["vendor"], money: "capture" },
  confirmed: { from: ["requested"], to: "confirmed", tells: ["others"] },
  capture_refused: { from: ["requested"], to: "declined", money: "release", tells: ["others"] },
  declined: {
    from: ["requested"], to: "declined", action: "decline", by: ["vendor"],
    money: "release", tells: ["others"],
  },
  expired: {
    from: ["requested"], to: "declined", dueAt: answerBy,
    money: "release", tells: ["others"],
  },
  vendor_left: { from: ["requested"], to: "declined", money: "release", tells: ["surfer"] },
  withdrawn: {
    from: ["requested"], to: "cancelled", action: "cancel", by: ["surfer"],
    set: () => ({ cancelledBy: "surfer" }),
    money: "release", tells: ["others"],
  },

  surfer_cancelled: {
    from: ["confirmed"], to: "cancelled", action: "cancel", by: ["surfer"], when: beforeStart,
    set: (booking, occasion) => ({ cancelledBy: "surfer", ...onSurferCancel(booking, occasion) }),
    money: "refund", tells: ["others"],
  },
  called_off: {
    from: ["confirmed", "in_progress"], to: "cancelled", action: "cancel", by: ["vendor", "admin"],
    set: (booking, { actor }) => ({
      cancelledBy: actor === "admin" ? "admin" : "vendor",
      ...fullRefund(booking),
    }),
    money: "refund", tells: ["others"],
  },

  move_proposed: {
    from: ["confirmed"], action: "reschedule", by: ["surfer", "vendor"], when: beforeStart,
    set: (_, { actor, newStartAt }) => ({
      proposedStartAt: newStartAt ?? null,
      proposedBy: actor === "vendor" ? "vendor" : "surfer",
    }),
    tells: ["others"],
  },
  moved: {
    from: ["confirmed"], action: "reschedule/accept", by: ["surfer", "vendor"], when: othersProposal,
    set: ({ proposedStartAt, startAt }) => ({
      startAt: proposedStartAt ?? startAt,
      reminded: false,
      ...noProposal,
    }),
    tells: ["others"],
  },
  move_declined: {
    from: ["confirmed"], action: "reschedule/decline", by: ["surfer", "vendor"], when: othersProposal,
    set: () => noProposal, tells: ["others"],
  },
  move_withdrawn: {
    from: ["confirmed"], action: "reschedule/withdraw", by: ["surfer", "vendor"], when: ownProposal,
    set: () => noProposal, tells: ["others"],
  },

  reminded: {
    from: ["confirmed"],
    dueAt: (booking) => (booking.reminded ? null : booking.startAt - REMIND_BEFORE),
    set: () => ({ reminded: true }), tells: ["others"],
  },
  started: {
    from: ["confirmed"], to: "in_progress", action: "start", by: ["vendor"],
    when: (booking, { now }) => Math.abs(now - booking.startAt) <= START_LEEWAY,
    set: (_, { now }) => ({ startedAt: now }),
  },
  completed: {
    from: ["confirmed", "in_progress"], to: "completed", action: "complete", by: ["vendor"],
    when: (booking, { now }) => now >= (booking.startedAt === null ? endOf(booking) : booking.startAt),
    set: (booking, { now }) => onCompletion(booking, now), tells: ["surfer"],
  },
  auto_completed: {
    from: ["confirmed", "in_progress"], to: "completed",
    dueAt: (booking) => endOf(booking) + AUTO_COMPLETE_AFTER,
    set: (booking) => onCompletion(booking, endOf(booking) + AUTO_COMPLETE_AFTER),
    tells: ["surfer", "admin"],
  },

  delivered: {
    from: ["in_progress", "completed"], action: "media", by: ["vendor"],
    when: (booking) => deliversMedia(booking.vendorType),
    set: (booking) => ({ deliveredCount: booking.deliveredCount + 1 }), tells: ["surfer"],
  },
  delivery_withdrawn: {
    from: ["in_progress", "completed"], action: "media/withdraw", by: ["vendor"],
    when: ({ deliveredCount, disputedAt, completedAt }, { now }) =>
      deliveredCount > 0 && disputedAt === null && now < (completedAt ?? now) + DELIVER_WITHIN,
    set: (booking) => ({ deliveredCount: booking.deliveredCount - 1 }), tells: ["surfer"],
  },
  delivery_overdue: {
    from: ["completed"],
    dueAt: ({ vendorType, deliveredCount, deliveryChased, disputedAt, completedAt }) =>
      deliversMedia(vendorType) && !deliveredCount && !deliveryChased && !disputedAt && completedAt
        ? completedAt + DELIVER_WITHIN
        : null,
    set: () => ({ deliveryChased: true }), tells: ["others"],
  },
  reviewed: {
    from: ["completed"], action: "review", by: ["surfer"], when: (booking) => !booking.reviewed,
    set: () => ({ reviewed: true }), tells: ["vendor"],
  },

  disputed: {
    from: ["completed"], to: "disputed", action: "dispute", by: ["surfer"],
    when: ({ disputedAt, payoutAt, payoutOrdered }, { now }) =>
      disputedAt === null && !payoutOrdered && now < (payoutAt ?? 0),
    set: (_, { now }) => ({ disputedAt: now }), tells: ["vendor", "admin"],
  },
  no_show_reported: {
    from: ["confirmed"], to: "disputed", action: "dispute", by: ["surfer"],
    when: (booking, { now }) => now >= booking.startAt + START_LEEWAY,
    set: (booking, { now }) => ({ disputedAt: now, ...onCompletion(booking, endOf(booking)) }),
    tells: ["vendor", "admin"],
  },
  refunded: {
    from: ["disputed"], to: "refunded", action: "refund", by: ["admin"],
    set: fullRefund, money: "refund", tells: ["others"],
  },
  dismissed: {
    from: ["disputed"], to: "completed", action: "dismiss", by: ["admin"], tells: ["others"],
  },
  payout_due: {
    from: ["completed", "cancelled"],
    dueAt: (booking) => (booking.payoutOrdered || !booking.payoutCents ? null : booking.payoutAt),
    set: () => ({ payoutOrdered: true }), money: "payout",
  },
} satisfies Record<string, Transition>;

export type BookingEvent = keyof typeof table;

/** Everything that can happen to a booking. The server's guards and the app's buttons come from it. */
export const TRANSITIONS: Record<BookingEvent, Transition> = table;
