import fc from "fast-check";
import { DateTime } from "luxon";
import { describe, expect, test } from "vitest";
import { at } from "@/server/testing/time";
import { daylightOn } from "./daylight";
import { checkSeries, proposeSeries } from "./series";
import { firstOpening, isOpenStart, openDays } from "./slots";
import { addDays, DAY, dayOn, iso, MINUTE, ZONE } from "./time";
import { timeLabel } from "./wording";

const beach = { lat: 32.8584, lng: -117.2568 };
const free = { blackouts: [], busy: [], noticeMin: 0, bufferMin: 0 };
const daily = (fromHour, toHour) => ({
  ...free,
  rules: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    startMin: fromHour * 60,
    endMin: toHour * 60,
  })),
});
const startsOn = (agenda, date, durationMin, now = at(`${date} 00:00`) - DAY) =>
  openDays(agenda, { beach, durationMin, now }, date, date)[0].starts;

test.each([
  ["2027-03-14", "20:00"],
  ["2027-11-07", "21:00"],
])("on the clock-change day %s, 13:00 is %sZ", (date, utc) => {
  const sunday = { ...free, rules: [{ weekday: 0, startMin: 780, endMin: 960 }] };
  expect(iso(startsOn(sunday, date, 60)[0])).toBe(`${date}T${utc}:00.000Z`);
});

test.each([
  ["2027-06-15", "6:00 AM", "5:30 PM"],
  ["2027-08-04", "6:30 AM", "5:30 PM"],
])("on %s, two-hour starts run from %s to %s", (date, first, last) => {
  const starts = startsOn(daily(5, 21), date, 120).map(timeLabel);
  expect([starts[0], starts.at(-1)]).toEqual([first, last]);
});

test("past times are not offered", () => {
  const starts = startsOn(daily(8, 12), "2027-06-15", 60, at("2027-06-15 10:10"));
  expect(starts.map(timeLabel)).toEqual(["10:30 AM", "11:00 AM"]);
});

test("today + 60 is the last bookable date", () => {
  const days = openDays(
    daily(8, 12),
    { beach, durationMin: 60, now: at("2027-03-01 23:59") },
    "2027-04-30",
    "2027-05-01",
  );
  expect(days.map(({ starts }) => starts.length)).toEqual([7, 0]);
});

/** The rules read literally, a minute at a time, with none of the real code's interval arithmetic. */
function bruteForce({ rules, blackouts, busy, noticeMin, bufferMin }, durationMin, now, date) {
  const midnight = DateTime.fromISO(date, { zone: ZONE });
  const lastDate = DateTime.fromMillis(now, { zone: ZONE }).plus({ days: 60 }).toISODate();
  if (date > lastDate || blackouts.includes(date)) return [];
  const { sunriseAt, sunsetAt } = daylightOn(beach, dayOn(date));
  const windows = rules.filter(({ weekday }) => weekday === midnight.weekday % 7);
  const starts = [];
  for (let minute = 0; minute < 1440; minute += 30) {
    const start = midnight.set({ hour: Math.floor(minute / 60), minute: minute % 60 }).toMillis();
    let open = start > now && start >= now + noticeMin * MINUTE;
    open &&= start >= sunriseAt && start + durationMin * MINUTE <= sunsetAt;
    for (let into = 0; open && into < durationMin; into++) {
      const instant = start + into * MINUTE;
      open =
        windows.some(
          ({ startMin, endMin }) => startMin <= minute + into && minute + into < endMin,
        ) &&
        !busy.some(
          ([from, to]) => from - bufferMin * MINUTE <= instant && instant < to + bufferMin * MINUTE,
        );
    }
    if (open) starts.push(start);
  }
  return starts;
}

const between = (min, max) => fc.integer({ min, max });
const sometimes = (arbitrary) => fc.oneof(fc.constant(0), arbitrary);
const wallMinute = fc.oneof(
  between(0, 1440),
  between(0, 48).map((step) => step * 30),
);

