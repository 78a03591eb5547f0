import fc from "fast-check";
import { expect, test } from "vitest";
import { dollars, parseDollars, quote } from "./money";

test.each([
  [8000, 90, 1, 12000, 1200],
  [7999, 90, 1, 11999, 1200],
  [7999, 90, 3, 35997, 3600],
  [4, 60, 1, 4, 0],
  [5, 60, 1, 5, 1],
])(
  "%i cents an hour for %i min, %i times, is %i plus %i",
  (rate, minutes, lessons, priceCents, feeCents) => {
    expect(quote(rate, minutes, lessons)).toEqual({
      priceCents,
      feeCents,
      totalCents: priceCents + feeCents,
    });
  },
);

test.each([
  ["80", 8000],
  [" $ 80 ", 8000],
  ["80$", 8000],
  ["79.99", 7999],
  ["79,99", 7999],
  ["79.9", 7990],
  ["1,200", 120000],
  ["$1,200.50", 120050],
  ["", undefined],
  ["-5", undefined],
  ["1e3", undefined],
  ["79.999", undefined],
  ["eighty", undefined],
])("a rate typed as %j reads as %s", (typed, cents) => {
  expect(parseDollars(typed)).toBe(cents);
});

test("any amount that we print reads back the same", () => {
  fc.assert(
    fc.property(fc.nat(1e9), (cents) => {
      expect(parseDollars(dollars(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});
