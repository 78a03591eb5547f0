import { eq } from "drizzle-orm";
import { type Context, transact } from "@/server/context";
import { type VendorRow, vendors } from "@/server/db/schema/vendors";
import { lockVendor, saveVendor } from "@/server/vendors/store";
import { logProcessorError, withinTime } from "./patience";

export async function findVendor({ db }: Context, id: string): Promise<VendorRow | undefined> {
  const [vendor] = await db.select().from(vendors).where(eq(vendors.id, id));
  return vendor;
}

/** Asks the processor whether a payout set-up that was begun has been finished since. */
export async function syncPayouts(ctx: Context, vendor: VendorRow): Promise<VendorRow> {
  const accountId = vendor.payoutAccountId;
  if (!accountId || vendor.payoutsEnabled) return vendor;
  const enabled = await withinTime(() => ctx.processor.payoutsEnabled({ accountId })).catch(
    (error: unknown) => logProcessorError(ctx, error),
  );
  if (!enabled) return vendor;
  return transact(ctx, async (tx) =>
    saveVendor(tx, await lockVendor(tx, vendor.id), { payoutsEnabled: true }),
  );
}
