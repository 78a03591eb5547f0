import { readFile } from "node:fs/promises";
import { openEmbedded } from "@/server/db/embedded";
import { openPostgres } from "@/server/db/postgres";
import { createLog } from "@/server/log";
import { createDatabase } from "./postgres";

/** A new, migrated database that nothing else uses: a copy of the template in `templates.ts`. */
export async function openTestDatabase() {
  if (process.env.TEST_DATABASE === "postgres") {
    return openPostgres(await createDatabase({ template: "migrated" }), createLog("error"));
  }
  return openEmbedded(undefined, new Blob([await readFile(process.env.TEST_PGLITE_DUMP)]));
}
