import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { APPROVALS, VENDOR_TYPES } from "@/domain/people";
import type { WeeklyWindow } from "@/domain/weeklyHours";
import { emptyArray, flag, instant, tally } from "./columns";
import { media } from "./media";
import { userRef } from "./users";

/** This row is also the lock on its vendor's profile, holds, bookings and payments. */
export const vendors = pgTable(
  "vendors",
  {
    id: userRef().primaryKey(),
    type: text({ enum: VENDOR_TYPES }),
    bio: text().notNull().default(""),
    included: text().notNull().default(""),
    hourlyRateCents: tally(),
    beachIds: uuid().array().notNull().default(emptyArray),
    /** By beach id. */
    meetingPoints: jsonb().$type<Record<string, string>>().notNull().default({}),
    rules: jsonb().$type<WeeklyWindow[]>().notNull().default([]),
    blackouts: jsonb().$type<string[]>().notNull().default([]),
    noticeMin: tally(),
    bufferMin: tally(),
    autoAccept: flag(),
    approval: text({ enum: APPROVALS }).notNull().default("pending"),
    rejectReason: text(),
    appliedAt: instant().notNull(),
    payoutAccountId: text(),
    payoutsEnabled: flag(),
    portfolioCount: tally(),
    coverMediaId: uuid().references(() => media.id),
    /** `isVisible` of this row, kept by `saveVendor`. */
    visible: flag(),
    starTotal: tally(),
    ratingCount: tally(),
    /** How many reviews give 1 to 5 stars. A trigger on reviews, in the migrations, keeps it. */
    starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    sessionsCompleted: tally(),
    // Two imagined ratings of 4.5 keep a single review from deciding a vendor's place.
    rank: integer()
      .notNull()
      .generatedAlwaysAs(sql`(star_total + 9) * 1000 / (rating_count + 2)`),
  },
  (table) => [
    index("vendors_grid")
      .on(table.rank, table.id)
      .where(sql`visible`),
    index("vendors_applied").on(table.appliedAt, table.id),
    index("vendors_queue").on(table.approval, table.appliedAt, table.id),
  ],
);
export type VendorRow = typeof vendors.$inferSelect;

export const vendorRef = () =>
  uuid()
    .notNull()
    .references(() => vendors.id);

export const portfolioItems = pgTable(
  "portfolio_items",
  {
    id: uuid().primaryKey().defaultRandom(),
    vendorId: vendorRef(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    caption: text(),
    order: integer().notNull(),
  },
  (table) => [index("portfolio_vendor").on(table.vendorId, table.order)],
);
