import { lte } from "drizzle-orm";
import { DAY, HOUR } from "@/domain/time";
import { signInCodes, tokens } from "@/server/db/schema/users";
import type { DueWork } from "@/server/jobs/runner";

export const expiredSignIns: DueWork = {
  name: "expired sign-ins",
  everyMs: HOUR,
  async run({ db, clock, mode }) {
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
    // The demo's clock can come back, and its sign-ins with it.
    if (mode === "live") await db.delete(tokens).where(lte(tokens.expiresAt, clock.now() - DAY));
    return 0;
  },
};
