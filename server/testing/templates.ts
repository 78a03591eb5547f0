import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { fingerprint } from "@/scripts/lib/fresh.mjs";
import { startPostgres } from "@/scripts/lib/postgres.mjs";
import { openEmbedded } from "@/server/db/embedded";
import { openPostgres } from "@/server/db/postgres";
import { createLog } from "@/server/log";
import { createDatabase } from "./postgres";

async function prepareEmbedded() {
  const key = fingerprint(["server/db/migrations", "server/db/embedded.ts", "package-lock.json"]);
  const file = resolve(`node_modules/.cache/lineup/pglite-${key}.tar`);
  process.env.TEST_PGLITE_DUMP = file;
  if (existsSync(file)) return;
  const database = await openEmbedded();
  await mkdir(dirname(file), { recursive: true });
  await writeFile(`${file}.${process.pid}`, (await database.dump()).stream());
  await rename(`${file}.${process.pid}`, file);
  await database.close();
}

async function preparePostgres() {
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  try {
    const url = await createDatabase({ name: "migrated" });
    await (await openPostgres(url, createLog("error"))).close();
  } catch (error) {
    await postgres.remove();
    throw error;
  }
  return postgres.remove;
}

/** Vitest runs this once, to migrate the database that each test file then copies. */
export default () =>
  process.env.TEST_DATABASE === "postgres" ? preparePostgres() : prepareEmbedded();
