import { type Placeholder, sql } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { Pool } from "pg";
import { withRowReader } from "./rowReader";

export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Use only the handle that it gives: the embedded database has one connection, and would hang. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Present on PostgreSQL, where several servers may share the database. */
  pool?: Pool;
  close(): Promise<void>;
}

/** Makes something once for each handle. */
export function perHandle<Made>(make: (db: Db) => Made): (db: Db) => Made {
  const all = new WeakMap<Db, Made>();
  return (db) => {
    let made = all.get(db);
    if (!made) all.set(db, (made = make(db)));
    return made;
  };
}

/** Builds a statement once, so that a hot query is neither rebuilt nor replanned. */
export const prepared = <Statement>(build: (db: Db) => Statement) =>
  perHandle((db) => withRowReader(build(db)));

/** Values for a prepared insert, each under its column's name. Not for instants or JSON that may be null. */
export const placeholders = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder<string>(name)])) as Record<
    Name,
    Placeholder
  >;

/** A uuid that no row has, and that sorts before every other. */
export const NO_ID = "00000000-0000-0000-0000-000000000000";

/** The row of a statement that always returns one. */
export function only<Row>(rows: Row[]): Row {
  if (!rows[0]) throw new Error("Expected a row");
  return rows[0];
}

/** A LIKE pattern that finds this text literally, anywhere. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, "\\$&")}%`;
