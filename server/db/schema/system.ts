import {
  bigint,
  bigserial,
  customType,
  integer,
  pgTable,
  text,
  timestamp,
  varchar,
} from "drizzle-orm/pg-core";

/** One row: what this database is, and what all of its servers must share. */
export const installation = pgTable("installation", {
  id: integer().primaryKey().default(1),
  mode: text({ enum: ["demo", "live"] }).notNull(),
  /** Signs links to private media, and keys the hashes of sign-in codes. */
  secret: text().notNull(),
});

/** In the shape that rate-limiter-flexible writes. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

/** In the shape that Socket.IO's adapter writes. It carries events too large for NOTIFY. */
export const socketIoAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: customType<{ data: Uint8Array }>({ dataType: () => "bytea" })(),
});
