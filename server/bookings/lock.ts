import { eq, sql } from "drizzle-orm";
import type { Tx } from "@/server/context";
import { prepared } from "@/server/db/database";
import { beaches } from "@/server/db/schema/beaches";
import { type BookingRow, bookings } from "@/server/db/schema/bookings";
import { type VendorRow, vendors } from "@/server/db/schema/vendors";
import { hasBlocked } from "@/server/auth/blocks";
import { isUndecided } from "@/server/payments/operations";

/** A booking read under its vendor's lock, so that nothing else can change it. */
export interface Locked {
  booking: BookingRow;
  vendor: VendorRow;
  beachName: string;
}

/** A suspended vendor, or one who has blocked the surfer, can't keep a late-cancellation fee. */
export const vendorAtFault = sql<boolean>`(
  exists (select from vendors where vendors.id = ${bookings.vendorId} and approval = 'suspended')
  or ${hasBlocked(bookings.vendorId, bookings.surferId)})`;

const id = sql.placeholder("id");

const lockVendorOf = prepared((db) =>
  db
    .select()
    .from(vendors)
    .where(eq(vendors.id, sql`(select vendor_id from bookings where bookings.id = ${id})`))
    .for("no key update")
    .prepare("lock_vendor_of_booking"),
);

const read = prepared((db) =>
  db
    .select({
      booking: bookings,
      beachName: beaches.name,
      processing: isUndecided(bookings.id),
      vendorAtFault,
    })
    .from(bookings)
    .innerJoin(beaches, eq(beaches.id, bookings.beachId))
    .where(eq(bookings.id, id))
    .prepare("read_locked_booking"),
);

export async function lockBooking(tx: Tx, bookingId: string) {
  // Two statements: one alone would read the booking as it was before the wait for the lock.
  const [vendor] = await lockVendorOf(tx.db).execute({ id: bookingId });
  const [found] = vendor ? await read(tx.db).execute({ id: bookingId }) : [];
  return vendor && found && { ...found, vendor };
}
