import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { version } from "@/package.json";
import { buildServer } from "@/scripts/lib/build.mjs";
import { pathWithPostgres, startPostgres } from "@/scripts/lib/postgres.mjs";
import { main } from "@/scripts/lib/run.mjs";
import { createDatabase } from "@/server/testing/postgres";
import { isoAt } from "@/server/testing/time";
import { DEMO_START } from "./demo";
import { makeHistory, readHistory } from "./history";
import { runLineup, startLineup } from "./lineup";

const folder = `e2e/releases/${version}`;

/** Stores a backup made by this release, for every later one to open. */
async function storeRelease(storage) {
  const server = await startLineup(["demo", "--now", isoAt(DEMO_START)], storage);
  const tokens = await makeHistory(server);
  const history = await readHistory(server, tokens);
  await server.stop();

  await rm(folder, { recursive: true, force: true });
  const { code, output } = await runLineup(["backup", folder], storage);
  if (code !== 0) throw new Error(output);
  await writeFile(`${folder}/expected.json`, `${JSON.stringify({ tokens, history }, null, 2)}\n`);
  console.log(output);
}

main(async () => {
  await buildServer();
  const postgres = await startPostgres();
  const DATA_DIR = await mkdtemp(join(tmpdir(), "lineup-release-"));
  try {
    const DATABASE_URL = await createDatabase({ cluster: postgres.url });
    await storeRelease({ DATABASE_URL, DATA_DIR, DEMO_SEED: "none", PATH: pathWithPostgres() });
  } finally {
    await postgres.remove();
    await rm(DATA_DIR, { recursive: true, force: true });
  }
});
