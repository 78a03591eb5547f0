import { beforeEach, expect, test } from "vitest";
import { book, bookConfirmed, everyDay, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { isoAt } from "@/server/testing/time";

const server = sharedTestServer();
beforeEach(() => server.setClock("2027-03-01 08:00"));

const setHours = (vendor, rules) => vendor.request("PUT", "/vendors/me/availability", { rules });
const blackOut = (vendor, date) => vendor.request("PUT", `/vendors/me/blackouts/${date}`);
const window = (weekday, startMin, endMin) => ({ weekday, startMin, endMin });

test("touching and overlapping windows merge, and no hours at all hide the vendor", async () => {
  const vendor = await newVendor(server);
  const { body } = await setHours(vendor, [
    window(2, 780, 900),
    window(1, 600, 720),
    window(1, 480, 600),
    window(1, 540, 660),
    window(1, 780, 840),
  ]);
  expect(body.rules).toEqual([window(1, 480, 720), window(1, 780, 840), window(2, 780, 900)]);
  expect((await setHours(vendor, [])).body).toMatchObject({
    visible: false,
    missing: ["availability"],
  });
});

test.each([
  ["weekday", window(7, 480, 600)],
  ["endMin", window(1, 600, 600)],
  ["endMin", window(1, 600, 1441)],
  ["startMin", window(1, -30, 600)],
  ["startMin", window(1, 480.5, 600)],
])("a window with a bad %s is refused, and the old hours stay", async (field, bad) => {
  const vendor = await newVendor(server);
  const { status, body } = await setHours(vendor, [window(1, 480, 600), bad]);
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([`rules.1.${field}`]);
  expect((await vendor.get("/vendors/me")).rules).toEqual(everyDay());
});

test("a blackout closes its date until it is removed, and either can be repeated", async () => {
  const [vendor, surfer] = [await newVendor(server), await server.newSurfer()];
  const query = `beachId=${vendor.beachId}&durationMin=60&from=2027-03-04&to=2027-03-05`;
  const openDates = async () =>
    (await surfer.get(`/vendors/${vendor.id}/slots?${query}`)).days
      .filter((day) => day.starts.length > 0)
      .map((day) => day.date);

  await Promise.all(["2027-03-09", "2027-03-04", "2027-03-04"].map((day) => blackOut(vendor, day)));
  expect((await vendor.get("/vendors/me")).blackouts).toEqual(["2027-03-04", "2027-03-09"]);
  expect(await openDates()).toEqual(["2027-03-05"]);

  await vendor.delete("/vendors/me/blackouts/2027-03-04");
  expect((await vendor.delete("/vendors/me/blackouts/2027-03-04")).blackouts).toEqual([
    "2027-03-09",
  ]);
  expect(await openDates()).toEqual(["2027-03-04", "2027-03-05"]);
});

test("blackouts run from today in San Diego to two years ahead", async () => {
  const vendor = await newVendor(server);
  await server.setClock("2027-03-01 23:30");
  for (const date of ["2027-02-28", "2029-03-01", "2027-02-30", "soon"]) {
    expect((await blackOut(vendor, date)).status).toBe(400);
  }
  expect((await blackOut(vendor, "2027-03-01")).body.blackouts).toEqual(["2027-03-01"]);
  await server.setClock("2027-03-02 00:30");
  expect((await vendor.get("/vendors/me")).blackouts).toEqual([]);
});

test("schedule changes list the bookings that they clash with, and cancel none", async () => {
  const [vendor, surfer] = [await newVendor(server), await server.newSurfer()];
  // The first day of daylight saving time.
  const morning = await bookConfirmed(surfer, vendor, "2027-03-14 10:30");
  const afternoon = await book(surfer, vendor, "2027-03-15 16:00");

  expect((await setHours(vendor, everyDay(630, 720))).body.conflicts).toEqual([
    {
      bookingId: afternoon.id,
      surferName: "Sam Surfer",
      startAt: isoAt("2027-03-15 16:00"),
      endAt: isoAt("2027-03-15 17:30"),
      cause: "hours",
    },
  ]);
  expect((await blackOut(vendor, "2027-03-14")).body).toMatchObject({
    bookedDates: ["2027-03-14", "2027-03-15"],
    conflicts: [{ bookingId: morning.id, cause: "blackout" }, { bookingId: afternoon.id }],
  });
  const { items } = await surfer.get("/bookings?segment=active");
  expect(items.map((booking) => booking.status)).toEqual(["confirmed", "requested"]);

  await vendor.post(`/bookings/${afternoon.id}/decline`);
  expect((await vendor.delete("/vendors/me/blackouts/2027-03-14")).conflicts).toEqual([]);
});
