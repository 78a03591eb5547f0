import { arrayContains, desc, eq, isNotNull, ne, sql } from "drizzle-orm";
import type { AdminActionKind } from "@/domain/moderation";
import { searchForm } from "@/domain/text";
import { transact, type Tx } from "@/server/context";
import { type Db, only } from "@/server/db/database";
import { beaches, beachTallies } from "@/server/db/schema/beaches";
import { vendors } from "@/server/db/schema/vendors";
import type { Call, Handlers } from "@/server/http/handler";
import { wholeList } from "@/server/http/paging";
import { conflict, notFound } from "@/server/http/refusals";
import { notify } from "@/server/notifications/notify";
import { lockVendor, saveVendor } from "@/server/vendors/store";
import { record } from "./record";

const { id, name, area, lat, lng, retiredAt } = beaches;

const selectBeaches = (db: Db) =>
  db
    .select({
      id,
      name,
      area,
      lat,
      lng,
      retired: sql<boolean>`${retiredAt} is not null`,
      vendorCount: sql<number>`coalesce(all_vendors, 0)`,
    })
    .from(beaches)
    .leftJoin(beachTallies, eq(beachTallies.beachId, id));

type BeachRow = typeof beaches.$inferSelect;

/** Vendors who choose a beach share-lock its row, so none can take it up while it is retired. */
async function lockBeach(tx: Tx, beachId: string) {
  const [beach] = await tx.db.select().from(beaches).where(eq(id, beachId)).for("no key update");
  if (!beach) throw notFound("beach");
  return beach;
}

const saveBeach = async (tx: Tx, beach: BeachRow, changes: Partial<BeachRow>) =>
  only(
    await tx.db
      .update(beaches)
      .set({ ...beach, ...changes })
      .where(eq(id, beach.id))
      .returning(),
  );

async function refuseNamesake(tx: Tx, beach: BeachRow) {
  const others = await tx.db.select({ name }).from(beaches).where(ne(id, beach.id));
  if (others.some((other) => searchForm(other.name) === searchForm(beach.name))) {
    throw conflict("name_taken", `There is already a beach called ${beach.name}.`);
  }
}

/** Meeting points stay, for the bookings that stand there. */
async function dropFromVendors(tx: Tx, beach: BeachRow) {
  const serving = await tx.db
    .select({ id: vendors.id })
    .from(vendors)
    .where(arrayContains(vendors.beachIds, [beach.id]))
    .orderBy(vendors.id);
  for (const { id: vendorId } of serving) {
    const vendor = await lockVendor(tx, vendorId);
    const beachIds = vendor.beachIds.filter((other) => other !== beach.id);
    await saveVendor(tx, vendor, { beachIds });
    await notify(tx, [
      {
        userId: vendorId,
        kind: "approval",
        refId: vendorId,
        title: "One of your beaches was retired",
        body: `${beach.name} can no longer be booked. ${
          beachIds.length > 0
            ? "Bookings that you have there stand."
            : "Add another beach, so that surfers can find you."
        }`,
      },
    ]);
  }
}

type Why = Pick<Call<"POST /admin/beaches/:id/retire">, "ctx" | "caller" | "body">;

/** Makes a change and records it. A repeat, as after a lost reply, is recorded once. */
async function change(
  { ctx, caller, body: { reason } }: Why,
  action: AdminActionKind,
  apply: (tx: Tx) => Promise<{ beach: BeachRow; repeat?: boolean }>,
) {
  const beachId = await transact(ctx, async (tx) => {
    const { beach, repeat } = await apply(tx);
    if (repeat) return beach.id;
    await refuseNamesake(tx, beach);
    await record(tx, { adminId: caller.id, action, refId: beach.id, detail: beach.name, reason });
    return beach.id;
  });
  // Vendors are tallied as the transaction commits.
  return only(await selectBeaches(ctx.db).where(eq(id, beachId)));
}

export const beachAdminHandlers: Handlers = {
  "GET /admin/beaches": async ({ ctx }) =>
    wholeList(await selectBeaches(ctx.db).orderBy(isNotNull(retiredAt), desc(lat))),

  "POST /admin/beaches": (call) =>
    change(call, "beach_added", async (tx) => ({
      beach: only(await tx.db.insert(beaches).values(call.body).returning()),
    })),

  "PATCH /admin/beaches/:id": (call) =>
    change(call, "beach_edited", async (tx) => ({
      beach: await saveBeach(tx, await lockBeach(tx, call.params.id), call.body),
    })),

  "POST /admin/beaches/:id/retire": (call) =>
    change(call, "beach_retired", async (tx) => {
      const beach = await lockBeach(tx, call.params.id);
      if (beach.retiredAt !== null) return { beach, repeat: true };
      await dropFromVendors(tx, beach);
      return { beach: await saveBeach(tx, beach, { retiredAt: tx.now }) };
    }),

  "POST /admin/beaches/:id/restore": (call) =>
    change(call, "beach_restored", async (tx) => {
      const beach = await lockBeach(tx, call.params.id);
      if (beach.retiredAt === null) return { beach, repeat: true };
      return { beach: await saveBeach(tx, beach, { retiredAt: null }) };
    }),
};
