import { sql } from "drizzle-orm";
import { boolean, customType, integer } from "drizzle-orm/pg-core";

/** A timestamptz, read and written as milliseconds. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => Date.parse(value),
});

export const tally = () => integer().notNull().default(0);
export const flag = () => boolean().notNull().default(false);
export const emptyArray = sql`'{}'`;
