import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { daylightOn } from "@/domain/daylight";
import { DAY, dayAt } from "@/domain/time";
import { install } from "@/server/db/install";
import { beaches } from "@/server/db/schema/beaches";
import { bookings } from "@/server/db/schema/bookings";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import { openTestDatabase } from "@/server/testing/database";
import { startTestServer, TEST_START } from "@/server/testing/server";
import { at } from "@/server/testing/time";
import { sampleSurfers, sampleVendors, visibleVendors } from "./cast";
import { seed } from "./seed";

let dataDir;
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), "lineup-seed-"));
});
afterEach(() => rm(dataDir, { recursive: true, force: true }));

async function emptyDatabase() {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  return database;
}

const fill = (database, options) =>
  install(database, "demo", (db) =>
    seed(db, { name: "sample", now: TEST_START, dataDir, ...options }),
  );

const EVERYONE = 1 + sampleSurfers.length + sampleVendors.length;

async function expectDaylight(db, rows) {
  const places = new Map((await db.select().from(beaches)).map((beach) => [beach.id, beach]));
  const inTheDark = rows.filter(({ beachId, startAt, endAt }) => {
    const { sunriseAt, sunsetAt } = daylightOn(places.get(beachId), dayAt(startAt));
    return startAt < sunriseAt || endAt > sunsetAt;
  });
  expect(inTheDark).toEqual([]);
}

describe("seeding", () => {
  it("gives `none` only the beaches and the admin", async () => {
    const database = await emptyDatabase();
    await fill(database, { name: "none" });
    expect(await database.db.select({ email: users.email }).from(users)).toEqual([
      { email: "admin@example.com" },
    ]);
    expect(await database.db.$count(beaches)).toBe(32);
  });

  it("seeds once when two servers start together, and never again", async () => {
    const database = await emptyDatabase();
    await Promise.all([fill(database), fill(database)]);
    await fill(database, { name: "large" });
    expect(await database.db.$count(users)).toBe(EVERYONE);
  });

  it("starts afresh after an interruption, and leaves no stray files", async () => {
    const database = await emptyDatabase();
    const interrupted = install(database, "demo", async (db) => {
      await seed(db, { name: "sample", now: TEST_START, dataDir });
      throw new Error("Interrupted");
    });
    await expect(interrupted).rejects.toThrow("Interrupted");
    expect(await database.db.$count(users)).toBe(0);
    const written = await readdir(dataDir, { recursive: true });

    await fill(database);
    expect(await database.db.$count(users)).toBe(EVERYONE);
    expect((await readdir(dataDir, { recursive: true })).sort()).toEqual(written.sort());
  });

  it.each([
    ["just after midnight", "2027-06-21 00:01"],
    ["just before midnight in midwinter", "2027-12-21 23:59"],
    ["as the clocks go forward", "2027-03-14 03:00"],
    ["on the day that they go back", "2027-11-07 12:00"],
  ])("tells the same stories %s", async (_, time) => {
    const database = await emptyDatabase();
    const now = at(time);
    await fill(database, { now });
    const rows = await database.db.select().from(bookings);
    const unfinished = rows.map(({ status }) => status).filter((status) => status !== "completed");
    expect(unfinished.sort().join(" ")).toBe(
      "cancelled confirmed confirmed confirmed confirmed declined disputed requested requested requested",
    );
    expect(rows.filter(({ dueAt }) => dueAt !== null && dueAt <= now)).toEqual([]);
    expect(rows.flatMap(({ timeline }) => timeline).filter((entry) => entry.at > now)).toEqual([]);
    await expectDaylight(database.db, rows);
  });
});

describe("the large seed", () => {
  it("adds busy, visible vendors whose copied bookings can be refunded", async () => {
    const database = await openTestDatabase();
    await fill(database, { name: "large", size: { vendors: 25, pastBookings: 30 } });
    const server = await startTestServer({ database, dataDir });
    onTestFinished(() => server.close());
    const { db } = database;
    expect(await db.$count(vendors, vendors.visible)).toBe(visibleVendors.length + 25);

    const [first, last] = await Promise.all(
      [1, 25].map((n) => server.signIn(`vendor${n}@example.com`)),
    );
    const rows = await db.select().from(bookings);
    const ofFirst = rows.filter(({ vendorId }) => vendorId === first.id);
    expect(ofFirst.filter(({ status }) => status === "completed")).toHaveLength(30);

    const copied = rows.filter(({ vendorId }) => vendorId === last.id);
    const daysAhead = copied.map(({ startAt }) => dayAt(startAt).number - dayAt(TEST_START).number);
    expect(copied).toHaveLength(120);
    expect([Math.min(...daysAhead), Math.max(...daysAhead), new Set(daysAhead).size]).toEqual([
      1, 60, 60,
    ]);
    await expectDaylight(db, copied);

    const surfer = await server.signIn("surfer25@example.com");
    const { id } = copied.find(({ startAt }) => startAt > TEST_START + 2 * DAY);
    const { totalCents } = await surfer.post(`/bookings/${id}/cancel`, {});
    expect(await server.payments(id)).toEqual(
      ["authorize", "capture", "refund"].map((op) => `${op} ${totalCents}`),
    );
  });
});
