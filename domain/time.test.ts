import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { dateOf, HOUR, isLocalDate, iso, ZONE } from "./time";
import { dayLabel, durationLabel, whenLabel } from "./wording";

test("iso writes any instant as toISOString does", () => {
  const instants = [0, -1, 0.9, -0.9, 999, 59_999, 86_399_999, 10 ** 14, 8.64e15, -8.64e15];
  for (let step = 0; step < 70_000; step++) instants.push(1.8e12 + step * 7_200_001 + 0.5);
  expect(instants.filter((instant) => iso(instant) !== new Date(instant).toISOString())).toEqual(
    [],
  );
  expect(() => iso(NaN)).toThrow(RangeError);
});

test("every hour of a year, and the moment before it, falls on its San Diego date", () => {
  const wrong = [];
  for (let hour = Date.UTC(2027, 0); hour < Date.UTC(2028, 0); hour += HOUR) {
    for (const instant of [hour - 1, hour]) {
      if (dateOf(instant) !== DateTime.fromMillis(instant, { zone: ZONE }).toISODate())
        wrong.push(instant);
    }
  }
  expect(wrong).toEqual([]);
});

test("only real dates are dates", () => {
  const typed = ["2028-02-29", "2027-02-29", "2027-13-01", "2027-1-1", "0000-01-01", "tomorrow"];
  expect(typed.filter(isLocalDate)).toEqual(["2028-02-29"]);
});

test("labels are in San Diego time, whatever this machine's zone", () => {
  expect(whenLabel("2027-06-16T00:30:00Z")).toBe("Tue, Jun 15 at 5:30 PM");
  expect(dayLabel("2027-06-15")).toBe("Tue, Jun 15");
  expect([45, 120, 90].map(durationLabel)).toEqual(["45 min", "2 h", "1 h 30 min"]);
});
