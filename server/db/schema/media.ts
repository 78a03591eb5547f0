import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, tally } from "./columns";
import { userRef } from "./users";

export const media = pgTable("media", {
  id: uuid().primaryKey().defaultRandom(),
  ownerId: userRef(),
  kind: text({ enum: ["photo", "video"] }).notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  durationMs: integer(),
  placeholder: text().notNull(),
  /** Avatars and portfolio items that show this file. While there is one, anyone may fetch it. */
  publicUses: tally(),
  /** Messages and deliveries that show this file. */
  privateUses: tally(),
  createdAt: instant().notNull(),
  removedAt: instant(),
});
export type MediaRow = typeof media.$inferSelect;
