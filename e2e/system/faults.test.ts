import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { HOUR } from "@/domain/time";
import { query } from "@/server/testing/postgres";
import { at } from "@/server/testing/time";
import { crowd } from "../testing/crowd";
import { DEMO_START } from "../testing/demo";
import { demoOn, sharedPostgres } from "../testing/system";
import { visibleVendor } from "../testing/vendors";

const KILLS = Number(process.env.FAULT_KILLS ?? 6);
const TIME_LIMIT_MS = 240_000 + KILLS * 15_000;

const postgres = sharedPostgres();

/** What the processor must have done for an $88 session, by where its booking has come to rest. */
const RIGHT_MONEY = {
  none: ["authorize 8800, release 8800"],
  declined: ["authorize 8800, release 8800"],
  cancelled: ["authorize 8800, release 8800", "authorize 8800, capture 8800, refund 8800"],
  completed: ["authorize 8800, capture 8800, payout 8000"],
};

const several = (count, make) => Promise.all(Array.from({ length: count }, make));

test(
  `nothing acknowledged is lost over ${KILLS} kills and a PostgreSQL crash`,
  async () => {
    const storage = await postgres.newStorage();
    const clockOffset = at(DEMO_START) - Date.now();
    const start = () => demoOn(storage, new Date(Date.now() + clockOffset).toISOString());
    const servers = await several(2, start);
    const vendors = await several(8, () => visibleVendor(servers[0]));
    const surfers = await several(12, () => servers[1].newSurfer());

    const { told, keepBusy } = crowd(servers);
    const closingTime = new AbortController();
    onTestFinished(() => closingTime.abort());
    const busy = Promise.all(surfers.map((one) => keepBusy(one, vendors, closingTime.signal)));

    for (let kill = 0; kill < KILLS; kill++) {
      const target = told.bookings.size + 5;
      while (told.bookings.size < target && !closingTime.signal.aborted) await sleep(20);
      if (kill === Math.floor(KILLS / 2)) {
        await postgres.crash();
        await postgres.start();
      }
      await servers[kill % 2].stop("SIGKILL");
      expect(servers[kill % 2].output()).not.toMatch(/unexpected error|unhandled error/);
      servers[kill % 2] = await start();
    }
    closingTime.abort();
    await busy;
    expect(told.faults).toEqual([]);

    const [server] = servers;
    await servers[1].stop();
    await server.setClock(Date.now() + clockOffset + 2 * HOUR);
    const rows = (statement) => query(storage.DATABASE_URL, statement);
    const statuses = async () =>
      new Map((await rows("select id, status from bookings")).map((row) => [row.id, row.status]));

    const stored = await statuses();
    for (const [id, { status }] of told.bookings) {
      expect(stored.get(id)).toEqual(status ?? expect.any(String));
    }
    expect(stored.size, "bookings that nobody was told of").toBe(told.bookings.size);
    const messages = (await rows("select id from messages")).map(({ id }) => id);
    expect(messages.sort()).toEqual(told.messages.sort());

    // Every session ends, then every payout falls due.
    await server.setClock("2027-05-01 08:00");
    await server.setClock("2027-05-10 08:00");
    const { items: theirs } = await server.anonymous.get("/demo/payments");
    const ours = await rows(`
      select booking_id as "bookingId", kind as op, amount_cents as "amountCents"
      from payment_operations where state <> 'refused'
    `);
    const sorted = (record) =>
      record.map((row) => `${row.bookingId} ${row.op} ${row.amountCents}`).sort();
    expect(sorted(theirs)).toEqual(sorted(ours));

    const final = await statuses();
    for (const id of new Set([...final.keys(), ...theirs.map((row) => row.bookingId)])) {
      const moves = theirs.filter((row) => row.bookingId === id);
      expect(RIGHT_MONEY[final.get(id) ?? "none"]).toContain(
        moves.map(({ op, amountCents }) => `${op} ${amountCents}`).join(", "),
      );
    }
    console.log(
      `${KILLS} kills cut ${told.interruptions} requests short. ${stored.size} bookings, ` +
        `${messages.length} messages and ${theirs.length} money moves all agree.`,
    );
  },
  TIME_LIMIT_MS,
);
