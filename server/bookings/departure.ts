import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { Party } from "@/domain/lifecycle/state";
import type { Tx } from "@/server/context";
import { bookings, holds, isActive } from "@/server/db/schema/bookings";
import type { OperationRow } from "@/server/db/schema/payments";
import { vendors } from "@/server/db/schema/vendors";
import { dropOpenHolds } from "./hold";
import { lockBooking } from "./lock";
import { apply } from "./transition";

/** Takes the lock on all of a surfer's bookings, past ones included. */
export async function lockVendorsOf(tx: Tx, surferId: string) {
  const booked = tx.db
    .select({ id: bookings.vendorId })
    .from(bookings)
    .where(eq(bookings.surferId, surferId));
  await tx.db
    .select({ id: vendors.id })
    .from(vendors)
    .where(inArray(vendors.id, booked))
    .orderBy(vendors.id)
    .for("no key update");
}

/**
 * For a suspension or a deletion: ends a person's unanswered requests, and gives the releases to
 * `settle` after the commit. Lock the vendors concerned first. A request whose capture is under way
 * has been accepted, and stands.
 */
export async function endOpenRequests(
  tx: Tx,
  party: Party,
  userId: string,
): Promise<OperationRow[]> {
  if (party === "surfer") await dropOpenHolds(tx.db, userId);
  const requests = await tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings[`${party}Id`], userId), isActive, eq(bookings.status, "requested")));
  const releases: OperationRow[] = [];
  for (const { id } of requests) {
    const locked = await lockBooking(tx, id);
    if (locked?.booking.status !== "requested" || locked.processing) continue;
    const ended =
      party === "surfer"
        ? await apply(tx, locked, "withdrawn", { actor: "surfer", now: tx.now })
        : await apply(tx, locked, "vendor_left", { actor: "system", now: tx.now });
    releases.push(...ended.operations);
  }
  return releases;
}

/** Ask after `endOpenRequests`: whether a session, or a payment for one, is still under way. */
export async function hasUnfinishedBusiness(tx: Tx, userId: string): Promise<boolean> {
  const unfinished = await tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(isActive, or(eq(bookings.surferId, userId), eq(bookings.vendorId, userId))))
    .unionAll(
      tx.db
        .select({ id: holds.id })
        .from(holds)
        .where(and(eq(holds.surferId, userId), sql`state = 'paying'`)),
    )
    .limit(1);
  return unfinished.length > 0;
}
