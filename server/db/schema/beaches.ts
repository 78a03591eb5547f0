import { doublePrecision, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, tally } from "./columns";

export const beaches = pgTable("beaches", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  area: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  /** A retired beach stays for the bookings that name it, and is in no vendor's list. */
  retiredAt: instant(),
});

/** How many vendors list a beach, if any ever has. A trigger on vendors, in the migrations, keeps it. */
export const beachTallies = pgTable("beach_tallies", {
  beachId: uuid().primaryKey(),
  allVendors: tally(),
  visibleVendors: tally(),
});
