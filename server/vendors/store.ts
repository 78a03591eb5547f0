import { eq, sql } from "drizzle-orm";
import { isVisible } from "@/domain/completeness";
import type { Tx } from "@/server/context";
import { only, prepared } from "@/server/db/database";
import { type VendorRow, vendors } from "@/server/db/schema/vendors";
import { notFound } from "@/server/http/refusals";

const lock = prepared((db) =>
  db
    .select()
    .from(vendors)
    .where(eq(vendors.id, sql.placeholder("id")))
    .for("no key update")
    .prepare("lock_vendor"),
);

/** Whatever changes a vendor's profile, holds, bookings or payments takes this lock first. */
export async function lockVendor(tx: Tx, id: string): Promise<VendorRow> {
  const [vendor] = await lock(tx.db).execute({ id });
  if (!vendor) throw notFound("vendor");
  return vendor;
}

export type VendorChanges = Partial<Omit<VendorRow, "id" | "visible" | "rank">>;

/** Changes a locked vendor, and keeps `visible` true to the one rule for it. */
export async function saveVendor(tx: Tx, vendor: VendorRow, changes: VendorChanges) {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const visible = isVisible({ ...vendor, ...Object.fromEntries(given) });
  tx.changed([vendor.id], "vendors", "slots");
  return only(
    await tx.db
      .update(vendors)
      .set({ ...changes, visible })
      .where(eq(vendors.id, vendor.id))
      .returning(),
  );
}
