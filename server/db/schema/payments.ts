import { sql } from "drizzle-orm";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { MONEY_MOVES } from "@/domain/lifecycle/state";
import { instant, tally } from "./columns";
import { userRef } from "./users";
import { vendorRef } from "./vendors";

/** Every processor call is committed here before it is made. A booking has at most one of a kind. */
export const paymentOperations = pgTable(
  "payment_operations",
  {
    /** No foreign key: a lesson is authorised, and may be released, before it is a booking. */
    bookingId: uuid().notNull(),
    kind: text({ enum: MONEY_MOVES }).notNull(),
    holdId: uuid(),
    surferId: userRef(),
    vendorId: vendorRef(),
    amountCents: integer().notNull(),
    /** The card token, authorisation or payout account that the call acts on. */
    target: text().notNull(),
    /** `undecided`: the processor may have acted. `owed`: refused, and to be tried again. */
    state: text({ enum: ["undecided", "owed", "succeeded", "refused"] }).notNull(),
    /** Part of the idempotency key, since repeating a refused key only repeats the refusal. */
    refusals: tally(),
    retries: tally(),
    reference: text(),
    lastError: text(),
    createdAt: instant().notNull(),
    /** When to try again; null once it is finished. */
    dueAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.bookingId, table.kind] }),
    index("payment_operations_cards")
      .on(table.surferId)
      .where(sql`kind = 'authorize'`),
    index("payment_operations_due")
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
export type OperationRow = typeof paymentOperations.$inferSelect;
