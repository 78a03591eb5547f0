import { along, lerp, series, step, type Point } from "./geometry";
import { disc, mix, type Markup, type Sheet } from "./svg";

/** Tumbling whitewater along a course, its size passing from one value to the other. */
export function whitewater(sheet: Sheet, course: Point[], from: number, to: number): Markup {
  const { random, light } = sheet;
  const shade = mix(light.water[2]!, light.sky[1]!, 0.4);
  // Billows are laid from the top down, so that each one's lit cap shows against the shade above.
  const billows = series(210, (share) => {
    const size = lerp(from, to, share);
    const [x, y] = along(course, share);
    const depth = random.spread(1.15);
    const at: Point = [x + random.spread(size), y + (depth + sheet.sway(5) * 0.08) * size];
    return { at, depth, radius: size * random.between(0.2, 0.5) };
  }).sort((a, b) => a.depth - b.depth);
  return [
    sheet.rippled(
      "0.06",
      Math.min(24, 8 + Math.max(from, to) / 3),
      billows.map(({ at: [x, y], depth, radius }) => {
        const tint = Math.max(0, depth * 0.34);
        return [
          disc([x, y + radius * 0.2], radius, mix(light.foam, shade, tint + 0.26)),
          disc([x, y - radius * 0.14], radius * 0.86, mix(light.foam, shade, tint)),
        ];
      }),
      billows.map(({ at }) => at),
    ),
    series(320, (share) => {
      const size = lerp(from, to, share);
      const at = step(
        along(course, share),
        random.between(70, 290),
        size * lerp(0.7, 1.9, sheet.cycle(0.9) ** 2),
      );
      return disc(at, random.between(0.7, 2.8), light.foam, 0.85);
    }),
  ];
}

/** Drops thrown in a fan about `heading`, bending under their own weight. */
export function spray(
  sheet: Sheet,
  from: Point,
  heading: number,
  fan: number,
  reach: number,
): Markup {
  const { random, light } = sheet;
  return [
    sheet.glow(step(from, heading, reach * 0.35), reach * 0.5, light.foam, 0.4),
    series(34, () => {
      const angle = heading + random.spread(fan);
      const length = reach * random.between(0.55, 1);
      return series(38, () => {
        const flown = sheet.cycle(0.8);
        const [x, y] = step(from, angle + random.spread(4), length * flown);
        const radius = lerp(reach / 55, 1, flown) * random.between(0.4, 1.1);
        return disc([x, y + flown ** 3 * length * 0.25], radius, light.foam, lerp(1, 0.6, flown));
      });
    }),
  ];
}
