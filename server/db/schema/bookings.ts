import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { PARTIES, STATUSES } from "@/domain/lifecycle/state";
import type { TimelineEntry } from "@/domain/lifecycle/timeline";
import { ROLES, VENDOR_TYPES } from "@/domain/people";
import { beaches } from "./beaches";
import { flag, instant, tally } from "./columns";
import { media } from "./media";
import { userRef } from "./users";
import { vendorRef } from "./vendors";

/** What a surfer and a vendor agree on. Amounts are for one lesson. */
const terms = () => ({
  id: uuid().primaryKey(),
  surferId: userRef(),
  vendorId: vendorRef(),
  vendorType: text({ enum: VENDOR_TYPES }).notNull(),
  beachId: uuid()
    .notNull()
    .references(() => beaches.id),
  durationMin: integer().notNull(),
  note: text(),
  priceCents: integer().notNull(),
  feeCents: integer().notNull(),
  createdAt: instant().notNull(),
});

// Written out, with no parameters, so that the planner can match partial indexes to them.
export const holdBlocks = sql`state in ('open', 'paying')`;
export const isActive = sql`status in ('requested', 'confirmed', 'in_progress')`;
export const isOwed = sql`payout_cents > paid_out_cents`;
export const isPaid = sql`paid_out_cents > 0`;

export const holds = pgTable(
  "holds",
  {
    ...terms(),
    /** In time order. Each becomes a booking with this id. */
    lessons: jsonb().$type<{ id: string; startAt: number }[]>().notNull(),
    state: text({ enum: ["open", "paying", "paid", "dropped"] }).notNull(),
    /** The answer to every attempt to pay a dropped hold. Without one it has simply lapsed. */
    refusal: jsonb().$type<{ status: number; code: string; message: string }>(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index("holds_vendor").on(table.vendorId).where(holdBlocks),
    index("holds_surfer_all").on(table.surferId),
    index("holds_surfer").on(table.surferId).where(holdBlocks),
  ],
);
export type HoldRow = typeof holds.$inferSelect;

/** An exclusion constraint, in the migrations, forbids a vendor's active bookings to overlap. */
export const bookings = pgTable(
  "bookings",
  {
    ...terms(),
    status: text({ enum: STATUSES }).notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    seriesId: uuid(),
    lessonNumber: integer().notNull().default(1),
    lessonCount: integer().notNull().default(1),
    paymentIntentId: text().notNull(),
    startedAt: instant(),
    completedAt: instant(),
    disputedAt: instant(),
    disputeReason: text(),
    cancelledBy: text({ enum: ROLES }),
    reason: text(),
    proposedStartAt: instant(),
    proposedBy: text({ enum: PARTIES }),
    reminded: flag(),
    reviewed: flag(),
    deliveredCount: tally(),
    deliveryChased: flag(),
    refundCents: tally(),
    payoutCents: tally(),
    payoutAt: instant(),
    payoutOrdered: flag(),
    // What the processor has confirmed.
    capturedCents: tally(),
    releasedCents: tally(),
    refundedCents: tally(),
    paidOutCents: tally(),
    timeline: jsonb().$type<TimelineEntry[]>().notNull(),
    /** When the next timer fires. It commits with the state that it follows from. */
    dueAt: instant(),
  },
  (table) => [
    index("bookings_vendor_active").on(table.vendorId, table.startAt, table.id).where(isActive),
    index("bookings_surfer_active").on(table.surferId, table.startAt, table.id).where(isActive),
    index("bookings_vendor").on(table.vendorId, table.startAt, table.id),
    index("bookings_surfer").on(table.surferId, table.startAt, table.id),
    index("bookings_start").on(table.startAt, table.id),
    index("bookings_status").on(table.status, table.startAt, table.id),
    index("bookings_owed").on(table.vendorId, table.startAt, table.id).where(isOwed),
    // Lifetime earnings are summed from this index alone.
    index("bookings_paid").on(table.vendorId, table.paidOutCents).where(isPaid),
    index("bookings_series")
      .on(table.seriesId)
      .where(sql`series_id is not null`),
    index("bookings_disputed")
      .on(table.disputedAt, table.id)
      .where(sql`status = 'disputed'`),
    index("bookings_due")
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

const bookingRef = () =>
  uuid()
    .notNull()
    .references(() => bookings.id);

export const deliveredMedia = pgTable(
  "delivered_media",
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: bookingRef(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    order: integer().notNull(),
  },
  (table) => [
    unique("delivered_once").on(table.bookingId, table.mediaId),
    index("delivered_media_file").on(table.mediaId),
  ],
);

export const reviews = pgTable(
  "reviews",
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: bookingRef().unique("reviews_one_a_booking"),
    surferId: userRef(),
    vendorId: vendorRef(),
    stars: integer().notNull(),
    comment: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("reviews_vendor").on(table.vendorId, table.createdAt, table.id),
    index("reviews_surfer").on(table.surferId),
  ],
);
