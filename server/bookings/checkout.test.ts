import { setTimeout as sleep } from "node:timers/promises";
import { beforeEach, describe, expect, test } from "vitest";
import { MINUTE } from "@/domain/time";
import { blocks } from "@/server/db/schema/users";
import { bookings } from "@/server/db/schema/bookings";
import { beachNamed, book, changeVendor, holdFor, newVendor } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { isoAt } from "@/server/testing/time";

const server = sharedTestServer();
let surfer, vendor;

beforeEach(async () => {
  server.processor.misbehave = undefined;
  server.clock.set(TEST_START);
  [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
});

const NINE = "2027-03-05 09:00";
const pay = (who, id, cardToken = "demo-card") =>
  who.request("POST", `/bookings/${id}/pay`, { cardToken });
const tryHold = (who, ...terms) => who.request("POST", "/bookings", holdFor(vendor, ...terms));
const active = async (who) => (await who.get("/bookings?segment=active")).items;

async function startsOn(who, date) {
  const query = `beachId=${vendor.beachId}&durationMin=90&from=${date}&to=${date}`;
  return (await who.get(`/vendors/${vendor.id}/slots?${query}`)).days[0].starts;
}

describe("a hold", () => {
  test("quotes $120 + $12 for 90 minutes at $80, and is in no list", async () => {
    const { body } = await tryHold(surfer, NINE);
    expect(body).toMatchObject({ priceCents: 12000, feeCents: 1200, totalCents: 13200 });
    expect([await active(surfer), await active(vendor)]).toEqual([[], []]);
    expect((await vendor.get("/notifications")).items).toEqual([]);
    expect((await surfer.request("GET", `/bookings/${body.id}`)).status).toBe(404);
  });

  test("blocks others but not its holder, until it lapses, even with no timer run", async () => {
    const other = await server.newSurfer();
    const { body } = await tryHold(surfer, NINE);
    expect(await startsOn(surfer, "2027-03-05")).toContain(isoAt(NINE));
    expect(await startsOn(other, "2027-03-05")).not.toContain(isoAt(NINE));
    expect((await tryHold(other, NINE)).body.error.message).toBe("Slot no longer available");
    server.clock.set(TEST_START + 11 * MINUTE);
    expect((await tryHold(other, NINE)).status).toBe(200);
    expect((await pay(surfer, body.id)).body.error.code).toBe("hold_expired");
    expect(await server.payments(body.id)).toEqual([]);
  });

  test("is replaced by its surfer's next, but not by one that fails", async () => {
    const first = await tryHold(surfer, NINE);
    const second = await tryHold(surfer, "2027-03-05 09:30");
    expect((await tryHold(surfer, "2027-03-05 23:00")).status).toBe(409);
    expect((await pay(surfer, first.body.id)).status).toBe(409);
    expect((await pay(surfer, second.body.id)).status).toBe(200);
  });

  test("can be given up", async () => {
    const { body } = await tryHold(surfer, NINE);
    expect(await surfer.delete(`/bookings/${body.id}/hold`)).toEqual({ released: true });
    expect((await tryHold(await server.newSurfer(), NINE)).status).toBe(200);
  });

  test("keeps its price when the rate changes", async () => {
    const { body } = await tryHold(surfer, NINE);
    await changeVendor(server, vendor, { hourlyRateCents: 20000 });
    expect((await pay(surfer, body.id)).body.bookings[0].totalCents).toBe(13200);
  });

  test("has an id that can't be reused for something else, or paid by someone else", async () => {
    const other = await server.newSurfer();
    const { body } = await tryHold(surfer, NINE);
    expect((await tryHold(surfer, "2027-03-06 09:00", { id: body.id })).status).toBe(409);
    expect((await tryHold(other, NINE, { id: body.id })).status).toBe(409);
    expect((await pay(other, body.id)).status).toBe(404);
  });

  test.each([
    "2027-03-05 09:15",
    "2027-03-05 05:00",
    "2027-03-05 17:00",
    "2027-03-01 07:00",
    "2027-05-01 09:00",
  ])("is refused at %s, which is not an open start", async (start) => {
    expect((await tryHold(surfer, start)).body.error).toMatchObject({
      message: "Slot no longer available",
      fields: { "startAts.0": "Slot no longer available" },
    });
  });

  test("is refused at another beach, with a hidden vendor, and across a block", async () => {
    const { id: beachId } = await beachNamed(surfer, "Windansea");
    expect((await tryHold(surfer, NINE, { beachId })).status).toBe(400);
    await server.ctx.db
      .insert(blocks)
      .values({ blockerId: vendor.id, blockedId: surfer.id, createdAt: 0 });
    expect((await tryHold(surfer, NINE)).status).toBe(403);
    await changeVendor(server, vendor, { portfolioCount: 2 });
    expect((await tryHold(await server.newSurfer(), NINE)).status).toBe(404);
  });
});

describe("paying", () => {
  test("authorises the total, and the vendor gets a request", async () => {
    const booking = await book(surfer, vendor, NINE, { note: " First time! " });
    expect(booking).toMatchObject({
      status: "requested",
      note: "First time!",
      actions: ["cancel"],
    });
    expect(await server.payments(booking.id)).toEqual(["authorize 13200"]);
    expect(await active(vendor)).toMatchObject([
      { id: booking.id, actions: ["accept", "decline"] },
    ]);
    expect((await vendor.get("/notifications")).items).toMatchObject([
      { kind: "booking_requested", refId: booking.id, title: "Sam Surfer requested a session" },
    ]);
  });

  test("a refusal leaves nothing, and is the answer to every repeat", async () => {
    const { body } = await tryHold(surfer, NINE);
    for (const token of ["fail", "demo-card"]) {
      const reply = await pay(surfer, body.id, token);
      expect([reply.status, reply.body.error.message]).toEqual([402, "Your card was declined."]);
    }
    expect([await active(surfer), await server.payments(body.id)]).toEqual([[], []]);
    expect((await tryHold(await server.newSurfer(), NINE)).status).toBe(200);
  });

  test("lost replies and double taps give one booking, one authorisation and one capture", async () => {
    server.processor.misbehave = () => sleep(50);
    const request = holdFor(vendor, NINE);
    const [first, again] = await Promise.all([
      surfer.post("/bookings", request),
      surfer.post("/bookings", request),
    ]);
    expect(again).toEqual(first);
    const replies = [
      ...(await Promise.all([pay(surfer, first.id), pay(surfer, first.id)])),
      await pay(surfer, first.id),
    ];
    expect(replies.map(({ body }) => body.bookings.map(({ id }) => id))).toEqual(
      Array(3).fill([first.id]),
    );
    expect(await surfer.post("/bookings", request)).toEqual(first);

    const accept = () => vendor.request("POST", `/bookings/${first.id}/accept`);
    expect((await Promise.all([accept(), accept()])).map(({ status }) => status).sort()).toEqual([
      200, 409,
    ]);
    expect(await server.payments(first.id)).toEqual(["authorize 13200", "capture 13200"]);
  });

  test("of two overlapping bookings at two beaches, sent together, one wins and one is uncharged", async () => {
    const windansea = await beachNamed(surfer, "Windansea");
    await changeVendor(server, vendor, { beachIds: [vendor.beachId, windansea.id] });
    server.processor.misbehave = () => sleep(100);
    const attempts = [
      [surfer, holdFor(vendor, NINE, { durationMin: 120 })],
      [
        await server.newSurfer(),
        holdFor(vendor, "2027-03-05 10:00", { durationMin: 120, beachId: windansea.id }),
      ],
    ];
    const results = await Promise.all(
      attempts.map(async ([who, request]) => {
        const held = await who.request("POST", "/bookings", request);
        const { body } = held.status === 200 ? await pay(who, request.id) : held;
        return [body.error?.message ?? body.bookings[0].status, await server.payments(request.id)];
      }),
    );
    expect(results.sort()).toEqual([
      ["Slot no longer available", []],
      ["requested", ["authorize 17600"]],
    ]);
  });

  test.each(["timeout_before", "timeout_after"])(
    "a %s keeps the slot, and a retry books it once",
    async (fault) => {
      const { body } = await tryHold(surfer, NINE);
      server.processor.misbehave = () => fault;
      expect((await pay(surfer, body.id)).body.error.code).toBe("payment_pending");
      server.clock.set(TEST_START + 11 * MINUTE);
      expect((await tryHold(await server.newSurfer(), NINE)).status).toBe(409);
      server.processor.misbehave = undefined;
      await server.runner.runDue();
      expect(await active(surfer)).toMatchObject([{ id: body.id, status: "requested" }]);
      expect(await server.payments(body.id)).toEqual(["authorize 13200"]);
    },
  );

  test("an authorisation that turns up long after the hold is released", async () => {
    const { body } = await tryHold(surfer, NINE);
    server.processor.misbehave = (op) => (op === "authorize" ? "timeout_after" : undefined);
    await pay(surfer, body.id);
    await server.setClock(TEST_START + 30 * MINUTE);
    expect(await active(surfer)).toEqual([]);
    expect(await server.payments(body.id)).toEqual(["authorize 13200", "release 13200"]);
  });

  test("a vendor who is hidden during the authorisation is not booked", async () => {
    const { body } = await tryHold(surfer, NINE);
    server.processor.misbehave = async () =>
      void (await changeVendor(server, vendor, { approval: "suspended" }));
    expect((await pay(surfer, body.id)).body.error.code).toBe("vendor_unavailable");
    expect(await server.payments(body.id)).toEqual(["authorize 13200", "release 13200"]);
  });

  test("auto-accept confirms and captures at once", async () => {
    await changeVendor(server, vendor, { autoAccept: true });
    const booking = await book(surfer, vendor, NINE);
    expect(booking.status).toBe("confirmed");
    expect(await server.payments(booking.id)).toEqual(["authorize 13200", "capture 13200"]);
    expect((await vendor.get("/notifications")).items).toMatchObject([
      { title: "Sam Surfer booked you" },
    ]);
  });

  test("the database itself refuses an overlap, and allows back to back", async () => {
    await book(surfer, vendor, NINE);
    const row = (await server.ctx.db.select().from(bookings)).find(
      ({ vendorId }) => vendorId === vendor.id,
    );
    const copy = (minutes) =>
      server.ctx.db.insert(bookings).values({
        ...row,
        id: crypto.randomUUID(),
        dueAt: null,
        startAt: row.startAt + minutes * MINUTE,
        endAt: row.endAt + minutes * MINUTE,
      });
    await expect(copy(60)).rejects.toMatchObject({ cause: { code: "23P01" } });
    await copy(90);
    expect(await active(vendor)).toHaveLength(2);
  });
});
