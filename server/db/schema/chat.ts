import { index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { flag, instant, tally } from "./columns";
import { media } from "./media";
import { userRef } from "./users";
import { vendorRef } from "./vendors";

/** This row is also the lock on its messages and their read state. */
export const threads = pgTable(
  "threads",
  {
    id: uuid().primaryKey().defaultRandom(),
    surferId: userRef(),
    vendorId: vendorRef(),
    lastSeq: tally(),
    /** Until the first message, when the thread was opened. */
    lastMessageAt: instant().notNull(),
    surferReadSeq: tally(),
    vendorReadSeq: tally(),
    surferUnread: tally(),
    vendorUnread: tally(),
  },
  (table) => [
    unique("threads_one_a_pair").on(table.surferId, table.vendorId),
    index("threads_surfer").on(table.surferId, table.lastMessageAt, table.id),
    index("threads_vendor").on(table.vendorId, table.lastMessageAt, table.id),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  "messages",
  {
    /** Made by the sender's app, so that a retry is recognised. */
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    /** 1, 2, 3 within a thread, with no gaps, so that an app can tell what it has missed. */
    seq: integer().notNull(),
    senderId: userRef(),
    body: text().notNull(),
    mediaId: uuid().references(() => media.id),
    /** An admin removed it, or its sender deleted their account. */
    erased: flag(),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [unique("messages_order").on(table.threadId, table.seq)],
);
export type MessageRow = typeof messages.$inferSelect;
