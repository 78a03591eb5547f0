export type Point = readonly [x: number, y: number];

export const lerp = (from: number, to: number, share: number) => from + (to - from) * share;

export const between = (a: Point, b: Point, share: number): Point => [
  lerp(a[0], b[0], share),
  lerp(a[1], b[1], share),
];

/** `count` values, each made from its place between 0 and 1. */
export const series = <T>(count: number, make: (share: number, index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index / Math.max(1, count - 1), index));

/** Reads "x,y x,y …", which keeps a drawn outline on one line. */
export const points = (text: string): Point[] =>
  text.split(" ").map((pair) => pair.split(",").map(Number) as [number, number]);

/** Steps from a point; 0° is straight down and 90° is to the right. */
export function step([x, y]: Point, degrees: number, length: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x + Math.sin(angle) * length, y + Math.cos(angle) * length];
}

/** The point at `share` of a Catmull-Rom curve through the knots. */
export function along(knots: Point[], share: number): Point {
  const last = knots.length - 1;
  const place = Math.min(Math.max(share, 0), 0.99999) * last;
  const index = Math.floor(place);
  const t = place - index;
  const axis = (n: 0 | 1) => {
    const at = (offset: number) => knots[Math.min(last, Math.max(0, index + offset))]![n];
    const [a, b, c, d] = [at(-1), at(0), at(1), at(2)];
    return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  };
  return [axis(0), axis(1)];
}

export const smooth = (knots: Point[], count = knots.length * 10) =>
  series(count, (share) => along(knots, share));

export const polygon = (corners: Point[]) =>
  `M${corners.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}Z`;

/** A brush stroke through the knots, whose half-width passes through `widths`. */
export function stroke(knots: Point[], widths: number[]): string {
  const spine = smooth(knots, 28);
  const profile = widths.map((width): Point => [width, 0]);
  const side = (sign: number) =>
    spine.map(([x, y], index): Point => {
      const before = spine[index - 1] ?? [x, y];
      const after = spine[index + 1] ?? [x, y];
      const angle = Math.atan2(after[1] - before[1], after[0] - before[0]);
      const width = sign * along(profile, index / (spine.length - 1))[0];
      return [x - Math.sin(angle) * width, y + Math.cos(angle) * width];
    });
  return polygon([...side(1), ...side(-1).reverse()]);
}

/** Everything below a line that crosses the picture. */
export const below = (line: Point[]) => polygon([...line, [1200, 1200], [-200, 1200]]);
