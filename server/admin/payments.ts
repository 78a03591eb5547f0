import { and, eq, isNotNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { MONEY_MOVES } from "@/domain/lifecycle/state";
import { dollars } from "@/domain/money";
import { iso } from "@/domain/time";
import { toPerson } from "@/server/auth/people";
import { settle } from "@/server/bookings/settle";
import { transact } from "@/server/context";
import { only } from "@/server/db/database";
import { bookings } from "@/server/db/schema/bookings";
import { paymentOperations as operations } from "@/server/db/schema/payments";
import { users } from "@/server/db/schema/users";
import type { Handlers } from "@/server/http/handler";
import { FROM_LOWEST, readCursor, toPage } from "@/server/http/paging";
import { conflict } from "@/server/http/refusals";
import { record } from "./record";

const { bookingId, kind, createdAt, dueAt, refusals, retries } = operations;
const surfer = alias(users, "surfer");
const vendor = alias(users, "vendor");

/** Unfinished after its first try. A call that is merely under way is not stuck. */
export const isStuck = sql`${dueAt} is not null and ${refusals} + ${retries} > 0`;

// A booking can have two calls from one instant, so the key that pages them includes the kind.
const pageKey = sql<number>`(extract(epoch from ${createdAt}) * 1000)::bigint
  + array_position(${sql.param(MONEY_MOVES)}::text[], ${kind})`.mapWith(Number);

export const paymentAdminHandlers: Handlers = {
  async "GET /admin/payments"({ ctx, query: { limit, cursor } }) {
    const { key, id } = readCursor(cursor, FROM_LOWEST);
    const rows = await ctx.db
      .select({ operation: operations, surfer, vendor, booked: bookings.id, key: pageKey })
      .from(operations)
      .innerJoin(surfer, eq(surfer.id, operations.surferId))
      .innerJoin(vendor, eq(vendor.id, operations.vendorId))
      .leftJoin(bookings, eq(bookings.id, bookingId))
      .where(and(isStuck, sql`(${pageKey}, ${bookingId}) > (${key}, ${id})`))
      .orderBy(pageKey, bookingId)
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      (row) => ({ key: row.key, id: row.operation.bookingId }),
      ({ operation, ...row }) => ({
        id: `${operation.kind}-${operation.bookingId}`,
        bookingId: operation.bookingId,
        booked: row.booked !== null,
        kind: operation.kind,
        state: operation.state === "owed" ? "owed" : "undecided",
        amountCents: operation.amountCents,
        surfer: toPerson(row.surfer),
        vendor: toPerson(row.vendor),
        lastError: operation.lastError,
        createdAt: iso(operation.createdAt),
        nextTryAt: iso(operation.dueAt ?? 0),
      }),
    );
  },

  async "POST /admin/payments/:bookingId/retry"({ ctx, caller, params, body }) {
    const isThis = and(eq(bookingId, params.bookingId), eq(kind, body.kind));
    const claimed = await transact(ctx, async (tx) => {
      const [operation] = await tx.db
        .update(operations)
        .set({ state: "undecided" })
        .where(and(isThis, isNotNull(dueAt)))
        .returning();
      if (!operation) throw conflict("wrong_state", "That payment is no longer waiting.");
      await record(tx, {
        adminId: caller.id,
        action: "payment_retried",
        refId: operation.bookingId,
        subjectId: operation.kind === "payout" ? operation.vendorId : operation.surferId,
        detail: `${operation.kind}, ${dollars(operation.amountCents)}`,
        reason: body.reason,
      });
      return operation;
    });
    await settle(ctx, [claimed], true);
    const after = only(await ctx.db.select().from(operations).where(isThis));
    return { finished: after.dueAt === null };
  },
};
