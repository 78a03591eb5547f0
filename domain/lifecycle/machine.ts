import { totalOf } from "@/domain/money";
import {
  type Action,
  type BookingState,
  type MoneyMove,
  type Occasion,
  type Status,
  STATUSES,
} from "./state";
import { type BookingEvent, type Transition, TRANSITIONS } from "./table";

const rows = Object.entries(TRANSITIONS) as [BookingEvent, Transition][];
const rowsFrom = Object.fromEntries(
  STATUSES.map((status) => [status, rows.filter(([, { from }]) => from.includes(status))]),
) as Record<Status, typeof rows>;

export function after<Booking extends BookingState>(
  booking: Booking,
  event: BookingEvent,
  occasion: Occasion,
): Booking {
  const { from, to, set } = TRANSITIONS[event];
  if (!from.includes(booking.status))
    throw new Error(`A ${booking.status} booking can't be ${event}`);
  return { ...booking, ...set?.(booking, occasion), status: to ?? booking.status };
}

export function nextTimer(booking: BookingState): { event: BookingEvent; at: number } | undefined {
  let next: { event: BookingEvent; at: number } | undefined;
  for (const [event, { dueAt }] of rowsFrom[booking.status]) {
    const at = dueAt ? dueAt(booking) : null;
    if (at !== null && (!next || at < next.at)) next = { event, at };
  }
  return next;
}

/** The booking as it will be once its due timers have run. */
function caughtUp(booking: BookingState, now: number): BookingState {
  const timer = nextTimer(booking);
  if (!timer || timer.at > now) return booking;
  return caughtUp(after(booking, timer.event, { actor: "system", now }), now);
}

function permitted(booking: BookingState, occasion: Occasion) {
  const current = caughtUp(booking, occasion.now);
  return rowsFrom[current.status].filter(
    ([, { by, when }]) =>
      by?.some((role) => role === occasion.actor) && (when?.(current, occasion) ?? true),
  );
}

export const actionsFor = (booking: BookingState, occasion: Occasion): Action[] =>
  permitted(booking, occasion)
    .map(([, { action }]) => action)
    .filter((action) => action !== undefined);

/** What an action would do now, or undefined if it is not allowed. */
export const eventFor = (booking: BookingState, action: Action, occasion: Occasion) =>
  permitted(booking, occasion).find(([, row]) => row.action === action)?.[0];

/** Whether a role can take an action in any state at all. */
export const mayEver = (actor: Occasion["actor"], action: Action) =>
  rows.some(([, row]) => row.action === action && row.by?.some((role) => role === actor));

/** The amount of a movement, read from the booking after the event that ordered it. */
export function amountOf(booking: BookingState, move: MoneyMove): number {
  if (move === "refund") return booking.refundCents;
  return move === "payout" ? booking.payoutCents : totalOf(booking);
}

/** What the surfer would get back, refunded or released, if this actor cancelled now. */
export function refundOnCancel(booking: BookingState, occasion: Occasion): number | null {
  const event = eventFor(booking, "cancel", occasion);
  const move = event && TRANSITIONS[event].money;
  return event && move ? amountOf(after(booking, event, occasion), move) : null;
}
