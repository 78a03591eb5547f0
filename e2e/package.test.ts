import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test } from "vitest";
import { quietly, root, run, tool } from "@/scripts/lib/run.mjs";
import { book } from "@/server/testing/market";
import { isoAt } from "@/server/testing/time";
import { DEMO_START } from "./testing/demo";
import { startLineup } from "./testing/lineup";
import { forThisTest, tempFolder } from "./testing/system";
import { visibleVendor } from "./testing/vendors";

const INSTALL_LIMIT_MS = 20 * 60_000;

/** Runs npm as a person would, without the settings that `npm test` passes down. */
function npm(args, cwd) {
  const inherited = /^(npm_(command|config_local_prefix|package_|lifecycle_)|NODE_ENV$|VITEST)/;
  const unset = Object.keys(process.env).filter((name) => inherited.test(name));
  const env = Object.fromEntries(unset.map((name) => [name, undefined]));
  return run("npm", [...args, "--prefer-offline", "--no-audit"], { ...quietly, cwd, env });
}

async function install(source) {
  const project = await tempFolder();
  await writeFile(join(project, "package.json"), JSON.stringify({ private: true }));
  await npm(["install", source], project);
  return project;
}

async function expectToWork(project) {
  for (const buildTool of ["expo", "react-native", "esbuild", "tsx", "typescript"]) {
    expect(existsSync(join(project, "node_modules", buildTool)), buildTool).toBe(false);
  }
  const where = { command: join(project, "node_modules/.bin/lineup"), cwd: project };
  const demo = forThisTest(await startLineup(["demo", "--now", isoAt(DEMO_START)], {}, where));
  const fetched = async (path) => (await demo.anonymous.request("GET", path)).status;

  const [, script] = /<script src="([^"]+\/index-[^"]+)"/.exec(
    await demo.anonymous.get("/vendor/anyone"),
  );
  const [font] = /\/assets\/[^"]+\.ttf/.exec(await demo.anonymous.get(script));
  expect(await fetched(font)).toBe(200);

  const surfer = await demo.signIn("surfer@example.com");
  const { items: samples } = await surfer.get("/vendors");
  expect(samples.length).toBeGreaterThanOrEqual(16);
  expect(await fetched(samples[0].photoUrl)).toBe(200);

  const booking = await book(surfer, await visibleVendor(demo), "2027-03-20 09:00");
  expect(await demo.payments(booking.id)).toEqual(["authorize 13200"]);
}

async function expectTypes(project) {
  const file = join(project, "processor.mts");
  await writeFile(
    file,
    `import type { PaymentProcessor } from "lineup-surf";
     export const lookUp: PaymentProcessor["lookUp"] = async (key) => ({ ok: true, reference: key });`,
  );
  const args = ["--noEmit", "--strict", "--module", "nodenext", file];
  await tool("typescript", args, { ...quietly, cwd: project });
}

test(
  "the tarball gives a lineup that serves the app and books, and the processor's type",
  async () => {
    const folder = await tempFolder();
    const [tarball] = /^\S+\.tgz$/m.exec(await npm(["pack", "--pack-destination", folder], root));
    const project = await install(join(folder, tarball));
    await expectToWork(project);
    await expectTypes(project);
  },
  INSTALL_LIMIT_MS,
);

test(
  "so does installing the last commit from git",
  async () => expectToWork(await install(`git+${pathToFileURL(root)}`)),
  INSTALL_LIMIT_MS,
);
