import { index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { ALL_TOGGLES_ON, type NotifyToggles } from "@/domain/notifications";
import { ROLES, SKILL_LEVELS } from "@/domain/people";
import { emptyArray, flag, instant, tally } from "./columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. */
    email: text().unique(),
    role: text({ enum: ROLES }),
    displayName: text().notNull().default(""),
    searchName: text().notNull().default(""),
    avatarMediaId: uuid(),
    skillLevel: text({ enum: SKILL_LEVELS }),
    notify: jsonb().$type<NotifyToggles>().notNull().default(ALL_TOGGLES_ON),
    pushTokens: text().array().notNull().default(emptyArray),
    isSample: flag(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index("users_search").using("gin", table.searchName.op("gin_trgm_ops")),
    index("users_email_search").using("gin", table.email.op("gin_trgm_ops")),
    index("users_role").on(table.role),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  hash: text().notNull(),
  tries: tally(),
  expiresAt: instant().notNull(),
});

export const tokens = pgTable(
  "tokens",
  { hash: text().primaryKey(), userId: userRef(), expiresAt: instant().notNull() },
  (table) => [index("tokens_user").on(table.userId)],
);

export const blocks = pgTable(
  "blocks",
  { blockerId: userRef(), blockedId: userRef(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_blocked").on(table.blockedId),
  ],
);
