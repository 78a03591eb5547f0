import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { serveChat } from "./chat/events";
import type { Context } from "./context";
import { createApp } from "./http/app";
import type { Handlers } from "./http/handler";
import { createRateLimiter, noLimits } from "./http/rateLimits";
import { dueWork } from "./jobs/dueWork";
import { createRunner, type DueWork, type Runner } from "./jobs/runner";
import { guardSockets } from "./live/handshake";
import { createSockets } from "./live/sockets";
import { handlers } from "./routes";

/** What a mode supplies. The rest of the server is the same in both. */
export interface ServerParts extends Omit<Context, "db" | "io" | "limit"> {
  extraHandlers?: (runner: Runner) => Handlers;
  extraWork?: DueWork[];
}

/** Listens, and owns the database from here on. Due work starts with `runner.start()`. */
export async function listen({ extraHandlers, extraWork = [], ...parts }: ServerParts) {
  const { database, settings, log } = parts;
  const ctx: Context = {
    ...parts,
    db: database.db,
    io: createSockets(database, log),
    limit: settings.rateLimits ? createRateLimiter(database) : noLimits,
  };
  const runner = createRunner(ctx, [...dueWork, ...extraWork]);
  const http = createServer(createApp(ctx, { ...handlers, ...extraHandlers?.(runner) }));
  ctx.io.attach(http);
  guardSockets(ctx);
  serveChat(ctx);
  await once(http.listen(settings.port, settings.host), "listening");

  return {
    ctx,
    runner,
    port: (http.address() as AddressInfo).port,
    async close() {
      await Promise.all([ctx.io.close(), runner.stop()]);
      await database.close();
    },
  };
}
export type RunningServer = Awaited<ReturnType<typeof listen>>;
