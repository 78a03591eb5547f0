import { randomUUID } from "node:crypto";
import { and, eq, inArray, isNotNull } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, DAY, dateOf, HOUR, instantAt, MINUTE } from "@/domain/time";
import { bookings, holds } from "@/server/db/schema/bookings";
import { paymentOperations } from "@/server/db/schema/payments";
import { standInCalls } from "@/server/db/schema/standIn";
import { beachNamed } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { allowedActions, moneyAfter } from "./testing/promises";
import { createWorld } from "./testing/world";

const HISTORIES = Number(process.env.MONEY_HISTORIES ?? 200);
const SEED = Number(process.env.MONEY_SEED ?? 1);
const server = sharedTestServer();

const ACTIONS = [
  ...["accept", "decline", "cancel", "start", "complete", "reschedule", "reschedule/accept"].map(
    (name) => `vendor ${name}`,
  ),
  ...["cancel", "dispute", "review", "reschedule", "reschedule/accept", "reschedule/withdraw"].map(
    (name) => `surfer ${name}`,
  ),
  ...["cancel", "refund", "dismiss"].map((name) => `admin ${name}`),
];
// Minutes from a booking's start: on, or just beside, each deadline.
const MOMENTS = [
  -1441, -1440, -1439, -600, -119, -16, -15, -1, 0, 15, 16, 60, 90, 780, 810, 4380, 5100, 5130,
];
const FAULTS = [
  "refuse",
  "timeout_before",
  "timeout_after",
  "lapse",
  "crash_before",
  "crash_after",
];

const often = (weight, value) => Array(weight).fill(value);
const pick = (list, index) => list[index % list.length];
const choice = fc.noBias(fc.nat(9999));
const history = fc.record({
  pace: fc.record({
    hourlyRateCents: fc.integer({ min: 2, max: 200_000 }),
    noticeMin: fc.constantFrom(0, 0, 180),
    bufferMin: fc.constantFrom(0, 0, 30, 45),
    autoAccept: fc.boolean(),
  }),
  faults: fc.array(fc.noBias(fc.constantFrom(...often(14, undefined), ...FAULTS)), {
    minLength: 20,
    maxLength: 40,
  }),
  steps: fc.array(
    fc.tuple(
      fc.noBias(
        fc.constantFrom(
          ...often(12, "allowed"),
          ...often(3, "book"),
          ...often(5, "jump"),
          "any",
          "any",
          "pay",
          "hold",
          "suspend",
        ),
      ),
      choice,
      choice,
    ),
    { minLength: 15, maxLength: 25 },
  ),
});

async function play(world, beachId, steps, seen) {
  const { ctx, clock, vendor, surfers, admin, call } = world;
  const promised = new Map();
  const held = [];
  const atFault = new Set();
  const all = () =>
    ctx.db
      .select()
      .from(bookings)
      .where(eq(bookings.vendorId, vendor.id))
      .orderBy(bookings.startAt, bookings.createdAt);
  const someStart = (n, days = 0) =>
    instantAt(addDays(dateOf(clock.at), (n % 3) + days), 480 + (n % 13) * 30);

  async function hold(a, b) {
    const [id, surfer] = [randomUUID(), pick(surfers, a)];
    const startAts = Array.from({ length: pick([1, 1, 1, 2, 3], a) }, (_, lesson) =>
      someStart(b, lesson),
    );
    const terms = { id, vendorId: vendor.id, beachId, startAts, durationMin: pick([60, 90], b) };
    if (!(await call("POST /bookings", surfer, id, terms))) held.push({ id, surfer });
  }
  const pay = (one, n) =>
    one &&
    call("POST /bookings/:id/pay", one.surfer, one.id, { cardToken: n % 11 ? "card" : "fail" });

  async function takeAction(booking, chosen, n) {
    const [who, action] = chosen.split(" ");
    const undecided = and(
      eq(paymentOperations.bookingId, booking.id),
      eq(paymentOperations.state, "undecided"),
    );
    const waiting = (await ctx.db.$count(paymentOperations, undecided)) > 0;
    const caller = { vendor, admin, surfer: { id: booking.surferId, role: "surfer" } }[who];
    const body = {
      reason: "Because",
      stars: 4,
      startAt: action === "reschedule" ? someStart(n) : undefined,
    };
    const refusal = await call(
      `POST ${who === "admin" ? "/admin" : ""}/bookings/:id/${action}`,
      caller,
      booking.id,
      body,
    );
    // Whether a new time is open is the slot tests' business; that it never overlaps is checked below.
    if (
      action.startsWith("reschedule") &&
      ["slot_unavailable", "bad_input"].includes(refusal?.code)
    )
      return;
    const allowed = !waiting && allowedActions(booking, clock.at).includes(chosen);
    expect([chosen, refusal?.status]).toEqual([chosen, allowed ? undefined : 409]);
    if (!allowed) return;
    seen.add(chosen);
    const money = moneyAfter(booking, who, action, clock.at, atFault.has(booking.surferId));
    if (money) promised.set(booking.id, money);
  }

  for (const [step, a, b] of [["book", 1, 2], ["book", 2, 7], ...steps]) {
    const current = await all();
    const booking = pick(current, a);
    const active = current.filter(({ status }) =>
      ["requested", "confirmed", "in_progress"].includes(status),
    );
    const tooClose = active.filter(
      ({ startAt }, index) => index && startAt < active[index - 1].endAt + world.bufferMin * MINUTE,
    );
    expect(tooClose).toEqual([]);

    if (step === "book" || step === "hold") await hold(a, b);
    if (step === "book" || step === "pay")
      await pay(step === "book" ? held.at(-1) : pick(held, a), b);
    if (step === "any" && booking) await takeAction(booking, pick(ACTIONS, b), a);
    if (step === "allowed") {
      const open = current.flatMap((one) =>
        allowedActions(one, clock.at).map((chosen) => [one, chosen]),
      );
      // Ending a booking is always on offer, and would crowd out the rest of its life.
      const weighted = open.flatMap((option) =>
        often(
          /(vendor|admin) cancel|decline/.test(option[1])
            ? 1
            : /accept|start|complete|dispute/.test(option[1])
              ? 8
              : 3,
          option,
        ),
      );
      if (weighted.length > 0) await takeAction(...pick(weighted, b), a);
    }
    if (step === "jump") {
      const ahead = MOMENTS.map((minutes) => (booking?.startAt ?? 0) + minutes * MINUTE).filter(
        (moment) => moment > clock.at,
      );
      clock.at = pick(ahead.slice(0, 8), b) ?? clock.at + pick([1, 11, 25, 1440], b) * MINUTE;
      if (b % 4) await world.runDueWork();
    }
    if (step === "suspend" && a % 4 === 0) {
      const refusal = await call("POST /admin/vendors/:id/suspend", admin, vendor.id);
      if (!refusal) for (const { id } of surfers) atFault.add(id);
    }
  }
  return { promised, all };
}

