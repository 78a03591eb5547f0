import { once } from "node:events";
import { beforeEach, describe, expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/time";
import { book, bookConfirmed, changeVendor, newVendor } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { at } from "@/server/testing/time";

const server = sharedTestServer();
const NINE = "2027-03-05 09:00";
const [START, END] = [at(NINE), at("2027-03-05 10:30")];
const CHARGED = ["authorize 13200", "capture 13200"];
const RELEASED = ["authorize 13200", "release 13200"];
let surfer, vendor, id;

beforeEach(async () => {
  server.processor.misbehave = undefined;
  server.clock.set(TEST_START);
  [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
});

const take = (who, action, body) => who.post(`/bookings/${id}/${action}`, body);
const attempt = async (who, action, body) =>
  (await who.request("POST", `/bookings/${id}/${action}`, body)).status;
const seenBy = (who) => who.get(`/bookings/${id}`);
const kinds = async (who) => (await who.get("/notifications")).items.map(({ kind }) => kind);
const money = () => server.payments(id);

describe("a request", () => {
  beforeEach(async () => void ({ id } = await book(surfer, vendor, NINE)));

  test("accepted is captured, and the surfer's open app hears of it", async () => {
    await server.broadcastsSent();
    const socket = server.connect(surfer);
    await once(socket, "connect");
    const [[{ topics }], booking] = await Promise.all([
      once(socket, "changed"),
      take(vendor, "accept"),
    ]);
    expect(topics).toContain("bookings");
    expect(booking).toMatchObject({ status: "confirmed", receipt: { capturedCents: 13200 } });
    expect([await money(), await kinds(surfer)]).toEqual([CHARGED, ["booking_confirmed"]]);
  });

  test("declined is released, with its reason", async () => {
    expect(await take(vendor, "decline", { reason: "Away" })).toMatchObject({
      status: "declined",
      reason: "Away",
    });
    expect([await money(), await kinds(surfer)]).toEqual([RELEASED, ["booking_declined"]]);
  });

  test("is answered only by its vendor", async () => {
    const statuses = [surfer, await newVendor(server), await server.newSurfer()].map((who) =>
      attempt(who, "accept"),
    );
    expect(await Promise.all(statuses)).toEqual([403, 404, 404]);
  });

  test("is declined after 24 h, and can't be accepted even if the timer is late", async () => {
    await server.setClock(TEST_START + 24 * HOUR - MINUTE);
    expect((await seenBy(surfer)).status).toBe("requested");
    server.clock.set(TEST_START + 24 * HOUR + MINUTE);
    expect([(await seenBy(vendor)).actions, await attempt(vendor, "accept")]).toEqual([[], 409]);
    await server.runner.runDue();
    expect([(await seenBy(surfer)).status, await money()]).toEqual(["declined", RELEASED]);
  });

  test("is declined at its start, if that comes first", async () => {
    ({ id } = await book(surfer, vendor, "2027-03-01 12:00"));
    await server.setClock("2027-03-01 12:00");
    expect([(await seenBy(surfer)).status, await money()]).toEqual(["declined", RELEASED]);
  });

  test("withdrawn hours before is released in full, frees its slot, and a stale Accept is refused", async () => {
    ({ id } = await book(surfer, vendor, "2027-03-01 16:00"));
    expect(await take(surfer, "cancel", { expectedRefundCents: 13200 })).toMatchObject({
      cancelledBy: "surfer",
    });
    expect([await attempt(vendor, "accept"), await money()]).toEqual([409, RELEASED]);
    expect((await book(await server.newSurfer(), vendor, "2027-03-01 16:00")).status).toBe(
      "requested",
    );
  });

  test("whose authorisation has lapsed is declined on Accept, and both are told", async () => {
    server.processor.misbehave = (op) => (op === "authorize" ? "lapse" : undefined);
    ({ id } = await book(surfer, vendor, "2027-03-06 09:00"));
    expect([(await take(vendor, "accept")).status, await money()]).toEqual(["declined", RELEASED]);
    expect([(await kinds(surfer))[0], (await kinds(vendor))[0]]).toEqual([
      "booking_declined",
      "booking_declined",
    ]);
  });

  test("whose capture is undecided refuses other actions and outwaits its timer", async () => {
    server.processor.misbehave = () => "timeout_before";
    expect(await take(vendor, "accept")).toMatchObject({
      status: "requested",
      processing: true,
      actions: [],
    });
    expect(await attempt(surfer, "cancel")).toBe(409);
    await server.setClock(TEST_START + 30 * HOUR);
    expect((await seenBy(surfer)).status).toBe("requested");
    server.processor.misbehave = undefined;
    await server.setClock(TEST_START + 32 * HOUR);
    expect([(await seenBy(surfer)).status, await money()]).toEqual(["confirmed", CHARGED]);
  });
});

describe("a confirmed booking", () => {
  beforeEach(async () => void ({ id } = await bookConfirmed(surfer, vendor, NINE)));

  test("cancelled 24 h before is refunded with its fee, and pays nothing out", async () => {
    server.clock.set(START - 24 * HOUR - 5000);
    await take(surfer, "cancel");
    await server.setClock(END + 100 * HOUR);
    expect(await money()).toEqual([...CHARGED, "refund 13200"]);
  });

  test.each([
    [8000, 13200, 6600, 6000],
    [7999, 13199, 6600, 5999],
  ])(
    "at %i an hour, cancelled 10 h before, splits %i into %i back and %i paid",
    async (rate, total, back, paid) => {
      await changeVendor(server, vendor, { hourlyRateCents: rate });
      ({ id } = await bookConfirmed(surfer, vendor, "2027-03-05 12:00"));
      await server.setClock("2027-03-05 02:00");
      expect((await seenBy(surfer)).refundOnCancelCents).toBe(back);
      expect(await attempt(surfer, "cancel", { expectedRefundCents: total })).toBe(409);
      expect((await take(surfer, "cancel", { expectedRefundCents: back })).status).toBe(
        "cancelled",
      );
      await server.setClock("2027-03-08 13:29");
      expect((await money()).slice(2)).toEqual([`refund ${back}`]);
      await server.setClock("2027-03-08 13:30");
      expect((await money()).slice(2)).toEqual([`refund ${back}`, `payout ${paid}`]);
    },
  );

  test.each([
    ["is suspended", () => changeVendor(server, vendor, { approval: "suspended" }), 13200],
    ["has blocked the surfer", () => vendor.put(`/blocks/${surfer.id}`), 13200],
    ["is blocked by the surfer", () => surfer.put(`/blocks/${vendor.id}`), 6600],
  ])("cancelled late when the vendor %s", async (_, arrange, refund) => {
    await arrange();
    server.clock.set(START - HOUR);
    await take(surfer, "cancel");
    expect(await money()).toEqual([...CHARGED, `refund ${refund}`]);
  });

  test("can be cancelled after its start by the vendor alone, for the total", async () => {
    server.clock.set(START);
    await take(vendor, "start");
    expect(await attempt(surfer, "cancel")).toBe(409);
    expect((await take(vendor, "cancel")).cancelledBy).toBe("vendor");
    expect(await money()).toEqual([...CHARGED, "refund 13200"]);
  });

  test("owes a refused refund until it goes through", async () => {
    server.processor.misbehave = () => "refuse";
    expect((await take(surfer, "cancel")).receipt).toMatchObject({
      refundedCents: 0,
      refundOwedCents: 13200,
    });
    await server.setClock(TEST_START + HOUR);
    server.processor.misbehave = undefined;
    await server.setClock(TEST_START + 3 * HOUR);
    expect((await seenBy(surfer)).receipt).toMatchObject({
      refundedCents: 13200,
      refundOwedCents: 0,
    });
    expect(await money()).toEqual([...CHARGED, "refund 13200"]);
  });

  test("reminds each side once, 2 h before, with the meeting point", async () => {
    await changeVendor(server, vendor, { meetingPoints: { [vendor.beachId]: "Tower 31" } });
    const reminders = async (who) =>
      (await who.get("/notifications")).items.filter(({ kind }) => kind === "session_reminder");
    await server.setClock(START - 121 * MINUTE);
    expect(await reminders(surfer)).toEqual([]);
    for (const minutes of [120, 60]) await server.setClock(START - minutes * MINUTE);
    const body = "Fri, Mar 5 at 9:00 AM, La Jolla Shores. Meeting point: Tower 31";
    expect([await reminders(surfer), await reminders(vendor)]).toMatchObject([
      [{ body }],
      [{ body }],
    ]);
  });

  test("reminds at once when it is confirmed inside those 2 h", async () => {
    await bookConfirmed(surfer, vendor, "2027-03-01 09:00");
    expect((await kinds(surfer)).slice(0, 2)).toEqual(["session_reminder", "booking_confirmed"]);
  });

  test.each([
    [-16, ["cancel", "reschedule"], ["cancel", "reschedule"]],
    [-14, ["cancel", "reschedule", "start"], ["cancel", "reschedule"]],
    [14, ["cancel", "start"], []],
    [16, ["cancel"], ["dispute"]],
    [91, ["cancel", "complete"], ["dispute"]],
  ])(
    "%i min from its start lets the vendor %j and the surfer %j",
    async (minutes, forVendor, forSurfer) => {
      server.clock.set(START + minutes * MINUTE);
      expect([(await seenBy(vendor)).actions, (await seenBy(surfer)).actions]).toEqual([
        forVendor,
        forSurfer,
      ]);
    },
  );

  test("never started completes at end + 12 h, however late the timer, and says so", async () => {
    await server.setClock(END + 50 * HOUR);
    const payoutAt = new Date(END + 84 * HOUR).toISOString();
    expect(await seenBy(surfer)).toMatchObject({
      status: "completed",
      neverStarted: true,
      receipt: { payoutAt },
    });
    for (const who of [surfer, await server.admin()]) {
      const { items } = await who.get("/notifications?limit=100");
      expect(items.find(({ refId }) => refId === id).title).toMatch(/never started/);
    }
  });

  test("reported as a no-show and dismissed is paid 72 h after its end", async () => {
    server.clock.set(START + 20 * MINUTE);
    expect((await take(surfer, "dispute", { reason: "Nobody came" })).status).toBe("disputed");
    await (await server.admin()).post(`/admin/bookings/${id}/dismiss`);
    expect(await attempt(surfer, "dispute", { reason: "Again" })).toBe(409);
    await server.setClock(END + 72 * HOUR);
    expect(await money()).toEqual([...CHARGED, "payout 12000"]);
  });
});

describe("a completed session", () => {
  const DONE = END;
  beforeEach(async () => {
    await changeVendor(server, vendor, { type: "photographer" });
    ({ id } = await bookConfirmed(surfer, vendor, NINE));
    server.clock.set(START - 10 * MINUTE);
    await take(vendor, "start");
    expect(await attempt(vendor, "complete")).toBe(409);
    server.clock.set(DONE);
    await take(vendor, "complete");
  });
  const totals = async () => (await vendor.get("/vendors/me/earnings")).totals;

  test("pays the price after 72 h, when disputes close, and shows in earnings", async () => {
    await server.setClock(DONE + 72 * HOUR - MINUTE);
    expect(await totals()).toEqual({ upcomingCents: 0, owedCents: 12000, paidCents: 0 });
    server.clock.set(DONE + 72 * HOUR + MINUTE);
    expect(await attempt(surfer, "dispute", { reason: "Late" })).toBe(409);
    await server.runner.runDue();
    expect(await money()).toEqual([...CHARGED, "payout 12000"]);
    expect(await totals()).toEqual({ upcomingCents: 0, owedCents: 0, paidCents: 12000 });
    expect((await vendor.get("/vendors/me/earnings?segment=paid")).items).toMatchObject([{ id }]);
  });

  test("is rated once, and the rating survives a refund, which voids the payout", async () => {
    expect(await attempt(surfer, "review", { stars: 6 })).toBe(400);
    const twice = await Promise.all([1, 2].map(() => attempt(surfer, "review", { stars: 4 })));
    expect(twice.sort()).toEqual([200, 409]);
    expect(await attempt(surfer, "dispute", {})).toBe(400);
    await take(surfer, "dispute", { reason: "No photos" });
    await server.setClock(DONE + 200 * HOUR);
    await (await server.admin()).post(`/admin/bookings/${id}/refund`);
    await server.setClock(DONE + 400 * HOUR);
    expect(await money()).toEqual([...CHARGED, "refund 13200"]);
    expect(await surfer.get(`/vendors/${vendor.id}`)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      sessionsCompleted: 0,
    });
  });
});
