import { beforeAll, expect, test } from "vitest";
import { samplePhoto } from "@/server/media/testing/samples";
import { uploadForm } from "@/server/media/testing/upload";
import { dumpTables } from "@/server/testing/dump";
import { sharedTestServer } from "@/server/testing/server";
import { examplesFor } from "./testing/examples";
import { addressOf, buildWorld, describedRoutes, PRIVATE_WORDS } from "./testing/world";

const server = sharedTestServer();
let world, examples, described;
beforeAll(async () => {
  world = await buildWorld(server);
  examples = examplesFor(world);
  described = await describedRoutes(server);
});

async function call(who, example) {
  const { method, path } = addressOf(example.route, example);
  const body = example.upload ? uploadForm(await samplePhoto()) : example.body;
  return world.people[who].request(method, path, body);
}

const isOpen = ({ route }) => ["public", "loopback"].includes(described[route]["x-access"]);

function refusalsFor(who, { route }) {
  const { id, role } = world.people[who];
  if (!id) return [401];
  const rule = described[route]["x-access"];
  const rightRole = { signedIn: true, member: role === "surfer" || role === "vendor" }[rule];
  return (rightRole ?? rule === role) ? [403, 404] : [403];
}

test("every route declares its access rule, and has a request in this sweep", () => {
  const rules = ["public", "loopback", "signedIn", "member", "surfer", "vendor", "admin"];
  const routes = Object.keys(described).sort();
  expect(routes.filter((route) => !rules.includes(described[route]["x-access"]))).toEqual([]);
  expect(examples.map(({ route }) => route).sort()).toEqual(routes);
  expect(examples.filter((each) => isOpen(each) !== each.allowed.includes("signedOut"))).toEqual(
    [],
  );
});

test("everyone else is refused by every route, and nothing changes", async () => {
  const before = await dumpTables(server);
  const faults = [];
  for (const example of examples) {
    for (const who of Object.keys(world.people)) {
      if (example.allowed.includes(who)) continue;
      const { status } = await call(who, example);
      if (!refusalsFor(who, example).includes(status))
        faults.push(`${example.route} gave ${who} a ${status}`);
    }
  }
  expect(faults).toEqual([]);
  expect(await dumpTables(server)).toEqual(before);
});

test("a stranger can't give up someone else's hold", async () => {
  const reply = await world.people.otherSurfer.delete(`/bookings/${world.hold.id}/hold`);
  expect(reply).toEqual({ released: false });
});

test("nothing that a member can read holds another's email, payout account or private words", async () => {
  const { surfer, vendor } = world.people;
  const reads = examples.filter(({ route }) => route.startsWith("GET"));
  const profile = ["GET /vendors/:id", "GET /vendors/:id/reviews"].map((route) => ({
    route,
    params: { id: vendor.id },
  }));
  const secrets = {
    surfer: [vendor.email, world.payoutPageId],
    vendor: [surfer.email],
    otherSurfer: [surfer.email, vendor.email, world.payoutPageId, PRIVATE_WORDS],
    otherVendor: [surfer.email, vendor.email, world.payoutPageId, PRIVATE_WORDS],
  };
  const leaks = [];
  for (const [who, hidden] of Object.entries(secrets)) {
    for (const example of [...reads, ...profile]) {
      const seen = JSON.stringify((await call(who, example)).body);
      if (hidden.some((secret) => seen.includes(secret))) leaks.push(`${example.route} to ${who}`);
    }
  }
  expect(leaks).toEqual([]);
});

// Without this, a refusal above could be of a request that no one can make.
test("the same requests get through for those who may make them", async () => {
  const faults = [];
  for (const example of examples) {
    const [who] = example.allowed;
    const { status } = await call(who, example);
    if (![200, 409].includes(status)) faults.push(`${example.route} gave ${who} a ${status}`);
  }
  expect(faults).toEqual([]);
});