async function audit({ ctx: { db }, vendor }, { promised, all }, seen) {
  const ours = await all();
  const everyHold = await db.select().from(holds).where(eq(holds.vendorId, vendor.id));
  const lessonIds = everyHold.flatMap(({ lessons }) => lessons.map(({ id }) => id));
  const theirs = await db
    .select()
    .from(standInCalls)
    .where(inArray(standInCalls.bookingId, lessonIds));
  const recordOf = (id) =>
    theirs
      .filter((row) => row.ok && row.bookingId === id)
      .map((row) => `${row.op} ${row.amountCents}`)
      .sort();

  expect(await db.$count(paymentOperations, isNotNull(paymentOperations.dueAt))).toBe(0);
  for (const { state, lessons, priceCents, feeCents } of everyHold) {
    const total = priceCents + feeCents;
    expect(state).not.toBe("paying");
    for (const { id } of lessons) {
      const booking = ours.find((one) => one.id === id);
      expect(Boolean(booking)).toBe(state === "paid");
      if (!booking) {
        expect([[], [`authorize ${total}`, `release ${total}`]]).toContainEqual(recordOf(id));
        continue;
      }
      const { status, capturedCents, releasedCents, refundedCents, paidOutCents, timeline, dueAt } =
        booking;
      const wasConfirmed = timeline.some(({ event }) => event === "confirmed");
      const due = wasConfirmed
        ? [`capture ${total}`, ...(promised.get(id) ?? [`payout ${priceCents}`])]
        : [`release ${total}`];
      const books = Object.entries({
        capture: capturedCents,
        release: releasedCents,
        refund: refundedCents,
        payout: paidOutCents,
      });
      expect(recordOf(id)).toEqual([`authorize ${total}`, ...due].sort());
      expect(
        books
          .filter(([, cents]) => cents)
          .map((entry) => entry.join(" "))
          .sort(),
      ).toEqual(due.sort());
      expect(refundedCents + paidOutCents).toBeLessThanOrEqual(capturedCents);
      expect([["completed", "cancelled", "declined", "refunded"].includes(status), dueAt]).toEqual([
        true,
        null,
      ]);
      for (const { event } of timeline) seen.add(event);
    }
  }
}

test(
  `${HISTORIES} histories of actions, clock jumps, faults and crashes lose no cent`,
  { timeout: HISTORIES * 5000 },
  async () => {
    const admin = await server.admin();
    const { id: beachId } = await beachNamed(admin);
    const seen = new Set();
    await fc.assert(
      fc.asyncProperty(history, async ({ pace, faults, steps }) => {
        const faultsLeft = [...faults];
        const world = await createWorld(server.ctx, {
          beachId,
          admin,
          now: TEST_START,
          pace,
          nextFault: () => faultsLeft.pop(),
        });
        const played = await play({ ...world, bufferMin: pace.bufferMin }, beachId, steps, seen);

        faultsLeft.length = 0;
        for (const wait of [2 * HOUR, 30 * DAY]) {
          world.clock.at += wait;
          await world.runDueWork();
        }
        for (const { id } of (await played.all()).filter(({ status }) => status === "disputed")) {
          expect(await world.call("POST /admin/bookings/:id/dismiss", admin, id)).toBeUndefined();
        }
        await audit(world, played, seen);
      }),
      { seed: SEED, numRuns: HISTORIES, endOnFailure: true },
    );
    // The histories must reach the corners, or they prove little.
    const corners = [
      "capture_refused",
      "expired",
      "vendor_left",
      "moved",
      "surfer_cancelled",
      "no_show_reported",
      "disputed",
      "auto_completed",
    ];
    expect([...corners, ...ACTIONS].filter((corner) => !seen.has(corner))).toEqual([]);
  },
);
