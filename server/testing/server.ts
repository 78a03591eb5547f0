import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { io } from "socket.io-client";
import { afterAll, beforeAll, vi } from "vitest";
import { listenAsDemo } from "@/server/demo/start";
import { clientFor } from "./client";
import { openTestDatabase } from "./database";
import { at } from "./time";

/** A Monday, well before the clock changes and the summer dates that tests use. */
export const TEST_START = at("2027-03-01 08:00");

/** A demo server on a free port. Due work runs only on `setClock` or `runner.runDue()`. */
export async function startTestServer({
  seed = "none",
  now = TEST_START,
  database,
  ...overrides
} = {}) {
  const dataDir = overrides.dataDir ?? (await mkdtemp(join(tmpdir(), "lineup-test-")));
  const settings = {
    host: "127.0.0.1",
    port: 0,
    supportEmail: "support@example.com",
    rateLimits: false,
    logLevel: "error",
    ...overrides,
    dataDir,
  };
  const server = await listenAsDemo(settings, {
    seed,
    now,
    database: database ?? (await openTestDatabase()),
  });
  const url = `http://127.0.0.1:${server.port}`;
  const sockets = [];
  const broadcast = vi.spyOn(server.ctx.io.sockets.adapter, "broadcast");
  return {
    ...server,
    ...clientFor(url),
    url,
    /** A socket of this user's, not yet awaited. */
    connect(user, options = {}) {
      const socket = io(url, {
        auth: { token: user.token },
        transports: ["websocket"],
        forceNew: true,
        reconnection: false,
        ...options,
      });
      sockets.push(socket);
      return socket;
    },
    /** On PostgreSQL each broadcast waits for a query, so replies and later ones can overtake it. */
    broadcastsSent: () => Promise.all(broadcast.mock.results.map(({ value }) => value)),
    async close() {
      for (const socket of sockets) socket.close();
      await server.close();
      if (!overrides.dataDir) await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** One server for a test file. Tests keep apart by making their own people. */
export function sharedTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close?.());
  return server;
}
