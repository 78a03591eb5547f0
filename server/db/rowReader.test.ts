import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { expect, onTestFinished, test } from "vitest";
import { named } from "@/server/auth/people";
import { openTestDatabase } from "@/server/testing/database";
import { withRowReader } from "./rowReader";
import { tokens, users } from "./schema/users";

test("a statement gives the rows that Drizzle's own mapping does", async () => {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  const [ana] = await db
    .insert(users)
    .values(["Ana", "Bo"].map((name) => ({ ...named(name), createdAt: 1_800_000_000_123 })))
    .returning();
  await db.insert(tokens).values({ hash: "a", userId: ana.id, expiresAt: 5000 });
  const same = alias(users, "same");
  const statement = () =>
    db
      .select({
        user: users,
        token: tokens,
        nullFirst: { role: same.role, id: same.id },
        mixed: { hash: tokens.hash, id: users.id },
        total: sql`2::bigint`.mapWith(Number),
        aliased: sql`3::bigint`.mapWith(Number).as("aliased"),
      })
      .from(users)
      .innerJoin(same, eq(same.id, users.id))
      .leftJoin(tokens, eq(tokens.userId, users.id))
      .orderBy(users.displayName)
      .prepare("row_reader_test");

  const rows = await withRowReader(statement()).execute();
  expect(rows).toStrictEqual(await statement().execute());
  expect(rows.map(({ token }) => token?.expiresAt ?? token)).toEqual([5000, null]);
});
