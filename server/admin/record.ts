import type { Tx } from "@/server/context";
import { adminActions } from "@/server/db/schema/admin";
import { adminIds } from "@/server/notifications/notify";

type Entry = Omit<typeof adminActions.$inferInsert, "id" | "createdAt">;

/** Writes who did what and why. It commits with the action itself, or not at all. */
export async function record(tx: Tx, entry: Entry) {
  await tx.db.insert(adminActions).values({ ...entry, createdAt: tx.now });
  tx.changed(await adminIds(tx.db), "admin", "vendors", "bookings");
}
