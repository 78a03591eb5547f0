import type { Topic } from "@/domain/wire/events";
import type { CodeCourier } from "./auth/codes";
import type { Clock } from "./clock";
import type { Database, Db } from "./db/database";
import type { Mode } from "./db/install";
import type { RateLimiter } from "./http/rateLimits";
import { announce, type Sockets } from "./live/sockets";
import type { Log } from "./log";
import type { PaymentProcessor } from "./payments/processor";
import type { Settings } from "./settings";

/** Everything that a route or a job may reach. */
export interface Context {
  mode: Mode;
  settings: Settings;
  database: Database;
  db: Db;
  clock: Clock;
  log: Log;
  secret: string;
  processor: PaymentProcessor;
  codes: CodeCourier;
  io: Sockets;
  limit: RateLimiter;
}

export interface Tx {
  db: Db;
  now: number;
  /** After the commit, tells these users' apps to fetch these topics again. */
  changed(userIds: string[], ...topics: Topic[]): void;
}

export async function transact<Result>(ctx: Context, work: (tx: Tx) => Promise<Result>) {
  const changes = new Map<string, Set<Topic>>();
  const result = await ctx.database.transaction((db) =>
    work({
      db,
      now: ctx.clock.now(),
      changed(userIds, ...topics) {
        for (const id of userIds) changes.set(id, new Set([...(changes.get(id) ?? []), ...topics]));
      },
    }),
  );
  for (const [userId, topics] of changes) announce(ctx.io, userId, [...topics]);
  return result;
}
