import { existsSync, readFileSync } from "node:fs";
import { cp, mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { isoAt } from "@/server/testing/time";
import { startLineup } from "./lineup";

/** A Monday, in San Diego. */
export const DEMO_START = "2027-03-01 08:00";

const templates = resolve("node_modules/.cache/lineup/demos");
const remove = (folder) => rm(folder, { recursive: true, force: true });

/** A data folder that this build has seeded. Copying one is much quicker than seeding again. */
async function template(seed, now) {
  const build = readFileSync("dist/server/.made-from", "utf8");
  const folder = join(templates, `${build}-${seed}-${Date.parse(now)}`);
  if (existsSync(folder)) return folder;

  await mkdir(templates, { recursive: true });
  for (const name of await readdir(templates)) {
    if (!name.startsWith(build)) await remove(join(templates, name));
  }
  const draft = await mkdtemp(`${folder}-draft-`);
  const server = await startLineup(["demo", "--now", now], { DATA_DIR: draft, DEMO_SEED: seed });
  await server.setClock(Date.parse(now));
  await server.stop();
  // Another worker may have finished the same template first.
  await rename(draft, folder).catch(() => remove(draft));
  return folder;
}

/** A real `lineup demo` with data of its own, its clock starting at a San Diego wall-clock time. */
export async function startDemo({ seed = "none", now = DEMO_START, settings = {} } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "lineup-e2e-"));
  await cp(await template(seed, isoAt(now)), dataDir, { recursive: true });
  const server = await startLineup(["demo", "--now", isoAt(now)], {
    DATA_DIR: dataDir,
    RATE_LIMITS: "off",
    ...settings,
  });
  return {
    ...server,
    async close() {
      await server.stop("SIGKILL");
      await remove(dataDir);
    },
  };
}
