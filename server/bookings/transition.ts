import { eq, sql } from "drizzle-orm";
import { endOf } from "@/domain/lifecycle/deadlines";
import { after, amountOf, nextTimer } from "@/domain/lifecycle/machine";
import type { Occasion } from "@/domain/lifecycle/state";
import { type BookingEvent, TRANSITIONS } from "@/domain/lifecycle/table";
import { isTimelineEvent, withEntry } from "@/domain/lifecycle/timeline";
import type { Tx } from "@/server/context";
import { type BookingRow, bookings } from "@/server/db/schema/bookings";
import type { OperationRow } from "@/server/db/schema/payments";
import { vendors } from "@/server/db/schema/vendors";
import { order } from "@/server/payments/operations";
import type { Locked } from "./lock";
import { tell } from "./notices";

/** A booking after some events, with the processor calls that they ordered. */
export interface Advanced extends Locked {
  operations: OperationRow[];
}

/** Writes what differs, keeping the end and the next timer in step with the rest. */
export async function saveBooking(
  tx: Tx,
  before: BookingRow,
  changed: BookingRow,
): Promise<BookingRow> {
  const booking = { ...changed, endAt: endOf(changed), dueAt: nextTimer(changed)?.at ?? null };
  const differences = Object.entries(booking).filter(
    ([name, value]) => before[name as keyof BookingRow] !== value,
  );
  if (differences.length > 0) {
    await tx.db
      .update(bookings)
      .set(Object.fromEntries(differences))
      .where(eq(bookings.id, booking.id));
  }
  tx.changed([booking.surferId, booking.vendorId], "bookings", "slots");
  return booking;
}

interface Extras {
  /** Columns that no rule reads, such as a reason. */
  set?: Partial<BookingRow>;
  /** When a timer was due, if that is earlier than now. */
  at?: number;
}

/** The one way in which a booking changes state: a row of the transition table, carried out. */
export async function apply(
  tx: Tx,
  locked: Locked,
  event: BookingEvent,
  occasion: Occasion,
  { set, at = occasion.now }: Extras = {},
): Promise<Advanced> {
  const { booking: before, vendor } = locked;
  const timeline = isTimelineEvent(event)
    ? withEntry(before.timeline, { event, at, by: occasion.actor })
    : before.timeline;
  const booking = await saveBooking(tx, before, {
    ...after(before, event, occasion),
    ...set,
    timeline,
  });

  const completions =
    Number(booking.status === "completed") - Number(before.status === "completed");
  if (completions !== 0) {
    await tx.db
      .update(vendors)
      .set({ sessionsCompleted: sql`${vendors.sessionsCompleted} + ${completions}` })
      .where(eq(vendors.id, vendor.id));
  }
  await tell(tx, { ...locked, booking }, event, occasion);

  const kind = TRANSITIONS[event].money;
  if (!kind) return { ...locked, booking, operations: [] };
  const { id: bookingId, surferId, vendorId } = booking;
  const target = kind === "payout" ? (vendor.payoutAccountId ?? "") : booking.paymentIntentId;
  const amountCents = amountOf(booking, kind);
  return {
    ...locked,
    booking,
    operations: await order(tx, [{ kind, bookingId, surferId, vendorId, amountCents, target }]),
  };
}

/** Fires due timers in order. After one that moves money, the rest wait for the processor. */
export async function catchUp(tx: Tx, locked: Locked): Promise<Advanced> {
  const timer = nextTimer(locked.booking);
  if (!timer || timer.at > tx.now) return { ...locked, operations: [] };
  const advanced = await apply(
    tx,
    locked,
    timer.event,
    { actor: "system", now: tx.now },
    { at: timer.at },
  );
  return advanced.operations.length > 0 ? advanced : catchUp(tx, advanced);
}
