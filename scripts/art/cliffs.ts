import { along, lerp, polygon, series, stroke, type Point } from "./geometry";
import { disc, mix, shape, type Markup, type Sheet } from "./svg";

/** A sandstone bluff reaching in from the left as far as `tip`; `haze` sets it into the distance. */
export function bluff(sheet: Sheet, top: number, tip: Point, haze: number): Markup {
  const { random, light } = sheet;
  const [reach, foot] = tip;
  const height = foot - top;
  const tone = (colour: string) =>
    mix(mix(colour, light.ink, light.backlight ** 2 * 0.92), light.sky[2]!, haze);
  const brow: Point[] = [
    [-40, top - height * 0.08],
    [reach * 0.35, top - height * 0.02],
    [reach - height * 0.42, top],
  ];
  const face = series(12, (share): Point => [
    reach - height * 0.4 * (1 - share ** 1.5) + random.spread(height * 0.13),
    lerp(top + 4, foot, share),
  ]);
  const outline = polygon([...brow, ...face, [-40, foot + height * 0.12]]);
  return [
    shape(outline, sheet.vertical([tone("#e9b476"), tone("#b8703f"), tone("#6e4433")], top, foot)),
    sheet.clipped(outline, [
      series(9, (share) => {
        const y = lerp(top + 14, foot, share);
        return shape(
          stroke(
            [
              [-40, y - 16],
              [reach / 2, y + random.spread(12)],
              [reach, y],
            ],
            [1, random.between(1, 5), 1],
          ),
          tone("#fbdca6"),
          0.35,
        );
      }),
      series(11, () => {
        const x = random.between(0, reach);
        const gully: Point[] = [
          [x, top],
          [x + random.spread(26), top + height * 0.5],
          [x + height * 0.16, foot + 30],
        ];
        return shape(
          stroke(gully, [0, height * 0.025, height * random.between(0.02, 0.08)]),
          tone("#4a2c28"),
          0.3,
        );
      }),
    ]),
    series(7, (share) => {
      const size = height * random.between(0.04, 0.1);
      const [x, y] = [
        lerp(reach * 0.3, reach + height * 0.16, share),
        foot + height * lerp(0.08, 0, share),
      ];
      return shape(
        polygon([
          [x - size * 1.3, y],
          [x - size * 0.6, y - size],
          [x + size * 0.4, y - size * 1.2],
          [x + size * 1.2, y],
        ]),
        tone("#4a2c28"),
      );
    }),
    series(70, (share) => {
      const [x, y] = along(brow, share);
      return disc(
        [x, y + random.between(1, 7)],
        height * random.between(0.012, 0.036),
        tone(random.pick(["#3c6b45", "#2a5039"])),
      );
    }),
  ];
}

/** A low, far-off point of land. */
export const headland = ({ light }: Sheet, horizon: number): Markup => [
  shape(`M0 ${horizon - 74}q90 -10 170 12t120 22l50 40H0Z`, mix(light.sky[2]!, light.ink, 0.2)),
  shape(`M0 ${horizon - 46}q70 -6 120 10t60 12l30 26H0Z`, mix(light.sky[2]!, light.ink, 0.38)),
];
