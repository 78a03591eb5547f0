import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { completedSession, disputedSession, say } from "@/server/admin/testing/scenes";
import { users } from "@/server/db/schema/users";
import { dumpTables } from "@/server/testing/dump";
import { book, holdFor, newVendor } from "@/server/testing/market";
import { sharedTestServer, TEST_START } from "@/server/testing/server";

// The embedded database runs one transaction at a time, so these are true races on PostgreSQL only.
const ROUNDS = process.env.TEST_DATABASE === "postgres" ? 15 : 2;
const NINE = "2027-03-05 09:00";
const RELEASED = ["authorize 13200", "release 13200"];

const server = sharedTestServer();
beforeEach(() => {
  server.processor.misbehave = undefined;
  server.clock.set(TEST_START);
});

const newPair = async () => ({ surfer: await server.newSurfer(), vendor: await newVendor(server) });
const leave = (person) => person.request("DELETE", "/me");
const pay = (surfer, { id }) =>
  surfer.request("POST", `/bookings/${id}/pay`, { cardToken: "card" });
const everything = async () => JSON.stringify(await dumpTables(server));

/** Sends two requests together, with a head start that changes from round to round. */
async function race(round, first, second) {
  const after = async (trips, request) => {
    for (let trip = 0; trip < trips; trip++) await server.anonymous.get("/ready");
    return (await request()).status;
  };
  const lead = (round % 5) - 2;
  return Promise.all([after(lead, first), after(-lead, second)]);
}

test.each(["surfer", "vendor"])(
  "a %s who leaves during a payment either stays with the request, or leaves no money held",
  async (leaver) => {
    for (let round = 0; round < ROUNDS; round++) {
      const pair = await newPair();
      const other = leaver === "surfer" ? pair.vendor : pair.surfer;
      const hold = await pair.surfer.post("/bookings", holdFor(pair.vendor, NINE));
      const [left, paid] = await race(
        round,
        () => leave(pair[leaver]),
        () => pay(pair.surfer, hold),
      );
      const outcome = {
        left,
        active: (await other.get("/bookings")).items.length,
        money: await server.payments(hold.id),
      };
      expect([200, 401, 409]).toContain(paid);
      expect([
        { left: 200, active: 0, money: [] },
        { left: 200, active: 0, money: RELEASED },
        { left: 409, active: 1, money: ["authorize 13200"] },
      ]).toContainEqual(outcome);
    }
  },
);

test.each(["surfer", "vendor"])(
  "of a %s leaving and the vendor accepting, exactly one happens",
  async (leaver) => {
    for (let round = 0; round < ROUNDS; round++) {
      const pair = await newPair();
      const { id } = await book(pair.surfer, pair.vendor, NINE);
      const [left, accepted] = await race(
        round,
        () => leave(pair[leaver]),
        () => pair.vendor.request("POST", `/bookings/${id}/accept`),
      );
      expect([
        [200, 409, RELEASED],
        [200, 401, RELEASED],
        [409, 200, ["authorize 13200", "capture 13200"]],
      ]).toContainEqual([left, accepted, await server.payments(id)]);
    }
  },
);

test("a hold taken as its surfer leaves keeps neither their note nor the slot", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { surfer, vendor } = await newPair();
    const request = holdFor(vendor, NINE, { note: "Bilby's first time" });
    const [left, held] = await race(
      round,
      () => leave(surfer),
      () => surfer.request("POST", "/bookings", request),
    );
    expect([left, held === 401 ? 200 : held]).toEqual([200, 200]);
    expect((await book(await server.newSurfer(), vendor, NINE)).status).toBe("requested");
  }
  expect(await everything()).not.toContain("Bilby");
});

test("a surfer can't leave while their card is being asked", async () => {
  const { surfer, vendor } = await newPair();
  const hold = await surfer.post("/bookings", holdFor(vendor, NINE));
  const refusals = [];
  server.processor.misbehave = async () => void refusals.push((await leave(surfer)).status);
  expect([(await pay(surfer, hold)).status, refusals]).toEqual([200, [409]]);
});

test("a surfer and their vendor can leave at the same moment", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { surfer, vendor } = await newPair();
    await completedSession(server, surfer, vendor);
    await book(surfer, vendor, NINE);
    expect(await race(round, ...[surfer, vendor].map((who) => () => leave(who)))).toEqual([
      200, 200,
    ]);
  }
});

test("a dispute ruled on as its surfer leaves keeps no grounds", async () => {
  const admin = await server.admin();
  for (let round = 0; round < ROUNDS; round++) {
    const { surfer, vendor } = await newPair();
    const { id } = await disputedSession(server, surfer, vendor, "Dunnart was cold");
    const refund = () => admin.request("POST", `/admin/bookings/${id}/refund`);
    expect(await race(round, () => leave(surfer), refund)).toEqual([200, 200]);
    expect((await admin.get(`/bookings/${id}`)).disputeReason).toBeNull();
  }
});

test("a message that was waiting its turn as its sender left is not stored", async () => {
  const { surfer, vendor } = await newPair();
  const thread = await surfer.post("/threads", { vendorId: vendor.id });
  await leave(surfer);
  await expect(say(server, surfer, thread, "Goodbye from Potoroo")).rejects.toMatchObject({
    status: 404,
  });
  expect(await everything()).not.toContain("Potoroo");
});

test("of the last two admins leaving together, one stays", async () => {
  let staying = await server.admin();
  for (let round = 0; round < ROUNDS; round++) {
    const other = await server.signIn();
    await server.ctx.db.update(users).set({ role: "admin" }).where(eq(users.id, other.id));
    const statuses = await race(
      round,
      () => leave(staying),
      () => leave(other),
    );
    expect(statuses.toSorted()).toEqual([200, 409]);
    if (statuses[0] === 200) staying = other;
  }
});
