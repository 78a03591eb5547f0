import { type Placeholder, type SQL, sql } from "drizzle-orm";

// A page is read fastest by walking an index in order until it is full. These keep PostgreSQL to
// that plan, and let it reuse the plan from one request to the next.

/**
 * The placeholder `limit`, hidden from the planner. Shown a small limit, it finds each fresh plan
 * cheaper than the saved one, and plans every request anew. Drizzle's `limit` takes any SQL.
 */
export const pageLimit = sql`(select ${sql.placeholder("limit")}::int)` as unknown as Placeholder;

/**
 * A filter to test row by row. The planner would guess that next to nothing passes it, and so
 * fetch and sort every candidate. Of a `case` it assumes that half do.
 */
export const rowByRow = (filter: SQL | undefined) =>
  sql`case when ${filter} then true else false end`;
