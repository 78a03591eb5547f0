import seeded from "@/server/beaches/san-diego.json";
import { LABEL_HEIGHT, LABEL_WIDTH, layOutCoast, spread } from "./coastLayout";

const beaches = seeded.map((beach) => ({ ...beach, id: beach.name, vendorCount: 0 }));

test("spread centres a crowd on where it wanted to be, and leaves the rest alone", () => {
  expect(spread([0, 100, 100, 100, 300], 10)).toEqual([0, 90, 100, 110, 300]);
});

test.each([320, 390, 560])("at %i px every label is whole and overlaps nothing", (width) => {
  const twin = { ...beaches[0]!, id: "twin" };
  const mistyped = { ...twin, id: "mistyped", lat: -33, lng: 151 };
  const { pins, height, labelLeft } = layOutCoast([...beaches, twin, mistyped], width);

  expect(pins).toHaveLength(beaches.length + 2);
  expect(labelLeft + LABEL_WIDTH).toBeLessThan(width);
  expect(height).toBeLessThan(4000);
  let bottom = 0;
  for (const { x, labelY } of pins) {
    expect(x).toBeGreaterThan(0);
    expect(x).toBeLessThan(labelLeft);
    expect(labelY - LABEL_HEIGHT / 2).toBeGreaterThanOrEqual(bottom);
    bottom = labelY + LABEL_HEIGHT / 2;
  }
  expect(bottom).toBeLessThan(height);
});

test("a single beach can be drawn", () => {
  expect(layOutCoast(beaches.slice(0, 1), 390).land).not.toMatch(/NaN|Infinity/);
});
