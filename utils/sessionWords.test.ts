import { DAY, HOUR, MINUTE } from "@/domain/time";
import { hoursLabel, stopwatchLabel, timeLeftLabel } from "./sessionWords";

it.each([
  [-5, "1 min"],
  [59.5 * MINUTE, "1 h"],
  [DAY, "24 h"],
  [DAY + 59 * MINUTE, "1 day"],
  [2 * DAY + 3 * HOUR, "2 days 3 h"],
])("says %d ms left as %s", (ms, label) => expect(timeLeftLabel(ms)).toBe(label));

it("names the half of the day once, unless a session crosses noon", () => {
  expect(hoursLabel({ startAt: "2027-06-03T16:00:00Z", durationMin: 90 })).toBe("9:00 – 10:30 AM");
  expect(hoursLabel({ startAt: "2027-06-03T18:00:00Z", durationMin: 60 })).toBe(
    "11:00 AM – 12:00 PM",
  );
});

it("never counts a hold below zero", () => {
  expect([545_000, 1, -1].map(stopwatchLabel)).toEqual(["9:05", "0:01", "0:00"]);
});
