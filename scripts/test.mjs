import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { installPackages } from "./lib/install.mjs";
import { main, root } from "./lib/run.mjs";
import { needs } from "./test/needs.mjs";
import { stages } from "./test/stages.mjs";
import { summarize } from "./test/tally.mjs";

function chosenStages() {
  const names = process.argv.slice(2);
  if (names.every((name) => Object.hasOwn(stages, name))) {
    return names.length > 0 ? names : Object.keys(stages);
  }
  const list = Object.entries(stages).map(([name, { about }]) => `  ${name.padEnd(10)}${about}`);
  throw new Error(["Usage: npm test [STAGE...]", ...list].join("\n"));
}

async function findMissing(names) {
  const missing = [];
  for (const need of new Set(names.flatMap((name) => stages[name].needs ?? []))) {
    if (!(await needs[need]())) missing.push(need);
  }
  return missing;
}

async function runStage(name, allMissing) {
  const stage = stages[name];
  const missing = allMissing.filter((need) => stage.needs?.includes(need));
  const skips = missing.map((need) => ({
    name: `the ${name} tests that need ${need}, which is not installed`,
    status: "skipped",
  }));
  const canRun = missing.every((need) => need === stage.partlyRunsWithout);
  return [...skips, ...(canRun ? await stage.run({ missing }) : [])];
}

await main(async () => {
  const names = chosenStages();
  // Under NODE_ENV=production, React would load without the parts that tests need.
  delete process.env.NODE_ENV;
  await installPackages();
  mkdirSync(join(root, "node_modules/.cache/lineup"), { recursive: true });
  const missing = await findMissing(names);

  const results = [];
  const times = [];
  for (const [index, stage] of names.entries()) {
    console.log(`\n[${index + 1}/${names.length}] ${stage}: ${stages[stage].about}\n`);
    const started = Date.now();
    results.push(...(await runStage(stage, missing)).map((result) => ({ ...result, stage })));
    times.push(`${stage} ${Math.round((Date.now() - started) / 1000)} s`);
  }

  const { text, ok } = summarize(results, { skipsFail: process.env.CI === "true" });
  console.log(`\nTimes: ${times.join(", ")}\n${text}`);
  process.exitCode = ok ? 0 : 1;
});
