import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { pathWithPostgres } from "@/scripts/lib/postgres.mjs";
import { beachNamed } from "@/server/testing/market";
import { isoAt } from "@/server/testing/time";
import { HISTORY_ENDS, makeHistory, readHistory } from "../testing/history";
import { runLineup } from "../testing/lineup";
import { demoOn, sharedPostgres, tempFolder } from "../testing/system";

const RELEASES = "e2e/releases";

const postgres = sharedPostgres();
const lineup = (args, storage) => runLineup(args, { ...storage, PATH: pathWithPostgres() });
const refusal = (reason) => ({ code: 1, output: expect.stringContaining(reason) });

/** Restores into a new installation, which must show the same history and carry on from it. */
async function expectToRestore(folder, { tokens, history }) {
  const storage = await postgres.newStorage();
  expect(await lineup(["restore", folder], storage)).toMatchObject({ code: 0 });
  const server = await demoOn(storage, isoAt(HISTORY_ENDS));
  expect(await readHistory(server, tokens)).toEqual(history);
  expect(await beachNamed(server.as(tokens.surfer))).toMatchObject({ vendorCount: 1 });
  const { id: vendorId } = await server.as(tokens.vendor).get("/me");
  const { starCounts } = await server.as(tokens.surfer).get(`/vendors/${vendorId}/reviews`);
  expect(starCounts).toEqual([0, 0, 0, 0, 1]);

  const idOf = (status) => history.bookings.find((booking) => booking.status === status).id;
  await server.as(tokens.vendor).post(`/bookings/${idOf("requested")}/accept`);
  await server.setClock("2027-03-08 08:00");
  expect(await server.payments(idOf("requested"))).toEqual(["authorize 13200", "capture 13200"]);
  expect((await server.payments(idOf("completed"))).at(-1)).toBe("payout 12000");
  return server;
}

test("a backup of a running server restores its database and media elsewhere", async () => {
  const storage = await postgres.newStorage();
  const server = await demoOn(storage);
  const tokens = await makeHistory(server);
  const history = await readHistory(server, tokens);
  const folder = join(await tempFolder(), "backup");
  writeFileSync(join(storage.DATA_DIR, "terms.html"), "<p>Our own terms</p>");

  expect(await lineup(["backup", folder], storage)).toMatchObject({ code: 0 });
  const restored = await expectToRestore(folder, { tokens, history });
  expect(await restored.anonymous.get("/legal/terms")).toBe("<p>Our own terms</p>");

  expect(await lineup(["backup", folder], storage)).toEqual(refusal("is not empty"));
  expect(await lineup(["restore", folder], storage)).toEqual(refusal("is not empty"));
  expect(await lineup(["restore", await tempFolder()], storage)).toEqual(refusal("not a finished"));
}, 180_000);

test.each(readdirSync(RELEASES))(
  "the data of release %s still opens",
  (release) => {
    const folder = join(RELEASES, release);
    return expectToRestore(folder, JSON.parse(readFileSync(join(folder, "expected.json"), "utf8")));
  },
  180_000,
);
