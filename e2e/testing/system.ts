import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { io } from "socket.io-client";
import { afterAll, beforeAll, onTestFinished } from "vitest";
import { startPostgres } from "@/scripts/lib/postgres.mjs";
import { createDatabase } from "@/server/testing/postgres";
import { isoAt } from "@/server/testing/time";
import { DEMO_START } from "./demo";
import { startLineup } from "./lineup";

/** An empty folder that lasts for this test. */
export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), "lineup-system-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** Kills this server when the test ends, however it ends. */
export function forThisTest(server) {
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

/** One PostgreSQL for a test file, which its tests may crash and start again. */
export function sharedPostgres() {
  const postgres = {
    newDatabase: () => createDatabase({ cluster: postgres.url }),
    /** The settings that the servers of one new installation share. */
    newStorage: async () => ({
      DATABASE_URL: await postgres.newDatabase(),
      DATA_DIR: await tempFolder(),
    }),
  };
  beforeAll(async () => void Object.assign(postgres, await startPostgres()));
  afterAll(() => postgres.remove?.());
  return postgres;
}

/** A demo with no sample data and no rate limits, for this test. */
export async function demoOn(settings, now = isoAt(DEMO_START)) {
  const all = { DEMO_SEED: "none", RATE_LIMITS: "off", ...settings };
  return forThisTest(await startLineup(["demo", "--now", now], all));
}

export const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

export const socketTo = (server, user, options = {}) =>
  io(server.url, {
    auth: { token: user.token },
    transports: ["websocket"],
    forceNew: true,
    ...options,
  });

/** A connected socket that lasts for this test. */
export async function connect(server, user) {
  const socket = socketTo(server, user, { reconnectionDelayMax: 1000 });
  onTestFinished(() => void socket.close());
  await next(socket, "connect");
  return socket;
}

/** Sends a message, and gives its acknowledgement. */
export function say(socket, threadId, body, id = randomUUID()) {
  socket.emit("message:send", { id, threadId, body });
  return next(socket, "message:ack");
}
