import { lerp, polygon, series, type Point } from "./geometry";
import { box, disc, line, mix, shape, type Markup, type Sheet } from "./svg";

/** A pier running out from the left towards the horizon, with lamps and a café at its end. */
export function pierFromBeach(sheet: Sheet, horizon: number): Markup {
  const { light } = sheet;
  const colour = mix(light.ink, light.sky[1]!, 0.08);
  const bents = series(15, (share) => {
    const scale = 1 / lerp(1, 4.6, share);
    return {
      scale,
      x: 1000 - 1040 * scale,
      deck: horizon - 270 * scale,
      foot: horizon + 190 * scale,
    };
  });
  const [first, last] = [bents[0]!, bents.at(-1)!];
  const span = (rise: number, thickness: number) =>
    polygon([
      [first.x, first.deck - rise],
      [last.x + 30, last.deck - rise * last.scale + 7],
      [last.x + 30, last.deck + (thickness - rise) * last.scale + 7],
      [first.x, first.deck - rise + thickness],
    ]);
  return [
    bents.map(({ scale, x, deck, foot }, index) => {
      const width = 62 * scale;
      const lamp: Point = [x, deck - 150 * scale];
      return [
        line(
          `M${x} ${deck + 9}L${x - 14 * scale} ${foot}M${x + width} ${deck + 24 * scale}L${x + width * 1.2} ${foot - 8 * scale}`,
          colour,
          17 * scale,
        ),
        line(
          `M${x} ${deck + 50 * scale}l${width} ${150 * scale}m0 ${-140 * scale}l${-width} ${150 * scale}`,
          colour,
          6 * scale,
        ),
        index % 2
          ? [
              line(`M${x} ${deck}V${lamp[1]}`, colour, 6 * scale),
              sheet.glow(lamp, 70 * scale, light.sun, 0.8),
              disc(lamp, 10 * scale, light.sun),
            ]
          : "",
      ];
    }),
    shape(span(0, 30) + span(46, 6) + span(24, 4), colour),
    series(46, (share) => {
      const scale = 1 / lerp(1, 4.6, share ** 1.5);
      return box([1000 - 1040 * scale, horizon - 316 * scale], 5 * scale, 50 * scale, colour);
    }),
    shape(`M${last.x - 44} ${last.deck + 6}v-38h-8l42 -22l42 22h-8v42Z`, colour),
    series(3, (_, index) => box([last.x - 35 + index * 19, last.deck - 24], 11, 12, light.sun)),
  ];
}

/** The corridor of pilings under a pier, closing on the horizon. */
export function pierFromBelow(sheet: Sheet, horizon: number): Markup {
  const { light } = sheet;
  return series(9, (share) => {
    const scale = 0.2 * 5.6 ** share;
    const colour = mix(
      mix(light.sky[2]!, light.sky[1]!, share),
      light.ink,
      lerp(0.35, 1, share ** 0.8),
    );
    const [top, foot] = [horizon - 470 * scale, horizon + 290 * scale];
    return [
      shape(
        polygon([
          [500 - 380 * scale, top + 20 * scale],
          [500 + 380 * scale, top + 20 * scale],
          [500 + 470 * scale, top - 130 * scale],
          [500 - 470 * scale, top - 130 * scale],
        ]),
        colour,
      ),
      box([500 - 370 * scale, top], 740 * scale, 44 * scale, mix(colour, light.sky[2]!, 0.12)),
      [-1, 1].map((side) => {
        const [upper, lower] = [500 + side * 320 * scale, 500 + side * 385 * scale];
        return [
          line(`M${upper} ${top + 30 * scale}L${lower} ${foot}`, colour, 42 * scale),
          line(
            `M${upper - side * 19 * scale} ${top + 50 * scale}L${lower - side * 19 * scale} ${foot}`,
            light.sky[3]!,
            4 * scale,
            0.55,
          ),
          line(
            `M${lower - 44 * scale} ${foot + 12 * scale}q${44 * scale} ${16 * scale} ${88 * scale} 0`,
            light.foam,
            11 * scale,
            0.85,
          ),
        ];
      }),
    ];
  });
}
