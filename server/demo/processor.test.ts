import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { DAY } from "@/domain/time";
import { sharedTestServer } from "@/server/testing/server";

const server = sharedTestServer();
let bookingId, authorizationId;

const call = (op, amountCents, more = {}) =>
  server.processor[op]({ key: randomUUID(), bookingId, authorizationId, amountCents, ...more });
const works = async (...args) => (await call(...args)).ok;

beforeEach(async () => {
  bookingId = randomUUID();
  authorizationId = (await call("authorize", 1000, { cardToken: "anything" })).reference;
});

test("a repeated key acts once, and can be looked up", async () => {
  const key = randomUUID();
  expect(await server.processor.lookUp(key)).toBeNull();
  const first = await call("capture", 1000, { key });
  expect([await call("capture", 1000, { key }), await server.processor.lookUp(key)]).toEqual([
    first,
    first,
  ]);
  expect(await server.payments(bookingId)).toEqual(["authorize 1000", "capture 1000"]);
});

test("a capture needs a live authorisation that covers it", async () => {
  expect([
    await works("capture", 1001),
    await works("capture", 1000, { authorizationId: "other" }),
  ]).toEqual([false, false]);
  server.clock.set(server.clock.now() + 8 * DAY);
  expect([await works("capture", 1000), await works("release", 1000)]).toEqual([false, true]);
});

test("refunds never exceed the capture, and a captured payment can't be released", async () => {
  expect(await works("refund", 1)).toBe(false);
  await call("capture", 1000);
  const results = [
    await works("release", 1000),
    await works("refund", 600),
    await works("refund", 401),
    await works("refund", 400),
  ];
  expect(results).toEqual([false, true, false, true]);
});

test("a card appears once its hosted page is finished", async () => {
  const surfer = await server.newSurfer();
  const { url } = await surfer.post("/payments/methods");
  expect((await surfer.get("/payments/methods")).items).toHaveLength(2);
  await server.anonymous.post(url);
  expect((await surfer.get("/payments/methods")).items).toHaveLength(3);
});
