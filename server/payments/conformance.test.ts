import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { sharedTestServer } from "@/server/testing/server";
import { runConformance } from "./conformance";
import { checkedProcessor } from "./loadProcessor";

const server = sharedTestServer();

async function failuresOf(changes = {}) {
  const visit = { vendorId: randomUUID(), accountId: null, returnUrl: "/" };
  const { accountId, url } = await server.processor.startPayoutOnboarding(visit);
  await server.anonymous.post(url);
  const results = runConformance(checkedProcessor({ ...server.processor, ...changes }), {
    customerId: randomUUID(),
    cardToken: "demo-card",
    declinedCardToken: "fail",
    payoutAccountId: accountId,
  });
  const failures = [];
  for await (const { name, problem } of results) if (problem) failures.push(name);
  return failures;
}

test("the stand-in conforms", async () => {
  expect(await failuresOf()).toEqual([]);
});

test("a processor that ignores idempotency keys is caught", async () => {
  const authorize = (call) => server.processor.authorize({ ...call, key: randomUUID() });
  expect(await failuresOf({ authorize })).toContain("authorises once for a repeated key");
});

test("a processor that refunds anything is caught", async () => {
  const refund = async () => ({ ok: true, reference: "refund" });
  expect(await failuresOf({ refund })).toEqual([
    "refunds nothing before a capture",
    "refunds a part once, and never more than was captured",
  ]);
});

test("an answer of the wrong shape throws, and is never taken for a decision", async () => {
  const processor = checkedProcessor({ ...server.processor, capture: async () => ({ ok: "no" }) });
  await expect(processor.capture({})).rejects.toThrow("capture gave a wrong answer");
});

test("a module's missing methods are all named", () => {
  expect(() => checkedProcessor({ ...server.processor, refund: undefined, lookUp: 1 })).toThrow(
    "lacks these methods: refund, lookUp.",
  );
});
