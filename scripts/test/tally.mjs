import { relative } from "node:path";
import { stripVTControlCharacters } from "node:util";
import { root } from "../lib/run.mjs";

const REASON_LINES = 12;

/** The tests in a Jest or Vitest JSON report, as `{name, status, reason}`. */
export const fromJest = (report) =>
  report.testResults.flatMap((file) =>
    file.assertionResults.map(({ fullName, status, failureMessages }) => ({
      name: `${relative(root, file.name)}: ${fullName}`,
      status: status === "passed" || status === "failed" ? status : "skipped",
      reason: failureMessages?.[0],
    })),
  );

const PLAYWRIGHT_STATUS = { expected: "passed", skipped: "skipped" };

export const fromPlaywright = ({ specs = [], suites = [] }) => [
  ...specs.map(({ file, title, tests: [test] }) => ({
    name: `e2e/${file}: ${title}`,
    status: PLAYWRIGHT_STATUS[test.status] ?? "failed",
    reason: test.results.find(({ error }) => error)?.error.message,
  })),
  ...suites.flatMap(fromPlaywright),
];

/** Says why again, since the runner said it thousands of lines earlier. */
const describeFailure = ({ name, stage, reason = "" }) => [
  `FAILED in ${stage}: ${name}`,
  ...stripVTControlCharacters(reason)
    .split("\n")
    .filter((line) => line.trim() && !line.includes("node_modules"))
    .slice(0, REASON_LINES)
    .map((line) => `  ${line}`),
];

/** The closing report. A test that one database skips and the other runs has not been skipped. */
export function summarize(results, { skipsFail }) {
  const having = (status) => results.filter((result) => result.status === status);
  const ran = new Set([...having("passed"), ...having("failed")].map(({ name }) => name));
  const skips = having("skipped").filter(({ name }) => !ran.has(name));
  const failed = having("failed").length + (skipsFail ? skips.length : 0);
  const skipped = skipsFail || skips.length === 0 ? "" : `, ${skips.length} skipped`;
  const lines = [
    ...having("failed").flatMap(describeFailure),
    ...skips.map(({ name }) => `SKIPPED${skipsFail ? ", which fails under CI" : ""}: ${name}`),
    `${having("passed").length} passed, ${failed} failed${skipped}`,
  ];
  return { text: lines.join("\n"), ok: failed === 0 };
}
