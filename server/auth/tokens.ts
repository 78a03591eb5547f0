import { createHash, randomBytes } from "node:crypto";
import DataLoader from "dataloader";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Role } from "@/domain/people";
import { DAY } from "@/domain/time";
import type { Context } from "@/server/context";
import { type Db, perHandle, prepared } from "@/server/db/database";
import { tokens, users } from "@/server/db/schema/users";
import { Refusal } from "@/server/http/refusals";

const TOKEN_LIFE = 90 * DAY;

export interface Caller {
  id: string;
  role: Role | null;
  tokenHash: string;
}

const hashOf = (token: string) => createHash("sha256").update(token).digest("base64url");

export const bearerOf = (header: string | undefined) => /^Bearer +(\S+)$/i.exec(header ?? "")?.[1];

export const signedOut = () => new Refusal(401, "signed_out", "Sign in to continue.");

export async function issueToken(db: Db, userId: string, now: number) {
  const token = randomBytes(32).toString("base64url");
  await db.insert(tokens).values({ hash: hashOf(token), userId, expiresAt: now + TOKEN_LIFE });
  return token;
}

// The subquery hides the list's length from the planner, as `pageLimit` hides a limit.
const isAskedFor = sql`${tokens.hash} = any((select ${sql.placeholder("hashes")}::text[])::text[])`;

const findTokens = prepared((db) =>
  db
    .select({ hash: tokens.hash, id: users.id, role: users.role, expiresAt: tokens.expiresAt })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(and(isAskedFor, isNull(users.deletedAt)))
    .prepare("find_tokens"),
);

/** Requests that arrive together share one look-up. Nothing is kept, so a sign-out counts at once. */
const tokenFinder = perHandle(
  (db) =>
    new DataLoader(
      async (hashes: readonly string[]) => {
        const found = await findTokens(db).execute({ hashes });
        return hashes.map((hash) => found.find((token) => token.hash === hash));
      },
      { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 },
    ),
);

export async function authenticate(
  { db, clock }: Context,
  token: string | undefined,
): Promise<Caller> {
  if (!token) throw signedOut();
  const hash = hashOf(token);
  const now = clock.now();
  const found = await tokenFinder(db).load(hash);
  if (!found || found.expiresAt <= now) throw signedOut();
  if (found.expiresAt <= now + TOKEN_LIFE - DAY) {
    await db
      .update(tokens)
      .set({ expiresAt: now + TOKEN_LIFE })
      .where(eq(tokens.hash, hash));
  }
  return { id: found.id, role: found.role, tokenHash: hash };
}
