import { PGlite } from "@electric-sql/pglite";
import { expect, test } from "vitest";
import { tidy } from "./upkeep";

test("only tables that have changed much are vacuumed, and only once", async () => {
  const client = await PGlite.create();
  await client.exec(`
    create table busy as select generate_series(1, 2000) as n;
    create table quiet as select 1 as n;
    update busy set n = n + 1;
  `);
  expect(await tidy(client)).toEqual(["busy"]);
  expect(await tidy(client)).toEqual([]);
  await client.close();
});
