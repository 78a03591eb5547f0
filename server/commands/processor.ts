import { resolve } from "node:path";
import { runConformance, type TestAccounts } from "@/server/payments/conformance";
import { loadProcessor } from "@/server/payments/loadProcessor";

export async function check(path: string, accounts: TestAccounts) {
  const processor = await loadProcessor(resolve(path));
  const tally = { passed: 0, failed: 0 };
  for await (const { name, problem } of runConformance(processor, accounts)) {
    tally[problem === undefined ? "passed" : "failed"]++;
    console.log(problem === undefined ? `ok      ${name}` : `FAILED  ${name}\n        ${problem}`);
  }
  console.log(`${tally.passed} passed, ${tally.failed} failed`);
  // The module may keep connections open, and has no way to be told to close them.
  process.exit(tally.failed > 0 ? 1 : 0);
}
