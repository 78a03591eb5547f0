import { randomUUID } from "node:crypto";
import { pino } from "pino";
import { bookingTimers, paymentRetries } from "@/server/bookings/timers";
import { standInPages } from "@/server/db/schema/standIn";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import { standInProcessor } from "@/server/demo/processor";
import { Refusal } from "@/server/http/refusals";
import { recoverPayments } from "@/server/payments/operations";
import { handlers } from "@/server/routes";
import { everyDay } from "@/server/testing/market";

class Crash extends Error {}

/**
 * One vendor, two surfers and an admin, with a clock that stands still and a server that can die
 * just before or just after a processor call. Routes are called directly, for speed.
 */
export async function createWorld(base, { beachId, admin, now, pace, nextFault }) {
  const { db, database } = base;
  const clock = { at: now, now: () => clock.at };
  const [vendor, ...surfers] = ["vendor", "surfer", "surfer"].map((role) => ({
    id: randomUUID(),
    role,
  }));
  await db.insert(users).values([vendor, ...surfers].map((user) => ({ ...user, createdAt: now })));
  await db
    .insert(standInPages)
    .values({ id: vendor.id, userId: vendor.id, kind: "payouts", finished: true });
  await db.insert(vendors).values({
    ...pace,
    id: vendor.id,
    type: "instructor",
    bio: "A bio that is long enough for a complete profile.",
    beachIds: [beachId],
    rules: everyDay(),
    portfolioCount: 3,
    payoutAccountId: vendor.id,
    payoutsEnabled: true,
    approval: "accepted",
    visible: true,
    appliedAt: now,
  });

  let dead = false;
  const processor = standInProcessor(database, clock);
  processor.misbehave = () => {
    if (dead) throw new Crash();
    const fault = nextFault();
    if (fault?.startsWith("crash")) dead = true;
    if (fault === "crash_before") throw new Crash();
    return fault === "crash_after" ? undefined : fault;
  };
  const ctx = {
    ...base,
    clock,
    processor,
    log: pino({ level: "silent" }),
    io: { to: () => ({ emit: () => true }) },
    database: {
      ...database,
      transaction: (work) => (dead ? Promise.reject(new Crash()) : database.transaction(work)),
    },
  };

  async function restartIfDead() {
    if (!dead) return false;
    dead = false;
    await recoverPayments(ctx);
    return true;
  }

  return {
    ctx,
    clock,
    vendor,
    surfers,
    admin,
    /** Gives the refusal, or nothing. A crash is no refusal: it comes after the action's commit. */
    async call(route, caller, id, body = {}) {
      try {
        await handlers[route]({ ctx, caller, params: { id }, body });
      } catch (error) {
        if (error instanceof Refusal) return error;
        if (!(error instanceof Crash)) throw error;
      } finally {
        await restartIfDead();
      }
    },
    async runDueWork() {
      while (
        (await bookingTimers.run(ctx)) + (await paymentRetries.run(ctx)) + (await restartIfDead()) >
        0
      );
    },
  };
}
