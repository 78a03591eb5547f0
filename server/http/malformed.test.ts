import { beforeAll, expect, test } from "vitest";
import { sharedTestServer } from "@/server/testing/server";
import { examplesFor } from "./testing/examples";
import { OVERSIZED_BODY, spoiltBodies, URL_VALUES, WHOLE_BODIES } from "./testing/junk";
import { addressOf, buildWorld, describedRoutes } from "./testing/world";

const SWEEP_TIME = 600_000;
const JSON_TYPE = { "content-type": "application/json" };

const server = sharedTestServer();
let world, examples;
beforeAll(async () => {
  world = await buildWorld(server);
  const described = await describedRoutes(server);
  examples = examplesFor(world)
    // It reads no input, and would end the sign-in that the other requests need.
    .filter(({ route }) => route !== "POST /auth/logout")
    .map((example) => ({ ...example, operation: described[example.route] }));
});

const schemaOf = ({ operation }) => operation.requestBody?.content["application/json"]?.schema;
const namesIn = (place, { operation }) =>
  (operation.parameters ?? []).filter((each) => each.in === place).map(({ name }) => name);

/** Sends an example with some of its parts replaced, as someone whom the route admits. */
async function send(
  example,
  { text = JSON.stringify(example.body), headers = JSON_TYPE, ...parts },
) {
  const { method, path } = addressOf(example.route, { ...example, ...parts });
  const authorization = `Bearer ${world.people[example.allowed[0]].token}`;
  const reply = await fetch(server.url + path, {
    method,
    headers: { ...headers, authorization },
    body: text,
  });
  const sent = `${method} ${path.slice(0, 150)} ${String(text ?? "").slice(0, 150)}`;
  return { sent, status: reply.status, body: await reply.text() };
}

const isClear = ({ status, body }) =>
  status < 400 ||
  (status < 500 && !body.includes('"signed_out"') && /^\{"error":.*"message":"[^"]/.test(body));

/** Sends every variation of every route, and gives those that got no clear answer. */
async function sweep(variationsOf) {
  const faults = [];
  for (const example of examples) {
    for (const variation of variationsOf(example)) {
      const reply = await send(example, variation);
      if (!isClear(reply)) faults.push(`${reply.status} from ${reply.sent}`);
    }
  }
  return faults;
}

test("junk in a path is refused clearly", { timeout: SWEEP_TIME }, async () => {
  const faults = await sweep((example) =>
    namesIn("path", example).flatMap((name) =>
      URL_VALUES.map((junk) => ({ params: { ...example.params, [name]: junk } })),
    ),
  );
  expect(faults).toEqual([]);
});

test("junk and repeated keys in a query are refused clearly", { timeout: SWEEP_TIME }, async () => {
  const faults = await sweep((example) =>
    namesIn("query", example).flatMap((name) =>
      [...URL_VALUES, `1&${name}=2`, `&${name}[a]=1`].map((junk) => ({
        query: { ...example.query, [name]: junk },
      })),
    ),
  );
  expect(faults).toEqual([]);
});

test("a cursor that is not ours gets 400 from every list", async () => {
  const lists = examples.filter((example) => namesIn("query", example).includes("cursor"));
  expect(lists.length).toBeGreaterThan(10);
  for (const example of lists) {
    const { sent, status } = await send(example, { query: { cursor: "page-2" } });
    expect(status, sent).toBe(400);
  }
});

test("a body over the limit gets 413 from every route that reads JSON", async () => {
  for (const example of examples.filter(schemaOf)) {
    const { status, body } = await send(example, { text: OVERSIZED_BODY });
    expect([status, body], example.route).toEqual([413, expect.stringContaining("100 kB")]);
  }
});

test("junk in any field of a body is refused clearly", { timeout: SWEEP_TIME }, async () => {
  const faults = await sweep((example) => {
    const fields = Object.keys(schemaOf(example)?.properties ?? {});
    return spoiltBodies(example.body ?? {}, fields).map((text) => ({ text }));
  });
  expect(faults).toEqual([]);
});

test("a body that can't be read at all is refused clearly", { timeout: SWEEP_TIME }, async () => {
  const faults = await sweep(({ route }) =>
    route.startsWith("GET") ? [] : WHOLE_BODIES.map(([text, headers]) => ({ text, headers })),
  );
  expect(faults).toEqual([]);
});
