import type { Pool, PoolClient } from "pg";

/**
 * Lends the pool to Socket.IO's adapter, which keeps one connection to hear the other servers on.
 * The adapter replaces that connection when it is lost, but never gives the dead one back, and
 * says nothing of the events that it missed. `onRestored` is called once it can hear again.
 */
export function createRelay(pool: Pool, onRestored: () => void) {
  let closed = false;
  let heardBefore = false;
  let announce: () => void;
  const listening = new Promise<void>((resolve) => (announce = resolve));

  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    if (closed) {
      client.release();
      // A refusal would only make the adapter try again.
      return new Promise(() => undefined);
    }
    client.once("end", () => client.release(true));
    // Its only query is LISTEN.
    client.once("drain", () => {
      if (heardBefore) onRestored();
      heardBefore = true;
      announce();
    });
    return client;
  }

  return {
    pool: { connect, query: pool.query.bind(pool) } as Pool,
    listening,
    close() {
      closed = true;
    },
  };
}
