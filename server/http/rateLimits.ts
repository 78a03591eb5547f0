import { createHash } from "node:crypto";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "@/server/db/database";
import { Refusal } from "./refusals";

const LIMITS = {
  codesPerEmail: { points: 10, minutes: 60, of: "sign-in codes for one email" },
  mailedCodes: { points: 30, minutes: 24 * 60, of: "sign-in codes for one email" },
  signInsPerAddress: { points: 300, minutes: 10, of: "sign-in attempts from one network" },
  holds: { points: 60, minutes: 10, of: "booking attempts" },
  messages: { points: 300, minutes: 1, of: "messages" },
  uploads: { points: 600, minutes: 60, of: "uploads" },
  reports: { points: 30, minutes: 60, of: "reports" },
};

const span = (minutes: number) =>
  minutes > 120 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;

/** Counts one use, and throws a 429 once the limit is passed. */
export type RateLimiter = (limit: keyof typeof LIMITS, who: string) => Promise<void>;

export const noLimits: RateLimiter = async () => undefined;

/** Counts live in PostgreSQL, where all servers see them. The embedded database has one server. */
export function createRateLimiter({ pool }: Database): RateLimiter {
  const limiters = new Map(
    Object.entries(LIMITS).map(([keyPrefix, { points, minutes }]) => {
      const rate = { keyPrefix, points, duration: minutes * 60 };
      const store = {
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
      };
      return [
        keyPrefix,
        pool ? new RateLimiterPostgres({ ...rate, ...store }) : new RateLimiterMemory(rate),
      ];
    }),
  );
  return async (limit, who) => {
    try {
      await limiters.get(limit)?.consume(createHash("sha256").update(who).digest("base64url"));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const { points, minutes, of } = LIMITS[limit];
      const wait = span(Math.ceil(error.msBeforeNext / 60_000));
      const message = `The limit is ${points} ${of} in ${span(minutes)}. Try again in ${wait}.`;
      throw new Refusal(429, "too_fast", message);
    }
  };
}
