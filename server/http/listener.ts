import { createServer, type RequestListener, type Server } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { HOUR } from "@/domain/time";

/** Longer than a request can wait on the processor. */
const GRACE_MS = 15_000;
const SWEEP_MS = 50;

export const createListener = (app: RequestListener) =>
  createServer(
    {
      // Node's five minutes are too short for a 200 MiB clip from a phone.
      requestTimeout: HOUR,
      // A proxy reuses an idle connection for up to a minute, so it must be the one to hang up.
      keepAliveTimeout: 65_000,
    },
    app,
  );

/** While a server closes, ends each connection once its request is answered, and all in the end. */
export async function drain(http: Server, closing: Promise<unknown>) {
  const closed = closing.then(() => true);
  for (let waited = 0; waited < GRACE_MS; waited += SWEEP_MS) {
    if (await Promise.race([closed, sleep(SWEEP_MS, false)])) return;
    http.closeIdleConnections();
  }
  http.closeAllConnections();
}
