import { arrayContains, desc, eq, isNotNull, ne, sql } from "drizzle-orm";
import type { AdminActionKind } from "@/domain/moderation";
import { searchForm } from "@/domain/text";
import type { ManagedBeach } from "@/domain/wire/admin";
import { transact, type Tx } from "@/server/context";
import { type Db, only } from "@/server/db/database";
import { beaches } from "@/server/db/schema/beaches";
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
      vendorCount: sql<number>`(select count(*)::int from ${vendors} where beaches.id = any(beach_ids))`,
    })
    .from(beaches);

const findBeach = async (tx: Tx, beachId: string) =>
  only(await selectBeaches(tx.db).where(eq(id, beachId)));

/** Vendors who choose a beach share-lock its row, so none can take it up while it is retired. */
async function lockBeach(tx: Tx, beachId: string): Promise<ManagedBeach> {
  const locked = await tx.db
    .select({ id })
    .from(beaches)
    .where(eq(id, beachId))
    .for("no key update");
  if (locked.length === 0) throw notFound("beach");
  return findBeach(tx, beachId);
}

type Why = Pick<Call<"POST /admin/beaches/:id/retire">, "caller" | "body">;

/** Checks and records a change that has just been written. */
async function finish(tx: Tx, beachId: string, action: AdminActionKind, { caller, body }: Why) {
  const beach = await findBeach(tx, beachId);
  const others = await tx.db.select({ name }).from(beaches).where(ne(id, beachId));
  if (others.some((other) => searchForm(other.name) === searchForm(beach.name))) {
    throw conflict("name_taken", `There is already a beach called ${beach.name}.`);
  }
  const { reason } = body;
  await record(tx, { adminId: caller.id, action, refId: beachId, detail: beach.name, reason });
  return beach;
}

async function dropFromVendors(tx: Tx, beach: ManagedBeach) {
  const serving = await tx.db
    .select({ id: vendors.id })
    .from(vendors)
    .where(arrayContains(vendors.beachIds, [beach.id]))
    .orderBy(vendors.id);
  for (const { id: vendorId } of serving) {
    const vendor = await lockVendor(tx, vendorId);
    const beachIds = vendor.beachIds.filter((other) => other !== beach.id);
    const { [beach.id]: _, ...meetingPoints } = vendor.meetingPoints;
    await saveVendor(tx, vendor, { beachIds, meetingPoints });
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

export const beachAdminHandlers: Handlers = {
  "GET /admin/beaches": async ({ ctx }) =>
    wholeList(await selectBeaches(ctx.db).orderBy(isNotNull(retiredAt), desc(lat))),

  "POST /admin/beaches": (call) =>
    transact(call.ctx, async (tx) => {
      const added = only(await tx.db.insert(beaches).values(call.body).returning({ id }));
      return finish(tx, added.id, "beach_added", call);
    }),

  "PATCH /admin/beaches/:id": (call) =>
    transact(call.ctx, async (tx) => {
      const beach = await lockBeach(tx, call.params.id);
      await tx.db
        .update(beaches)
        .set({ ...beach, ...call.body })
        .where(eq(id, beach.id));
      return finish(tx, beach.id, "beach_edited", call);
    }),

  "POST /admin/beaches/:id/retire": (call) =>
    transact(call.ctx, async (tx) => {
      const beach = await lockBeach(tx, call.params.id);
      if (beach.retired) return beach;
      await tx.db.update(beaches).set({ retiredAt: tx.now }).where(eq(id, beach.id));
      await dropFromVendors(tx, beach);
      return finish(tx, beach.id, "beach_retired", call);
    }),

  "POST /admin/beaches/:id/restore": (call) =>
    transact(call.ctx, async (tx) => {
      const beach = await lockBeach(tx, call.params.id);
      if (!beach.retired) return beach;
      await tx.db.update(beaches).set({ retiredAt: null }).where(eq(id, beach.id));
      return finish(tx, beach.id, "beach_restored", call);
    }),
};
