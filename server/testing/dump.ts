import { sql } from "drizzle-orm";

/** Every row of every table as text, by table name. */
export async function dumpTables({ ctx: { db } }): Promise<Record<string, string[]>> {
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const dump = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(
      sql`select each::text as line from ${sql.identifier(tablename)} each order by 1`,
    );
    dump[tablename] = rows.map(({ line }) => line);
  }
  return dump;
}
