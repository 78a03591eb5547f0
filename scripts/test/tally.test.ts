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
  const spec = (title, status) => ({ file: "a.spec.ts", title, tests: [{ status }] });
  const report = {
    suites: [{ specs: [spec("one", "expected")], suites: [{ specs: [spec("two", "flaky")] }] }],
  };
  expect(fromPlaywright(report)).toEqual([
    { name: "e2e/a.spec.ts: one", status: "passed" },
    { name: "e2e/a.spec.ts: two", status: "failed" },
  ]);
});
