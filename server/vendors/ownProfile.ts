import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import { missingParts } from "@/domain/completeness";
import { conflictCause } from "@/domain/schedule";
import { dateOf, iso } from "@/domain/time";
import type { OwnProfile } from "@/domain/wire/vendors";
import type { Caller } from "@/server/auth/tokens";
import { type Context, transact, type Tx } from "@/server/context";
import { only, prepared } from "@/server/db/database";
import { beaches } from "@/server/db/schema/beaches";
import { isActive } from "@/server/db/schema/bookings";
import { users } from "@/server/db/schema/users";
import { type VendorRow, vendors } from "@/server/db/schema/vendors";
import type { Handlers } from "@/server/http/handler";
import { badField, conflict } from "@/server/http/refusals";
import { adminIds } from "@/server/notifications/notify";
import { findVendor, syncPayouts } from "@/server/payments/payoutAccount";
import { findItem, portfolioOf } from "./portfolio";
import { profileColumns, profileView, toProfile } from "./profile";
import { lockVendor, saveVendor, type VendorChanges } from "./store";

const upcoming = sql<{ bookingId: string; surferName: string; startAt: number; endAt: number }[]>`(
  select coalesce(json_agg(json_build_object(
    'bookingId', bookings.id, 'surferName', surfer.display_name,
    'startAt', date_part('epoch', start_at) * 1000, 'endAt', date_part('epoch', end_at) * 1000
  ) order by start_at), '[]')
  from bookings join users surfer on surfer.id = bookings.surfer_id
  where vendor_id = vendors.id and ${isActive} and start_at > ${sql.placeholder("now")})`;

const ownRow = prepared((db) =>
  db
    .select({ ...profileColumns, vendor: vendors, upcoming })
    .from(vendors)
    .innerJoin(users, eq(users.id, vendors.id))
    .where(eq(vendors.id, sql.placeholder("viewerId")))
    .prepare("own_vendor_profile"),
);

async function readOwnProfile({ db, clock }: Context, caller: Caller): Promise<OwnProfile> {
  const now = clock.now();
  const row = only(await ownRow(db).execute({ ...profileView(caller, now), now: iso(now) }));
  const { vendor } = row;
  const missing = missingParts(vendor);
  return {
    ...toProfile(row, now),
    approval: vendor.approval,
    rejectReason: vendor.rejectReason,
    complete: missing.length === 0,
    missing,
    meetingPoints: vendor.meetingPoints,
    blackouts: vendor.blackouts.filter((date) => date >= dateOf(now)),
    autoAccept: vendor.autoAccept,
    payoutsStarted: vendor.payoutAccountId !== null,
    payoutsEnabled: vendor.payoutsEnabled,
    bookedDates: [...new Set(row.upcoming.map(({ startAt }) => dateOf(startAt)))],
    conflicts: row.upcoming.flatMap((booking) => {
      const cause = conflictCause(vendor, booking);
      const times = { startAt: iso(booking.startAt), endAt: iso(booking.endAt) };
      return cause ? [{ ...booking, ...times, cause }] : [];
    }),
  };
}

/** Changes the caller's own row under its lock, and gives their profile as it then is. */
export async function changeOwnProfile(
  ctx: Context,
  caller: Caller,
  decide: (vendor: VendorRow, tx: Tx) => VendorChanges | Promise<VendorChanges>,
) {
  await transact(ctx, async (tx) => {
    const vendor = await lockVendor(tx, caller.id);
    await saveVendor(tx, vendor, await decide(vendor, tx));
  });
  return readOwnProfile(ctx, caller);
}

/** Retiring a beach locks it and then its vendors, so this comes before the vendor's lock too. */
async function knownBeaches(tx: Tx, ids: string[]) {
  const open = await tx.db
    .select({ id: beaches.id })
    .from(beaches)
    .where(and(inArray(beaches.id, ids), isNull(beaches.retiredAt)))
    .for("share");
  const unknown = ids.findIndex((id) => !open.some((beach) => beach.id === id));
  if (unknown >= 0) throw badField(`beachIds.${unknown}`, "That isn't one of our beaches.");
  return [...new Set(ids)];
}

export const ownProfileHandlers: Handlers = {
  async "GET /vendors/me"({ ctx, caller }) {
    const profile = await readOwnProfile(ctx, caller);
    if (!profile.payoutsStarted || profile.payoutsEnabled) return profile;
    const vendor = await findVendor(ctx, caller.id);
    const connected = vendor && (await syncPayouts(ctx, vendor)).payoutsEnabled;
    return connected ? readOwnProfile(ctx, caller) : profile;
  },

  async "PATCH /vendors/me"({ ctx, caller, body: { beachIds, meetingPoints, coverId, ...plain } }) {
    await transact(ctx, async (tx) => {
      const chosen = beachIds && (await knownBeaches(tx, beachIds));
      const vendor = await lockVendor(tx, caller.id);
      const served = chosen ?? vendor.beachIds;
      const stray = Object.keys(meetingPoints ?? {}).find((id) => !served.includes(id));
      if (stray) throw badField(`meetingPoints.${stray}`, "That isn't one of your beaches.");
      // A dropped beach keeps its meeting point, for the bookings that still stand there.
      const points = Object.entries({ ...vendor.meetingPoints, ...meetingPoints });
      await saveVendor(tx, vendor, {
        ...plain,
        beachIds: served,
        meetingPoints: Object.fromEntries(points.filter(([, point]) => point !== "")),
        coverMediaId: coverId && findItem(await portfolioOf(tx, vendor.id), coverId).file.id,
      });
    });
    return readOwnProfile(ctx, caller);
  },

  "POST /vendors/me/apply": ({ ctx, caller }) =>
    changeOwnProfile(ctx, caller, async ({ approval }, tx) => {
      if (approval !== "rejected") {
        throw conflict(
          "not_rejected",
          `Your application is ${approval}, so it can't be sent again.`,
        );
      }
      tx.changed(await adminIds(tx.db), "admin", "vendors");
      return { approval: "pending", rejectReason: null, appliedAt: tx.now };
    }),
};
