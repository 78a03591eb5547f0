import { randomUUID } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import { HOLD_MIN } from "@/domain/limits";
import { quote, totalOf } from "@/domain/money";
import { offersSeries } from "@/domain/people";
import { overlap, spanOf } from "@/domain/slots";
import { iso, MINUTE } from "@/domain/time";
import type { Hold } from "@/domain/wire/checkout";
import { blockBetween } from "@/server/auth/blocks";
import { lockUser } from "@/server/auth/people";
import { type Tx, transact } from "@/server/context";
import { type Db, only, placeholders, prepared } from "@/server/db/database";
import { type HoldRow, holds } from "@/server/db/schema/bookings";
import type { Call } from "@/server/http/handler";
import { badField, conflict, forbidden, notFound } from "@/server/http/refusals";
import { beachNotServed } from "@/server/vendors/slots";
import { lockVendor } from "@/server/vendors/store";
import { closedStarts, slotGone } from "./openings";

type Request = Call<"POST /bookings">["body"];

const { placeholder } = sql;

export const blocked = () =>
  forbidden("You can't book this vendor while one of you has blocked the other.", "blocked");
const idTaken = () => conflict("id_taken", "That id was already used for a different booking.");

const onlyId = sql`${placeholder("id")}::uuid`;
const dropOpen = prepared((db) =>
  db
    .update(holds)
    .set({ state: "dropped" })
    .where(
      and(
        eq(holds.surferId, placeholder("surferId")),
        sql`state = 'open' and id = coalesce(${onlyId}, id)`,
      ),
    )
    .returning({ id: holds.id })
    .prepare("drop_open_holds"),
);

export const dropOpenHolds = (db: Db, surferId: string, id: string | null = null) =>
  dropOpen(db).execute({ surferId, id });

/** What a hold hands on to its bookings. */
export const agreedTerms = placeholders(
  "surferId",
  "vendorId",
  "vendorType",
  "beachId",
  "durationMin",
  "note",
  "priceCents",
  "feeCents",
);

const insertHold = prepared((db) =>
  db
    .insert(holds)
    .values({
      ...agreedTerms,
      ...placeholders("id", "lessons", "createdAt", "expiresAt"),
      state: "open",
    })
    .onConflictDoNothing()
    .returning()
    .prepare("insert_hold"),
);

const background = prepared((db) =>
  db
    .select({
      earlier: holds,
      // Later lessons of a series have ids of their own, which no hold may take.
      namesLesson: sql<boolean>`exists (select from payment_operations where booking_id = ${placeholder("id")})`,
      isBlocked: blockBetween(placeholder("surferId"), placeholder("vendorId")),
    })
    .from(sql`(select 1) always`)
    .leftJoin(holds, eq(holds.id, placeholder("id")))
    .prepare("hold_background"),
);

const inOrder = (startAts: number[]) => [...startAts].sort((a, b) => a - b);

const isRepeatOf = (hold: HoldRow, surferId: string, request: Request) =>
  hold.surferId === surferId &&
  hold.vendorId === request.vendorId &&
  hold.beachId === request.beachId &&
  hold.durationMin === request.durationMin &&
  String(hold.lessons.map(({ startAt }) => startAt)) === String(inOrder(request.startAts));

function refuseOverlappingLessons({ startAts, durationMin }: Request) {
  const spans = startAts.map((startAt) => spanOf(startAt, durationMin));
  const index = spans.findIndex((span, at) =>
    spans.slice(0, at).some((earlier) => overlap(span, earlier)),
  );
  if (index >= 0) throw badField(`startAts.${index}`, "Two lessons of this series overlap.");
}

async function takeHold(tx: Tx, surferId: string, request: Request): Promise<HoldRow> {
  const { id, vendorId, beachId, startAts, durationMin, note } = request;
  await lockUser(tx, surferId);
  const { earlier, namesLesson, isBlocked } = only(
    await background(tx.db).execute({ id, surferId, vendorId }),
  );
  if (earlier && isRepeatOf(earlier, surferId, request)) return earlier;
  if (earlier || namesLesson) throw idTaken();

  await dropOpenHolds(tx.db, surferId);
  const vendor = await lockVendor(tx, vendorId);
  if (!vendor.visible || !vendor.type) throw notFound("vendor");
  if (isBlocked) throw blocked();
  if (!vendor.beachIds.includes(beachId)) throw beachNotServed();
  if (startAts.length > 1 && !offersSeries(vendor.type)) {
    throw badField("startAts", "Only instructors can be booked for a series of lessons.");
  }
  const closed = await closedStarts(tx, request, startAts);
  if (closed.length > 0) throw slotGone(closed.map((index) => `startAts.${index}`));

  const { priceCents, feeCents } = quote(vendor.hourlyRateCents, durationMin);
  const [hold] = await insertHold(tx.db).execute({
    id,
    surferId,
    vendorId,
    vendorType: vendor.type,
    beachId,
    durationMin,
    note: note ?? null,
    priceCents,
    feeCents,
    lessons: inOrder(startAts).map((startAt, index) => ({
      id: index ? randomUUID() : id,
      startAt,
    })),
    createdAt: tx.now,
    expiresAt: tx.now + HOLD_MIN * MINUTE,
  });
  if (!hold) throw idTaken();
  return hold;
}

export async function hold({ ctx, caller, body }: Call<"POST /bookings">): Promise<Hold> {
  refuseOverlappingLessons(body);
  await ctx.limit("holds", caller.id);
  const taken = await transact(ctx, (tx) => takeHold(tx, caller.id, body));
  const { length } = taken.lessons;
  return {
    id: taken.id,
    expiresAt: iso(taken.expiresAt),
    priceCents: taken.priceCents * length,
    feeCents: taken.feeCents * length,
    totalCents: totalOf(taken) * length,
  };
}
