import { DrizzleQueryError } from "drizzle-orm";
import { type Logger, pino } from "pino";

export type Log = Logger;

export const createLog = (level: string): Log => pino({ level, base: null });

/** An error, fit for a log. A failed query's message quotes its parameters, so it is left out. */
export function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { error: typeof error };
  if (error instanceof DrizzleQueryError) {
    const { code, constraint } = (error.cause ?? {}) as { code?: string; constraint?: string };
    return { error: "query failed", code, constraint, query: error.query.slice(0, 300) };
  }
  return { error: error.stack };
}
