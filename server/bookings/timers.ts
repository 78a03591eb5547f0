import { and, lte, not } from "drizzle-orm";
import pLimit from "p-limit";
import { MINUTE } from "@/domain/time";
import { type Context, transact } from "@/server/context";
import { bookings } from "@/server/db/schema/bookings";
import type { DueWork } from "@/server/jobs/runner";
import { describeError } from "@/server/log";
import { claimDue, isUndecided } from "@/server/payments/operations";
import { lockBooking } from "./lock";
import { dropLapsedHolds } from "./openings";
import { settle } from "./settle";
import { catchUp } from "./transition";

// Leaves most of the connection pool to people.
const AT_ONCE = 4;

/** Counts the items that went through. One that fails is logged, and holds up none of the others. */
async function eachOf<Item>(ctx: Context, items: Item[], work: (item: Item) => Promise<void>) {
  const limit = pLimit(AT_ONCE);
  const results = await Promise.allSettled(items.map((item) => limit(work, item)));
  const failures = results.filter((result) => result.status === "rejected");
  for (const { reason } of failures) ctx.log.error(describeError(reason), "due work failed");
  return results.length - failures.length;
}

export const bookingTimers: DueWork = {
  name: "booking timers",
  everyMs: 1000,
  async run(ctx) {
    const due = await ctx.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(lte(bookings.dueAt, ctx.clock.now()), not(isUndecided(bookings.id))))
      .orderBy(bookings.dueAt)
      .limit(100);
    return eachOf(ctx, due, async ({ id }) => {
      const operations = await transact(ctx, async (tx) => {
        const locked = await lockBooking(tx, id);
        return locked && !locked.processing ? (await catchUp(tx, locked)).operations : [];
      });
      await settle(ctx, operations);
    });
  },
};

export const paymentRetries: DueWork = {
  name: "payment retries",
  everyMs: 2000,
  run: async (ctx) =>
    eachOf(ctx, await claimDue(ctx, AT_ONCE), (operation) => settle(ctx, [operation], true)),
};

/** Only tidies up: a lapsed hold blocks nothing even before this runs. */
export const lapsedHolds: DueWork = {
  name: "lapsed holds",
  everyMs: MINUTE,
  run: ({ db, clock }) => dropLapsedHolds(db, clock.now()).then(() => 0),
};
