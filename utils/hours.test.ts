import {
  daylightHours,
  daylightSteps,
  edgeChoices,
  fitsASession,
  moveEdge,
  nextWindow,
} from "./hours";

const at = (hour: number) => hour * 60;
const winter = daylightHours("2027-12-21");

test("the times on offer follow the daylight of the dates that can be booked", () => {
  const ends = (steps: number[]) => [steps[0], steps.at(-1)];
  expect(ends(daylightSteps("2027-11-10"))).toEqual([at(6.5), at(16.5)]);
  expect(ends(daylightSteps("2027-07-15"))).toEqual([at(6), at(19.5)]);
});

test("a window must leave a whole hour of daylight, from a half-hour start", () => {
  expect(fitsASession({ startMin: 0, endMin: at(8) }, winter)).toBe(true);
  expect(fitsASession({ startMin: 0, endMin: at(7.5) }, winter)).toBe(false);
  expect(fitsASession({ startMin: at(16), endMin: 1440 }, winter)).toBe(false);
});

test("a window never ends before it starts", () => {
  const window = { startMin: at(8), endMin: at(12) };
  expect(moveEdge(window, "startMin", at(13))).toEqual({ startMin: at(13), endMin: 1440 });
  expect(edgeChoices(window, "endMin", [7, 8, 9].map(at))).toEqual([at(9), 1440]);
});

test("another window is offered only while there is daylight for it", () => {
  const after = (hour: number) => nextWindow([{ startMin: 0, endMin: at(hour) }], winter);
  expect(after(14)).toEqual({ startMin: at(15), endMin: 1440 });
  expect(after(15)).toBeUndefined();
});
