import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rename, stat } from "node:fs/promises";
import { join, resolve, sep } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { scratchRoot } from "@/server/media/folders";
import { LEGAL_FILES } from "@/server/privacy/legal";
import { readStorageSettings } from "@/server/settings";

const DUMP = "database.dump";

/** Runs one of PostgreSQL's own tools. The password stays out of the arguments, which `ps` shows. */
async function postgresTool(program: string, databaseUrl: string, args: string[]) {
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password);
  url.password = "";
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  const common = ["--no-owner", "--no-privileges", "--no-password", `--dbname=${url.href}`];
  await promisify(execFile)(program, [...common, ...args], { env }).catch((error) => {
    throw new Error(
      error.code === "ENOENT"
        ? `${program} is not on PATH. Install PostgreSQL's client tools.`
        : `${program} failed. ${error.stderr}`,
    );
  });
}

const sizeOf = async (file: string) => (await stat(file).catch(() => undefined))?.size;

/** Copies the files that `to` lacks. Servers may be running, so a file can vanish on the way. */
async function copyMedia(from: string, to: string, except?: string) {
  try {
    const entries = await readdir(from, { withFileTypes: true });
    await mkdir(to, { recursive: true });
    for (const entry of entries) {
      const [source, target] = [join(from, entry.name), join(to, entry.name)];
      if (source === except) continue;
      if (entry.isDirectory()) await copyMedia(source, target);
      else if ((await sizeOf(source)) !== (await sizeOf(target))) {
        await copyFile(source, target).catch(unlessMissing);
      }
    }
  } catch (error) {
    unlessMissing(error);
  }
}

async function copyLegalPages(from: string, to: string) {
  await mkdir(to, { recursive: true });
  for (const name of LEGAL_FILES) {
    await copyFile(join(from, name), join(to, name)).catch(unlessMissing);
  }
}

function unlessMissing(error: unknown) {
  if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
}

export async function backup(path: string) {
  const { databaseUrl, dataDir } = readStorageSettings(process.env);
  const [folder, media] = [resolve(path), join(dataDir, "media")];
  if (!existsSync(dataDir))
    throw new Error(`There is no ${dataDir}. Set DATA_DIR as the servers do.`);
  if ((folder + sep).startsWith(media + sep)) throw new Error(`Choose a folder outside ${media}.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty. Name a new one.`);

  // The copy before the dump has what is deleted meanwhile, and the one after it what is added.
  const copy = () => copyMedia(media, join(folder, "media"), scratchRoot(dataDir));
  const unfinished = join(folder, `${DUMP}.unfinished`);
  await copy();
  await postgresTool("pg_dump", databaseUrl, ["--format=custom", `--file=${unfinished}`]);
  await copy();
  await copyLegalPages(dataDir, folder);
  await rename(unfinished, join(folder, DUMP));
  console.log(`Backed up to ${folder}`);
}

async function hasTables(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const { rows } = await client.query("select from pg_tables where schemaname = 'public'");
    return rows.length > 0;
  } finally {
    await client.end();
  }
}

export async function restore(path: string) {
  const { databaseUrl, dataDir } = readStorageSettings(process.env);
  const dump = resolve(path, DUMP);
  if (!existsSync(dump)) throw new Error(`${path} is not a finished backup: it has no ${DUMP}.`);
  if (await hasTables(databaseUrl)) {
    throw new Error("The database at DATABASE_URL is not empty. Restore into a new one.");
  }
  // Media goes first and the database in one transaction, so a failed restore can be run again.
  await copyMedia(resolve(path, "media"), join(dataDir, "media"));
  await copyLegalPages(resolve(path), dataDir);
  await postgresTool("pg_restore", databaseUrl, ["--single-transaction", dump]);
  console.log(`Restored ${path}`);
}
