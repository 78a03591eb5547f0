import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { describeError, type Log } from "@/server/log";
import { migrationsFolder } from "@/server/paths";
import type { Database, Db } from "./database";

const MIGRATION_LOCK = 9410230;
const options = { casing: "snake_case" } as const;

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 20_000,
    idleTimeoutMillis: 300_000,
    // Notices a database that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on("error", (error) => log.warn(describeError(error), "lost a database connection"));
  // A connection that dies while checked out fails its query; unheard, it would also end the process.
  pool.on("connect", (client) => client.on("error", () => undefined));

  // One handle a connection, so that statements prepared in one transaction serve the next.
  const handles = new WeakMap<pg.PoolClient, Db>();
  async function transaction<Result>(work: (db: Db) => Promise<Result>) {
    const client = await pool.connect();
    const db = handles.get(client) ?? drizzle(client, options);
    handles.set(client, db);
    try {
      await client.query("begin");
      const result = await work(db);
      await client.query("commit");
      client.release();
      return result;
    } catch (error) {
      await client.query("rollback").then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
  }

  const migrator = await pool.connect();
  try {
    await migrator.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(migrator, options), { migrationsFolder });
  } finally {
    migrator.release(true);
  }

  return { db: drizzle(pool, options), transaction, pool, close: () => pool.end() };
}
