import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { flag, instant, tally } from "./columns";
import { userRef } from "./users";

export const media = pgTable(
  "media",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: userRef(),
    kind: text({ enum: ["photo", "video"] }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationMs: integer(),
    placeholder: text().notNull(),
    /** Its size on disk. 0 where that was never measured. */
    bytes: tally(),
    /** Avatars and portfolio items that show this file. While there is one, anyone may fetch it. */
    publicUses: tally(),
    /** Messages and deliveries that show this file. */
    privateUses: tally(),
    createdAt: instant().notNull(),
    /** When it stopped being served. */
    removedAt: instant(),
    /** Its files have been deleted. The row stays, since others may refer to it. */
    purged: flag(),
    /** A video that is not H.264 yet. */
    unconverted: flag(),
    /** When its conversion next needs a server: to run, to be tried again, or to be tidied up. */
    convertAt: instant(),
    convertAttempts: tally(),
  },
  (table) => [
    index("media_owner").on(table.ownerId, table.createdAt),
    index("media_unused")
      .on(table.createdAt)
      .where(sql`public_uses + private_uses = 0 and removed_at is null`),
    index("media_unpurged")
      .on(table.removedAt)
      .where(sql`removed_at is not null and not purged`),
    index("media_converting")
      .on(table.convertAt)
      .where(sql`convert_at is not null`),
  ],
);
export type MediaRow = typeof media.$inferSelect;
