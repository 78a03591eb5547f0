import { Body, Observer, SearchRiseSet } from "astronomy-engine";
import { expect, test } from "vitest";
import beaches from "@/server/beaches/san-diego.json";
import { daylightOn, isGoldenHour } from "./daylight";
import { addDays, dayOn, instantAt, iso } from "./time";

const shores = beaches.find(({ name }) => name === "La Jolla Shores");

test("sunrise and sunset are within 10 s of astronomy-engine, at every beach on every day of 2027", () => {
  let worst = 0;
  for (const beach of beaches) {
    const observer = new Observer(beach.lat, beach.lng, 0);
    for (let offset = 0; offset < 365; offset++) {
      const day = dayOn(addDays("2027-01-01", offset));
      const { sunriseAt, sunsetAt } = daylightOn(beach, day);
      const crossing = (direction) =>
        SearchRiseSet(Body.Sun, observer, direction, new Date(day.origin), 1).date;
      worst = Math.max(worst, Math.abs(crossing(1) - sunriseAt), Math.abs(crossing(-1) - sunsetAt));
    }
  }
  expect(worst).toBeLessThan(10_000);
});

test("a June sunset falls on the next UTC date", () => {
  expect(iso(daylightOn(shores, dayOn("2027-06-15")).sunsetAt)).toMatch(/^2027-06-16T02:5[89]/);
});

test("golden hour is the first and last hour of light", () => {
  const light = daylightOn(shores, dayOn("2027-06-15"));
  const golden = [6, 6.5, 7, 18.5, 19].map((hour) =>
    isGoldenHour(instantAt("2027-06-15", hour * 60), light),
  );
  expect(golden).toEqual([true, true, false, false, true]);
});
