import { sql } from "drizzle-orm";
import { bigint, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { type AdminActionKind, REPORT_KINDS } from "@/domain/moderation";
import { instant } from "./columns";
import { userRef, users } from "./users";

export const isOpenReport = sql`closed_at is null`;

/** A report points at content and holds no copy, so whatever its author deletes is gone. */
export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: userRef(),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    refId: uuid().notNull(),
    /** Whose content it is. */
    subjectId: userRef(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    uniqueIndex("reports_once").on(table.refId, table.kind, table.reporterId).where(isOpenReport),
    index("reports_subject").on(table.subjectId),
    index("reports_reporter").on(table.reporterId),
    index("reports_queue").on(table.createdAt, table.id).where(isOpenReport),
  ],
);
export type ReportRow = typeof reports.$inferSelect;

export const adminActions = pgTable(
  "admin_actions",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    adminId: userRef(),
    action: text().$type<AdminActionKind>().notNull(),
    refId: uuid().notNull(),
    subjectId: uuid().references(() => users.id),
    /** Our own words, or a beach's name. Never a person's name or text. */
    detail: text(),
    reason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index("admin_actions_order").on(table.seq)],
);
