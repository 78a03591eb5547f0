import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { serveChat } from "./chat/events";
import type { Context } from "./context";
import { createRelay } from "./db/relay";
import { createApp } from "./http/app";
import type { Handlers } from "./http/handler";
import { createListener, drain } from "./http/listener";
import { createRateLimiter, noLimits } from "./http/rateLimits";
import { dueWork } from "./jobs/dueWork";
import { createRunner, type DueWork, type Runner } from "./jobs/runner";
import { guardSockets } from "./live/handshake";
import { createSockets } from "./live/sockets";
import { recoverPayments } from "./payments/operations";
import { handlers } from "./routes";

/** What a mode supplies. The rest of the server is the same in both. */
export interface ServerParts extends Omit<Context, "db" | "io" | "limit"> {
  extraHandlers?: (runner: Runner) => Handlers;
  extraWork?: DueWork[];
}

/** Listens, and owns the database from here on. Due work starts with `runner.start()`. */
export async function listen({ extraHandlers, extraWork = [], ...parts }: ServerParts) {
  const { database, settings, log } = parts;
  // Apps that may have missed an event are made to connect again, which makes them catch up.
  const relay =
    database.pool &&
    createRelay(database.pool, () => ctx.io.of("/").sockets.forEach(({ conn }) => conn.close()));
  const ctx: Context = {
    ...parts,
    db: database.db,
    io: createSockets({ ...database, pool: relay?.pool }, log),
    limit: settings.rateLimits ? createRateLimiter(database) : noLimits,
  };
  const runner = createRunner(ctx, [...dueWork, ...extraWork]);
  const http = createListener(createApp(ctx, { ...handlers, ...extraHandlers?.(runner) }));
  ctx.io.attach(http);
  guardSockets(ctx);
  serveChat(ctx);
  await recoverPayments(ctx);
  await relay?.listening;
  await once(http.listen(settings.port, settings.host), "listening");

  return {
    ctx,
    runner,
    port: (http.address() as AddressInfo).port,
    async close() {
      relay?.close();
      await Promise.all([drain(http, ctx.io.close()), runner.stop()]);
      await database.close();
    },
  };
}
export type RunningServer = Awaited<ReturnType<typeof listen>>;