const scenario = fc
  .record({
    first: fc.oneof(
      fc.constantFrom("2027-03-13", "2027-11-06"),
      between(0, 365).map((n) => addDays("2027-01-01", n)),
    ),
    minutesEarlier: fc.oneof(
      between(-1440, 2880),
      between(58 * 1440, 61 * 1440),
      between(-48, 0).map((n) => n * 30),
    ),
    durationMin: between(2, 8).map((steps) => steps * 30),
    windows: fc.array(fc.tuple(between(0, 6), wallMinute, wallMinute), {
      maxLength: 30,
      size: "max",
    }),
    blackouts: fc.array(between(0, 8), { maxLength: 2 }),
    bookings: fc.array(fc.tuple(between(0, 3 * 48), between(2, 8)), { maxLength: 10 }),
    noticeMin: sometimes(between(0, 2880)),
    bufferMin: sometimes(fc.oneof(between(0, 240), fc.constantFrom(30, 60))),
  })
  .map(({ first, minutesEarlier, durationMin, windows, blackouts, bookings, ...pace }) => {
    const origin = at(`${first} 00:00`);
    const agenda = {
      ...pace,
      rules: windows.map(([weekday, a, b]) => ({
        weekday,
        startMin: Math.min(a, b),
        endMin: Math.max(a, b),
      })),
      blackouts: blackouts.map((offset) => addDays(first, offset)),
      busy: bookings.map(([step, steps]) => [
        origin + step * 30 * MINUTE,
        origin + (step + steps) * 30 * MINUTE,
      ]),
    };
    return { agenda, durationMin, now: origin - minutesEarlier * MINUTE, first };
  });

test("slots equal a brute-force model, with notice and buffers, and so do the checks built on them", () => {
  let offered = 0;
  fc.assert(
    fc.property(scenario, ({ agenda, durationMin, now, first }) => {
      const request = { beach, durationMin, now };
      for (const { date, starts } of openDays(agenda, request, first, addDays(first, 2))) {
        expect(starts).toEqual(bruteForce(agenda, durationMin, now, date));
        expect(firstOpening(agenda, [beach], now, date)?.startAt).toBe(
          bruteForce(agenda, 60, now, date)[0],
        );
        const quarters = Array.from(
          { length: 64 },
          (_, n) => at(`${date} 05:00`) + n * 15 * MINUTE,
        );
        expect(quarters.filter((start) => isOpenStart(agenda, request, start))).toEqual(starts);
        offered += starts.length;
      }
    }),
    { seed: 2027, numRuns: 300 },
  );
  expect(offered).toBeGreaterThan(1000);
});

describe("a series", () => {
  const terms = { durationMin: 60, bufferMin: 0 };
  const days = openDays(
    daily(0, 24),
    { beach, durationMin: 60, now: at("2027-10-20 08:00") },
    "2027-10-20",
    "2027-12-19",
  );

  test("keeps its wall-clock time across a clock change", () => {
    const starts = proposeSeries(at("2027-10-31 09:00"), 3, "weekly");
    expect(starts.map((start) => iso(start).slice(11, 16))).toEqual(["16:00", "17:00", "17:00"]);
  });

  test("marks a lesson that ends after sunset, and offers the nearest open time", () => {
    expect(checkSeries(proposeSeries(at("2027-10-24 16:00"), 3, "weekly"), days, terms)).toEqual([
      { startAt: at("2027-10-24 16:00") },
      { startAt: at("2027-10-31 16:00") },
      {
        startAt: at("2027-11-07 16:00"),
        problem: "Ends after sunset",
        nearest: at("2027-11-07 15:30"),
      },
    ]);
  });

  test("tells a lesson on a date that has passed from one too far ahead", () => {
    const yesterday = at(`${addDays(days[0].date, -1)} 09:00`);
    expect(checkSeries([yesterday], days, terms)[0].problem).toBe("Already past");
  });

  test("offers lessons past the 60 days times that can all be taken together", () => {
    const checks = checkSeries(proposeSeries(at("2027-12-18 09:00"), 3, "weekly"), days, terms);
    expect(checks[2].problem).toBe("More than 60 days ahead");
    const fixed = checks.map(({ startAt, nearest }) => nearest ?? startAt);
    expect(checkSeries(fixed, days, terms)).toEqual(fixed.map((startAt) => ({ startAt })));
  });
});
