import { join } from "node:path";
import type { Log } from "@/server/log";
import type { Settings } from "@/server/settings";
import type { Database } from "./database";
import { openPostgres } from "./postgres";

/** Opens the database that the settings name, and brings its schema up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, "databaseUrl" | "dataDir">,
  log: Log,
): Promise<Database> {
  if (databaseUrl && databaseUrl !== "memory") return openPostgres(databaseUrl, log);
  const { openEmbedded } = await import("./embedded");
  return openEmbedded(databaseUrl ? undefined : join(dataDir, "database"));
}
