import { and, asc, desc, eq, or, type SQL, sql } from "drizzle-orm";
import { type Party, SEGMENTS } from "@/domain/lifecycle/state";
import { iso } from "@/domain/time";
import type { Caller } from "@/server/auth/tokens";
import type { Context } from "@/server/context";
import { only, prepared } from "@/server/db/database";
import { pageLimit, rowByRow } from "@/server/db/planning";
import { bookings, isActive, isOwed, isPaid } from "@/server/db/schema/bookings";
import type { Handlers } from "@/server/http/handler";
import { FROM_HIGHEST, FROM_LOWEST, readCursor, toPage } from "@/server/http/paging";
import { selectBookings, toBooking } from "./view";

const { placeholder } = sql;

/** A page of one person's bookings, by start time. */
function listOf(name: string, party: Party, filter: SQL | undefined, soonestFirst: boolean) {
  const direction = soonestFirst ? asc : desc;
  const beyondCursor = sql`(${bookings.startAt}, ${bookings.id}) ${sql.raw(soonestFirst ? ">" : "<")}
    (${placeholder("startAt")}::timestamptz, ${placeholder("id")}::uuid)`;
  const statement = prepared((db) =>
    selectBookings(db)
      .where(and(eq(bookings[`${party}Id`], placeholder("userId")), filter, beyondCursor))
      .orderBy(direction(bookings.startAt), direction(bookings.id))
      .limit(pageLimit)
      .prepare(`${party}_bookings_${name}`),
  );
  return async (
    ctx: Context,
    caller: Caller,
    { limit, cursor }: { limit: number; cursor?: string },
    values = {},
  ) => {
    const { key, id } = readCursor(cursor, soonestFirst ? FROM_LOWEST : FROM_HIGHEST);
    const now = ctx.clock.now();
    return toPage(
      await statement(ctx.db).execute({
        ...values,
        userId: caller.id,
        startAt: iso(key),
        id,
        limit: limit + 1,
      }),
      limit,
      ({ booking }) => ({ key: booking.startAt, id: booking.id }),
      (row) => toBooking(row, caller, now),
    );
  };
}

const peerId = sql`${placeholder("peerId")}::uuid`;
const narrowed = rowByRow(sql`status = any(${placeholder("statuses")}::text[])
  and (${peerId} is null or ${peerId} in (${bookings.surferId}, ${bookings.vendorId}))`);

const listsOf = (party: Party) => ({
  active: listOf("active", party, and(isActive, narrowed), true),
  finished: listOf("finished", party, narrowed, false),
});
const lists = { surfer: listsOf("surfer"), vendor: listsOf("vendor") };

const isUpcoming = sql`${isActive} and status <> 'requested'`;

const earnings = {
  upcoming: listOf("upcoming", "vendor", isUpcoming, true),
  owed: listOf("owed", "vendor", isOwed, true),
  paid: listOf("paid", "vendor", isPaid, false),
};

const sumOf = (cents: SQL, filter: SQL) =>
  sql`(select coalesce(sum(${cents}), 0) from bookings where vendor_id = ${placeholder("vendorId")} and ${filter})`.mapWith(
    Number,
  );

const earningTotals = prepared((db) =>
  db
    .select({
      upcomingCents: sumOf(sql`price_cents`, isUpcoming),
      owedCents: sumOf(sql`payout_cents`, isOwed),
      paidCents: sumOf(sql`paid_out_cents`, isPaid),
    })
    .from(sql`(select 1) always`)
    .prepare("earning_totals"),
);

// A hold's id is also its first booking's, and its series'.
const fromHold = prepared((db) =>
  selectBookings(db)
    .where(or(eq(bookings.id, placeholder("id")), eq(bookings.seriesId, placeholder("id"))))
    .orderBy(bookings.lessonNumber)
    .prepare("bookings_from_hold"),
);

export async function bookingsFromHold({ db, clock }: Context, caller: Caller, id: string) {
  const rows = await fromHold(db).execute({ id });
  return rows.map((row) => toBooking(row, caller, clock.now()));
}

export const bookingListHandlers: Handlers = {
  "GET /bookings"({ ctx, caller, query }) {
    const { active, finished } = lists[caller.role === "vendor" ? "vendor" : "surfer"];
    const statuses = SEGMENTS[query.segment].filter(
      (status) => (query.status ?? status) === status,
    );
    const list = query.segment === "active" ? active : finished;
    return list(ctx, caller, query, { statuses, peerId: query.peerId ?? null });
  },

  "GET /vendors/me/earnings": async ({ ctx, caller, query }) => ({
    ...(await earnings[query.segment](ctx, caller, query)),
    totals: only(await earningTotals(ctx.db).execute({ vendorId: caller.id })),
  }),
};
