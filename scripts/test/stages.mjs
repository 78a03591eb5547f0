import { existsSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { buildAll, expoExport } from "../lib/build.mjs";
import { readJson, root, step, tool } from "../lib/run.mjs";
import { fromJest, fromPlaywright } from "./tally.mjs";

const CACHE = join(root, "node_modules/.cache");
const REPORT = join(CACHE, "lineup/report.json");
const WORKERS = Math.min(availableParallelism(), 6);

/** One check, which passes unless its work throws. */
async function check(name, work) {
  try {
    await step(name, work);
    return { name, status: "passed" };
  } catch (error) {
    console.error(error.message);
    return { name, status: "failed" };
  }
}

/** A runner's tests. If it fails with no test to blame, as on a broken import, that counts too. */
async function runTests(runner, args, env, readReport) {
  rmSync(REPORT, { force: true });
  const ended = await tool(runner, args, { env }).then(
    () => true,
    () => false,
  );
  const tests = existsSync(REPORT) ? readReport(readJson(REPORT)) : [];
  const accountedFor = ended || tests.some(({ status }) => status === "failed");
  return accountedFor ? tests : [...tests, { name: `${runner} itself`, status: "failed" }];
}

function vitest(project, env, workers = WORKERS) {
  const reporters = ["--reporter=default", "--reporter=json", `--outputFile.json=${REPORT}`];
  const args = ["run", `--project=${project}`, `--maxWorkers=${workers}`, ...reporters];
  return runTests("vitest", args, env, fromJest);
}

async function eachOf(items, work) {
  const results = [];
  for (const item of items) results.push(await work(item));
  return results.flat();
}

/** In the order in which they run: the quickest to find a fault come first. */
export const stages = {
  lint: {
    about: "ESLint and Prettier",
    run: async () => [
      await check("ESLint", () => tool("eslint", [".", "--max-warnings=0"])),
      await check("Prettier", () => tool("prettier", ["--check", ".", "--cache"])),
    ],
  },
  types: {
    about: "strict TypeScript",
    run: async () => [await check("tsc", () => tool("typescript", ["--noEmit"]))],
  },
  domain: {
    about: "the rules, in three time zones",
    run: () =>
      eachOf(["UTC", "America/Los_Angeles", "Asia/Tokyo"], (TZ) => vitest("domain", { TZ })),
  },
  api: {
    about: "the server, on the embedded database",
    run: () => vitest("server", { TZ: "America/Los_Angeles", TEST_DATABASE: "embedded" }),
  },
  postgres: {
    about: "the server again, on PostgreSQL",
    needs: ["PostgreSQL"],
    run: () => vitest("server", { TZ: "Asia/Tokyo", TEST_DATABASE: "postgres" }),
  },
  screens: {
    about: "the app, under the iOS and Android presets",
    run() {
      const args = [`--maxWorkers=${WORKERS}`, "--json", `--outputFile=${REPORT}`];
      return runTests("jest", args, {}, fromJest);
    },
  },
  bundles: {
    about: "the web, iOS and Android bundles",
    run: async () => [
      await check("web bundle", buildAll),
      ...(await eachOf(["ios", "android"], (platform) =>
        check(`${platform} bundle`, () => expoExport(platform, `dist/${platform}`)),
      )),
    ],
  },
  browser: {
    about: "the web app in Chromium, against real servers",
    needs: ["Chromium", "PostgreSQL"],
    run({ missing }) {
      // A browser and a server keep two cores busy between them.
      const args = ["test", `--workers=${Math.max(2, WORKERS - 1)}`, "--reporter=list,json"];
      if (missing.includes("PostgreSQL")) args.push("--grep-invert=@postgres");
      const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
      return runTests("@playwright/test", args, env, fromPlaywright);
    },
    partlyRunsWithout: "PostgreSQL",
  },
  system: {
    about: "the built command: live mode, several servers, races, kills, backups",
    needs: ["PostgreSQL"],
    run: () => vitest("system", { TZ: "UTC" }, 2),
  },
  package: {
    about: "installing from a tarball and from git",
    needs: ["git"],
    run: () => vitest("package", {}, 1),
  },
};
