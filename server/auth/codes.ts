import { createHmac, randomInt } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { CODE_LIFE_MIN } from "@/domain/limits";
import { MINUTE } from "@/domain/time";
import type { Context } from "@/server/context";
import { signInCodes } from "@/server/db/schema/users";

const MAX_TRIES = 5;

/** How a person proves that an email address is theirs. */
export interface CodeCourier {
  send(ctx: Context, email: string): Promise<void>;
  redeem(ctx: Context, email: string, code: string): Promise<boolean>;
}

const hashOf = ({ secret }: Context, email: string, code: string) =>
  createHmac("sha256", secret).update(`code:${email}:${code}`).digest("base64url");

/** Random, single-use codes, stored hashed. A new code replaces the last. */
export const oneTimeCodes = (
  deliver: (email: string, code: string) => Promise<void>,
): CodeCourier => ({
  async send(ctx, email) {
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    const fresh = {
      hash: hashOf(ctx, email, code),
      tries: 0,
      expiresAt: ctx.clock.now() + CODE_LIFE_MIN * MINUTE,
    };
    await ctx.db
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
    await deliver(email, code);
  },

  async redeem(ctx, email, code) {
    const isRight = eq(signInCodes.hash, hashOf(ctx, email, code));
    // One statement counts the try and spends a right code, so parallel guesses gain nothing.
    const [attempt] = await ctx.db
      .update(signInCodes)
      .set({ tries: sql`case when ${isRight} then ${MAX_TRIES} else ${signInCodes.tries} + 1 end` })
      .where(
        and(
          eq(signInCodes.email, email),
          lt(signInCodes.tries, MAX_TRIES),
          gt(signInCodes.expiresAt, ctx.clock.now()),
        ),
      )
      .returning({ right: sql<boolean>`${isRight}` });
    return attempt?.right ?? false;
  },
});
