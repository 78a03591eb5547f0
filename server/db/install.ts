import { randomBytes } from "node:crypto";
import sanDiego from "@/server/beaches/san-diego.json";
import { type Database, type Db, only } from "./database";
import { beaches } from "./schema/beaches";
import { installation } from "./schema/system";

export type Mode = typeof installation.$inferSelect.mode;

/**
 * Marks a new database with its mode and fills it, all in one transaction: an interrupted start
 * leaves it new, and of two servers starting together one fills it while the other waits.
 */
export function install(database: Database, mode: Mode, fill?: (db: Db) => Promise<void>) {
  return database.transaction(async (db) => {
    const [created] = await db
      .insert(installation)
      .values({ mode, secret: randomBytes(32).toString("base64url") })
      .onConflictDoNothing()
      .returning();
    if (created) {
      await db.insert(beaches).values(sanDiego);
      await fill?.(db);
    }
    const found = created ?? only(await db.select().from(installation));
    if (found.mode !== mode) {
      throw new Error(`This is a ${found.mode} database, so a ${mode} server won't open it.`);
    }
    return found;
  });
}
