import { sql } from "drizzle-orm";
import { bigint, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { NotificationKind } from "@/domain/notifications";
import { flag, instant, tally } from "./columns";
import { userRef, users } from "./users";

/** While one of these is unread, more news of the same thread or delivery renews it. */
export const isCollapsible = sql`not read and kind in ('message', 'media_delivered')`;

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: "number" }).notNull().generatedByDefaultAsIdentity(),
    userId: userRef(),
    kind: text().$type<NotificationKind>().notNull(),
    refId: uuid().notNull(),
    /** Whose name replaces `{name}` in the title on reading, so that a deleted name is gone. */
    aboutId: uuid().references(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    read: flag(),
    createdAt: instant().notNull(),
    /** When to send it by email; null once that is done with. */
    mailAt: instant(),
    mailTries: tally(),
  },
  (table) => [
    index("notifications_user").on(table.userId, table.seq),
    index("notifications_unread")
      .on(table.userId)
      .where(sql`not read`),
    uniqueIndex("notifications_collapse")
      .on(table.userId, table.kind, table.refId)
      .where(isCollapsible),
    index("notifications_reminding_of")
      .on(table.aboutId)
      .where(sql`kind = 'session_reminder'`),
    index("notifications_mail")
      .on(table.mailAt)
      .where(sql`mail_at is not null`),
  ],
);
