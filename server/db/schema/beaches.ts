import { doublePrecision, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

export const beaches = pgTable("beaches", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  area: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  /** A retired beach stays for the bookings that name it, and is in no vendor's list. */
  retiredAt: instant(),
});
