import { expect, test } from "vitest";
import { addDays, dateOf, dayOn } from "@/domain/time";
import { tidesOn } from "./predict";

const year = Array.from({ length: 365 }, (_, offset) => addDays("2027-01-01", offset));

test("a year's lower lows average near zero, as heights above mean lower low water must", () => {
  const lowerLows = year.map((date) =>
    Math.min(...tidesOn(dayOn(date)).tides.map(({ heightFt }) => heightFt)),
  );
  expect(Math.abs(lowerLows.reduce((sum, height) => sum + height) / 365)).toBeLessThan(0.3);
});

test("highs and lows alternate, each on its own San Diego date", () => {
  const tides = year.flatMap((date) =>
    tidesOn(dayOn(date)).tides.map((tide) => ({ ...tide, date })),
  );
  expect(tides.filter(({ at, date }) => dateOf(Date.parse(at)) !== date)).toEqual([]);
  expect(tides.filter(({ kind }, index) => kind === tides[index - 1]?.kind)).toEqual([]);
});

test("the curve lies on the half hours, and says truly whether it is rising", () => {
  for (const date of year) {
    const { curve } = tidesOn(dayOn(date));
    expect(curve.map(({ at }) => at.slice(14, 19))).toEqual(
      Array(16).fill(["00:00", "30:00"]).flat(),
    );
    const wrong = curve.slice(0, -1).filter(({ rising, heightFt }, index) => {
      const change = curve[index + 1].heightFt - heightFt;
      return Math.abs(change) > 0.25 && rising !== change > 0;
    });
    expect(wrong).toEqual([]);
  }
});
