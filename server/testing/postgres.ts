import { randomUUID } from "node:crypto";
import pg from "pg";

/** Runs one statement, and gives its rows. */
export async function query(url, statement, values = undefined) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes a database in the tests' PostgreSQL, and gives its URL. It is empty, or a template's copy. */
export async function createDatabase({
  cluster = process.env.TEST_POSTGRES_URL,
  name = `test_${randomUUID().replaceAll("-", "")}`,
  template = "template0",
} = {}) {
  await query(cluster, `create database ${name} template ${template}`);
  return new URL(name, cluster).href;
}
