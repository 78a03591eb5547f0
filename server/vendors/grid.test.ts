import { beforeAll, expect, test } from "vitest";
import { beachNamed, book, everyDay, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { isoAt } from "@/server/testing/time";

const server = sharedTestServer();
let surfer, windansea, ana, hidden;

beforeAll(async () => {
  surfer = await server.newSurfer();
  windansea = await beachNamed(surfer, "Windansea");
  const rated = (stars) => ({ starTotal: stars * 10, ratingCount: 10 });
  ana = await newVendor(server, {
    displayName: "Ana Peña",
    ...rated(5),
    rules: everyDay(540, 630),
  });
  await newVendor(server, { displayName: "100% Bo", type: "coach", blackouts: ["2027-03-05"] });
  await newVendor(server, {
    displayName: "Cy",
    type: "photographer",
    ...rated(4),
    beachIds: [windansea.id],
  });
  await newVendor(server, {
    displayName: "Di",
    ...rated(3),
    rules: [{ weekday: 6, startMin: 0, endMin: 1440 }],
  });
  hidden = await newVendor(server, { displayName: "Two pictures", portfolioCount: 2 });
  for (const approval of ["pending", "rejected", "suspended"])
    await newVendor(server, { approval });
});

/** One card a page, so that every filter is also tried across cursors. */
async function names(query = "") {
  const found = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await surfer.get(`/vendors?limit=1&cursor=${cursor}&${query}`);
    found.push(...page.items.map(({ displayName }) => displayName));
    cursor = page.nextCursor;
  }
  return found;
}

test("the grid holds visible vendors only, best rated first", async () => {
  expect(await names()).toEqual(["Ana Peña", "100% Bo", "Cy", "Di"]);
  expect((await beachNamed(surfer)).vendorCount).toBe(3);
});

test("type and beach narrow it", async () => {
  expect(await names("type=coach,%20Photographer")).toEqual(["100% Bo", "Cy"]);
  expect(await names(`beachId=${windansea.id}`)).toEqual(["Cy"]);
  expect((await surfer.request("GET", "/vendors?type=wizard")).status).toBe(400);
});

test.each([
  [" PENA ", ["Ana Peña"]],
  ["peÑa", ["Ana Peña"]],
  ["%", ["100% Bo"]],
  ["_", []],
  ["\\", []],
])("a search for %j finds %j", async (text, found) => {
  expect(await names(`q=${encodeURIComponent(text)}`)).toEqual(found);
});

test("a date means an open hour that day", async () => {
  expect(await names("date=2027-03-05")).toEqual(["Ana Peña", "Cy"]);
  await book(await server.newSurfer(), ana, "2027-03-05 09:00", { durationMin: 60 });
  expect(await names("date=2027-03-05")).toEqual(["Cy"]);
  expect(await names(`date=2027-03-06&beachId=${ana.beachId}`)).toEqual([
    "Ana Peña",
    "100% Bo",
    "Di",
  ]);
  expect([await names("date=2027-02-28"), await names("date=2027-05-01")]).toEqual([[], []]);
});

const slots = (vendor, from, to = from) =>
  surfer.request(
    "GET",
    `/vendors/${vendor.id}/slots?beachId=${vendor.beachId}&durationMin=60&from=${from}&to=${to}`,
  );

test("slots have a row for every date, 62 at most, and none for a hidden vendor", async () => {
  const { days } = (await slots(ana, "2027-02-28", "2027-04-30")).body;
  expect([days.length, days[0].starts, days[61].starts.length]).toEqual([62, [], 2]);
  expect((await slots(ana, "2027-02-28", "2027-05-01")).status).toBe(400);
  expect((await slots(ana, "2027-03-05", "2027-03-04")).status).toBe(400);
  expect((await slots(hidden, "2027-03-05")).status).toBe(404);
});

test("notice hides starts that are too soon, and a buffer those too near a booking", async () => {
  const paced = await newVendor(server, {
    rules: everyDay(480, 960),
    noticeMin: 90,
    bufferMin: 45,
  });
  await book(surfer, paced, "2027-03-01 12:00", { durationMin: 60 });
  const { starts } = (await slots(paced, "2027-03-01")).body.days[0];
  expect(starts).toEqual(
    ["10:00", "14:00", "14:30", "15:00"].map((time) => isoAt(`2027-03-01 ${time}`)),
  );
});
