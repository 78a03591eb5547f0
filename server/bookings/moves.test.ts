import { beforeEach, expect, test, vi } from "vitest";
import { HOUR } from "@/domain/time";
import { Refusal } from "@/server/http/refusals";
import { book, bookConfirmed, changeVendor, holdFor, newVendor } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";
import { at, isoAt } from "@/server/testing/time";

const server = sharedTestServer();
const NINE = "2027-03-05 09:00";
const NEXT_DAY = "2027-03-06 09:00";
let surfer, vendor, path;

beforeEach(async () => {
  server.clock.set(TEST_START);
  [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
  const { id } = await bookConfirmed(surfer, vendor, NINE, {
    note: "Hi\rEND:VEVENT\nBEGIN:VEVENT; a,b",
  });
  path = `/bookings/${id}`;
});

const propose = (who, start) =>
  who.request("POST", `${path}/reschedule`, { startAt: isoAt(start) });
const accept = (who, body) => who.request("POST", `${path}/reschedule/accept`, body);

test("a move may overlap its own old time, moves no money, and frees that time", async () => {
  await changeVendor(server, vendor, { bufferMin: 30 });
  const { days } = await surfer.get(`${path}/slots?from=2027-03-05&to=2027-03-05`);
  expect(days[0].starts).toContain(isoAt("2027-03-05 10:00"));
  expect((await propose(surfer, "2027-03-05 10:00")).body.proposal).toEqual({
    startAt: isoAt("2027-03-05 10:00"),
    by: "surfer",
  });
  expect((await accept(surfer)).status).toBe(409);
  const { body } = await accept(vendor);
  expect(body).toMatchObject({
    startAt: isoAt("2027-03-05 10:00"),
    proposal: null,
    totalCents: 13200,
  });
  expect(await server.payments(body.id)).toEqual(["authorize 13200", "capture 13200"]);
  expect((await book(surfer, vendor, "2027-03-05 08:00")).status).toBe("requested");
});

test("reminders and timers follow the new time", async () => {
  await server.setClock(at(NINE) - HOUR);
  await propose(vendor, NEXT_DAY);
  await accept(surfer);
  await server.setClock(at(NEXT_DAY) - HOUR);
  const { items } = await surfer.get("/notifications");
  expect(
    items.filter(({ kind }) => kind === "session_reminder").map(({ body }) => body.slice(0, 10)),
  ).toEqual(["Sat, Mar 6", "Fri, Mar 5"]);
  expect((await surfer.get(path)).status).toBe("confirmed");
});

test("only a vendor's open proposal makes a late cancellation free", async () => {
  server.clock.set(at(NINE) - HOUR);
  const refund = async () => (await surfer.get(path)).refundOnCancelCents;
  await propose(surfer, NEXT_DAY);
  expect(await refund()).toBe(6600);
  await propose(vendor, NEXT_DAY);
  expect(await refund()).toBe(13200);
  await surfer.post(`${path}/reschedule/decline`);
  expect(await refund()).toBe(6600);
  await propose(vendor, NEXT_DAY);
  expect((await surfer.post(`${path}/cancel`)).receipt).toMatchObject({
    refundedCents: 13200,
    payoutCents: 0,
  });
});

test("a closed start, a replaced proposal and a session that has begun are refused", async () => {
  expect((await propose(surfer, "2027-03-06 22:00")).body.error.message).toBe(
    "Slot no longer available",
  );
  await propose(vendor, NEXT_DAY);
  await propose(vendor, "2027-03-07 09:00");
  expect((await accept(surfer, { startAt: isoAt(NEXT_DAY) })).body.error.code).toBe(
    "proposal_changed",
  );
  server.clock.set(at(NINE));
  expect([(await accept(surfer)).status, (await surfer.get(path)).proposal]).toEqual([409, null]);
});

test.each(["move", "hold"])(
  "a move that races a new booking has one winner, %s sent first",
  async (first) => {
    await propose(vendor, NEXT_DAY);
    const rival = await server.newSurfer();
    const calls = [
      () => accept(surfer),
      () => rival.request("POST", "/bookings", holdFor(vendor, NEXT_DAY)),
    ];
    const replies = await Promise.all(
      (first === "move" ? calls : calls.reverse()).map((call) => call()),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  },
);

test("the calendar event is in UTC, keeps its UID across a move, and keeps a note as text", async () => {
  const lines = async () =>
    (await surfer.get(`${path}/calendar.ics`)).replace(/\r\n /g, "").split(/\r\n|\r|\n/);
  const before = await lines();
  expect(before).toEqual(
    expect.arrayContaining(["DTSTART:20270305T170000Z", "DTEND:20270305T183000Z"]),
  );
  expect(before.filter((line) => line.startsWith("END:VEVENT"))).toHaveLength(1);
  await propose(vendor, NEXT_DAY);
  await accept(surfer);
  const after = await lines();
  expect(after).toContain("DTSTART:20270306T170000Z");
  expect(after).toContain(before.find((line) => line.startsWith("UID:")));
});

test("proposals count towards the limit on booking attempts", async () => {
  const limit = vi
    .spyOn(server.ctx, "limit")
    .mockRejectedValueOnce(new Refusal(429, "too_fast", ""));
  expect((await propose(vendor, NEXT_DAY)).status).toBe(429);
  expect(limit).toHaveBeenCalledWith("holds", vendor.id);
  expect((await surfer.get(path)).proposal).toBeNull();
  limit.mockRestore();
});
