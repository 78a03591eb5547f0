import { expect, test } from "vitest";
import { fromPlaywright, summarize } from "./tally.mjs";

const passed = { name: "a", status: "passed", stage: "api" };
const skipped = { name: "b", status: "skipped", stage: "api" };

test("a failure is named, and fails the run", () => {
  const results = [passed, { name: "b", status: "failed", stage: "api" }];
  expect(summarize(results, { skipsFail: false })).toEqual({
    text: "FAILED in api: b\n1 passed, 1 failed",
    ok: false,
  });
});

test("a failure says why, without colours or the libraries' frames", () => {
  const reason = "\x1b[31mexpected 1 to be 2\x1b[39m\n\n at b.test.ts:3\n at node_modules/x.js:9";
  const failed = { name: "b", status: "failed", stage: "api", reason };
  expect(summarize([failed], { skipsFail: false }).text).toBe(
    "FAILED in api: b\n  expected 1 to be 2\n   at b.test.ts:3\n0 passed, 1 failed",
  );
});

test("a skip is named, and fails the run only under CI", () => {
  expect(summarize([passed, skipped], { skipsFail: false })).toEqual({
    text: "SKIPPED: b\n1 passed, 0 failed, 1 skipped",
    ok: true,
  });
  expect(summarize([passed, skipped], { skipsFail: true })).toEqual({
    text: "SKIPPED, which fails under CI: b\n1 passed, 1 failed",
    ok: false,
  });
});

test("a test that another stage ran is no skip", () => {
  const results = [skipped, { ...skipped, status: "passed", stage: "postgres" }];
  expect(summarize(results, { skipsFail: true })).toEqual({ text: "1 passed, 0 failed", ok: true });
});

test("browser tests are found in nested groups, and a flaky one has failed", () => {
  const spec = (title, status, results) => ({
    file: "a.spec.ts",
    title,
    tests: [{ status, results }],
  });
  const flaky = spec("two", "flaky", [{ error: { message: "Timed out" } }, {}]);
  const report = {
    suites: [{ specs: [spec("one", "expected", [{}])], suites: [{ specs: [flaky] }] }],
  };
  expect(fromPlaywright(report)).toEqual([
    { name: "e2e/a.spec.ts: one", status: "passed" },
    { name: "e2e/a.spec.ts: two", status: "failed", reason: "Timed out" },
  ]);
});
