import { and, eq, inArray, sql } from "drizzle-orm";
import { answerBy, endOf, LATE_ANSWER } from "@/domain/lifecycle/deadlines";
import { totalOf } from "@/domain/money";
import { blockBetween } from "@/server/auth/blocks";
import type { Tx } from "@/server/context";
import { type Db, only, placeholders, prepared } from "@/server/db/database";
import { beaches } from "@/server/db/schema/beaches";
import { type BookingRow, bookings, type HoldRow, holds } from "@/server/db/schema/bookings";
import { type OperationRow, paymentOperations } from "@/server/db/schema/payments";
import { type VendorRow, vendors } from "@/server/db/schema/vendors";
import { conflict, notFound, Refusal } from "@/server/http/refusals";
import { order } from "@/server/payments/operations";
import { agreedTerms, blocked } from "./hold";
import { tellOfRequest } from "./notices";
import { slotGone } from "./openings";
import { apply } from "./transition";

export const holdLapsed = () =>
  conflict(
    "hold_expired",
    "Your hold on this time has ended, and you were not charged. Choose the time again.",
  );

const selectHold = (db: Db) =>
  db
    .select({
      hold: holds,
      beachName: beaches.name,
      vendorVisible: vendors.visible,
      isBlocked: blockBetween(holds.surferId, holds.vendorId),
    })
    .from(holds)
    .innerJoin(vendors, eq(vendors.id, holds.vendorId))
    .innerJoin(beaches, eq(beaches.id, holds.beachId))
    .where(eq(holds.id, sql.placeholder("id")));

export const readHold = prepared((db) => selectHold(db).prepare("read_hold"));
const lockHold = prepared((db) =>
  selectHold(db).for("no key update", { of: holds }).prepare("lock_hold"),
);
type HoldFacts = Awaited<ReturnType<typeof selectHold>>[number];

/** What has come between a hold and its booking. It is asked before the card is, and again after. */
function obstacle({ hold, vendorVisible, isBlocked }: HoldFacts, now: number, lapsesAt: number) {
  if (now >= lapsesAt) return holdLapsed();
  if (isBlocked) return blocked();
  if (!vendorVisible)
    return conflict(
      "vendor_unavailable",
      "This vendor is no longer taking bookings. You were not charged.",
    );
  return hold.lessons.some(({ startAt }) => startAt <= now) ? slotGone() : undefined;
}

const updateHold = prepared((db) =>
  db
    .update(holds)
    .set({
      state: sql`${sql.placeholder("state")}`,
      refusal: sql`coalesce(${sql.placeholder("refusal")}::text::jsonb, refusal)`,
    })
    .where(eq(holds.id, sql.placeholder("id")))
    .prepare("set_hold_state"),
);

const setState = (tx: Tx, id: string, state: HoldRow["state"], refusal?: Refusal) =>
  updateHold(tx.db).execute({
    id,
    state,
    refusal: refusal
      ? JSON.stringify({ status: refusal.status, code: refusal.code, message: refusal.message })
      : null,
  });

const authorizationsOf = (db: Db, { lessons }: HoldRow) =>
  db
    .select()
    .from(paymentOperations)
    .where(
      and(
        inArray(
          paymentOperations.bookingId,
          lessons.map(({ id }) => id),
        ),
        eq(paymentOperations.kind, "authorize"),
      ),
    );

/** Orders one authorisation a lesson or, on a repeat, finds those that still have no answer. */
export async function beginPayment(tx: Tx, surferId: string, id: string, cardToken: string) {
  const [facts] = await lockHold(tx.db).execute({ id });
  if (facts?.hold.surferId !== surferId) throw notFound("booking");
  const { hold } = facts;
  if (hold.state !== "open") {
    const ordered = hold.state === "paying" ? await authorizationsOf(tx.db, hold) : [];
    return { operations: ordered.filter(({ state }) => state === "undecided"), isRepeat: true };
  }
  const refusal = obstacle(facts, tx.now, hold.expiresAt);
  await setState(tx, id, refusal ? "dropped" : "paying", refusal);
  if (refusal) return { operations: [], isRepeat: false };
  const terms = {
    holdId: id,
    surferId,
    vendorId: hold.vendorId,
    amountCents: totalOf(hold),
    target: cardToken,
  };
  const orders = hold.lessons.map((lesson) => ({
    ...terms,
    kind: "authorize" as const,
    bookingId: lesson.id,
  }));
  return { operations: await order(tx, orders), isRepeat: false };
}

/** Once every lesson has its answer, books them all or undoes them all. Needs the vendor's lock. */
export async function concludePayment(
  tx: Tx,
  vendor: VendorRow,
  latest: OperationRow,
): Promise<OperationRow[]> {
  const facts = only(await readHold(tx.db).execute({ id: latest.holdId }));
  const { hold } = facts;
  const answers = hold.lessons.length > 1 ? await authorizationsOf(tx.db, hold) : [latest];
  if (answers.some(({ state }) => state === "undecided")) return [];

  const refused = answers.find(({ state }) => state === "refused");
  const refusal = refused
    ? new Refusal(402, "payment_refused", refused.lastError ?? "")
    : obstacle(facts, tx.now, hold.expiresAt + LATE_ANSWER);
  await setState(tx, hold.id, refusal ? "dropped" : "paid", refusal);
  if (!refusal) return createBookings(tx, vendor, facts, answers);

  const releases = answers.flatMap(({ bookingId, surferId, vendorId, amountCents, reference }) =>
    reference === null
      ? []
      : [
          {
            kind: "release" as const,
            bookingId,
            surferId,
            vendorId,
            amountCents,
            target: reference,
          },
        ],
  );
  return releases.length > 0 ? order(tx, releases) : [];
}

const insertBooking = prepared((db) =>
  db
    .insert(bookings)
    .values({
      ...agreedTerms,
      ...placeholders("id", "createdAt", "startAt", "endAt", "dueAt", "paymentIntentId"),
      ...placeholders("seriesId", "lessonNumber", "lessonCount", "timeline"),
      status: "requested",
    })
    .returning()
    .prepare("insert_booking"),
);

async function createBookings(
  tx: Tx,
  vendor: VendorRow,
  { hold, beachName }: HoldFacts,
  answers: OperationRow[],
) {
  const { lessons, durationMin } = hold;
  const createdAt = tx.now;
  const created: BookingRow[] = [];
  for (const [index, { id, startAt }] of lessons.entries()) {
    const rows = await insertBooking(tx.db).execute({
      ...hold,
      id,
      createdAt,
      startAt,
      endAt: endOf({ startAt, durationMin }),
      dueAt: answerBy({ createdAt, startAt }),
      seriesId: lessons.length > 1 ? hold.id : null,
      lessonNumber: index + 1,
      lessonCount: lessons.length,
      paymentIntentId: answers.find(({ bookingId }) => bookingId === id)?.reference ?? "",
      timeline: [{ event: "requested", at: createdAt, by: "surfer" }],
    });
    created.push(only(rows));
  }
  tx.changed([hold.surferId, hold.vendorId], "bookings", "slots");

  const captures: OperationRow[] = [];
  if (!vendor.autoAccept) await tellOfRequest(tx, { booking: only(created), vendor, beachName });
  for (const booking of vendor.autoAccept ? created : []) {
    const accepted = await apply(tx, { booking, vendor, beachName }, "accepted", {
      actor: "system",
      now: tx.now,
    });
    captures.push(...accepted.operations);
  }
  return captures;
}
