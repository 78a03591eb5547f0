import { beforeEach, expect, test } from "vitest";
import { changeVendor, holdFor, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { at } from "@/server/testing/time";

const server = sharedTestServer({ now: at("2027-10-20 08:00") });
const hour = { durationMin: 60 };
let surfer, vendor;

beforeEach(async () => {
  server.processor.misbehave = undefined;
  [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
});

const weekly = (time, dates) => dates.map((date) => `2027-${date} ${time}`);
const tryHold = (...terms) => surfer.request("POST", "/bookings", holdFor(vendor, ...terms));
const pay = (id) => surfer.request("POST", `/bookings/${id}/pay`, { cardToken: "demo-card" });

test("a series is one booking and one authorisation a lesson, in time order, and accepted together", async () => {
  const { body } = await tryHold(weekly("09:00", ["11-07", "10-31", "11-14"]), hour);
  expect(body.totalCents).toBe(3 * 8800);
  const lessons = (await pay(body.id)).body.bookings;
  expect(lessons.map(({ startAt }) => startAt.slice(5, 16))).toEqual([
    "10-31T16:00",
    "11-07T17:00",
    "11-14T17:00",
  ]);
  expect(lessons[0].id).toBe(body.id);
  expect(lessons[1]).toMatchObject({
    seriesId: lessons[0].seriesId,
    lessonNumber: 2,
    lessonCount: 3,
  });

  await surfer.post(`/bookings/${lessons[1].id}/cancel`);
  const accepted = await vendor.post(`/bookings/${lessons[2].id}/accept-series`);
  expect(accepted.bookings.map(({ status }) => status)).toEqual([
    "confirmed",
    "cancelled",
    "confirmed",
  ]);
  expect(await server.payments(lessons[2].id)).toEqual(["authorize 8800", "capture 8800"]);
});

test("a series is refused whole when its third lesson ends after sunset", async () => {
  const { status, body } = await tryHold(weekly("16:00", ["10-24", "10-31", "11-07"]), hour);
  expect([status, Object.keys(body.error.fields)]).toEqual([409, ["startAts.2"]]);
  expect((await surfer.get("/bookings")).items).toEqual([]);
});

test("a series is undone whole when one authorisation is refused", async () => {
  const { body } = await tryHold(weekly("09:00", ["10-24", "10-31"]), hour);
  server.processor.misbehave = (op, call) =>
    op === "authorize" && call.bookingId !== body.id ? "refuse" : undefined;
  expect((await pay(body.id)).status).toBe(402);
  expect((await surfer.get("/bookings")).items).toEqual([]);
  expect(await server.payments(body.id)).toEqual(["authorize 8800", "release 8800"]);
});

test("a series is for instructors only, and its lessons can't overlap", async () => {
  expect(
    (await tryHold(["2027-10-24 09:00", "2027-10-24 10:00"])).body.error.fields,
  ).toHaveProperty(["startAts.1"]);
  await changeVendor(server, vendor, { type: "coach" });
  expect((await tryHold(weekly("09:00", ["10-24", "10-31"]))).status).toBe(400);
});
