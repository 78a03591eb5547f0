import { whitewater } from "./foam";
import {
  along,
  below,
  between,
  lerp,
  points,
  polygon,
  series,
  smooth,
  stroke,
  type Point,
} from "./geometry";
import { ripples } from "./sea";
import { ramp, shape, type Markup, type Sheet } from "./svg";

const nudged = (sheet: Sheet, outline: string, reach: number) =>
  points(outline).map(([x, y]): Point => [
    x + sheet.sway(1.1) * reach,
    y + sheet.sway(1.3) * reach,
  ]);

/** Water that wraps from an inner curve out to an outer one, in bands streaked along the flow. */
function curl(sheet: Sheet, inner: Point[], outer: Point[]): Markup {
  const { random, light } = sheet;
  const ring = (depth: number) => inner.map((knot, index) => between(knot, outer[index]!, depth));
  const rim = smooth(outer).reverse();
  return [
    series(12, (share) => {
      const depth = share ** 1.5 * 0.92;
      const colours = [1.08 - share * 0.5, 0.9 - share * 0.68, 0.5 - share * 0.55].map((tone) =>
        ramp(light.water, tone),
      );
      return shape(
        polygon([...smooth(ring(depth)), ...rim]),
        sheet.gradient(colours, [620, 180], [380, 860]),
      );
    }),
    series(130, (_, index) => {
      const course = ring(random.between(0, 0.97) ** 1.4);
      const start = sheet.cycle(0.16) * 0.92;
      const length = random.between(0.05, 0.2);
      const knots = series(7, (share) => along(course, start + share * length));
      const colour = [light.foam, light.water[3]!, light.water[0]!][index % 3]!;
      return shape(
        stroke(knots, [0, random.between(0.8, 3.6), 0]),
        colour,
        random.between(0.15, 0.5),
      );
    }),
  ];
}

/** A pitching wave seen from the channel, with the sky showing through its eye. */
export function barrelWave(sheet: Sheet): Markup {
  const inner = nudged(
    sheet,
    "1100,630 820,640 560,640 370,590 285,460 335,325 480,262 630,285 725,375 752,490",
    10,
  );
  const outer = nudged(
    sheet,
    "1100,1300 700,1350 150,1250 -300,950 -220,420 110,205 440,112 700,180 812,345 765,500",
    14,
  );
  return [
    curl(sheet, inner, outer),
    whitewater(
      sheet,
      series(6, (share) => along(outer, lerp(0.5, 0.99, share))),
      7,
      36,
    ),
    whitewater(sheet, points("760,490 775,560 800,620 900,630 1040,625"), 26, 52),
  ];
}

/** The view out from deep inside the tube. */
export function tubeWave(sheet: Sheet): Markup {
  const inner = nudged(
    sheet,
    "760,570 620,600 460,595 340,530 310,400 400,285 560,255 700,330 755,460 735,590",
    9,
  );
  const outer = points(
    "1700,1000 900,1500 100,1400 -500,900 -550,100 0,-500 800,-550 1500,-100 1750,600 1500,1300",
  );
  return [
    curl(sheet, inner, outer),
    whitewater(sheet, inner.slice(5), 4, 24),
    whitewater(sheet, points("735,580 820,660 930,750 1060,850"), 26, 85),
  ];
}

/** An open face peeling to the right, its crest at `top` and its trough at `foot`. */
export function wallWave(sheet: Sheet, top: number, foot: number): Markup {
  const { random, light } = sheet;
  const height = foot - top;
  const crest = [0.14, 0.02, 0, 0.1, 0.27, 0.44, 0.55].map((drop, index): Point => [
    index * 200 - 100,
    top + drop * height + sheet.sway(1.4) * 6,
  ]);
  const outline = below(smooth(crest));
  const flow = (share: number, width: number) => {
    const [x, y] = along(crest, share);
    const rise = foot - y;
    return stroke(
      [
        [x + 14, y - 4],
        [x - 14, y + rise * 0.35],
        [x + 26, y + rise * 0.78],
        [x + 190, foot + 45],
      ],
      [width * 0.3, width, width * 0.7, 0],
    );
  };
  const falling = (x: number): Point[] => [
    [x, top - 4],
    [x - 62, top + height * 0.14],
    [x - 104, top + height * 0.45],
    [x - 112, foot - height * 0.14],
  ];
  const lip = polygon([
    ...smooth(falling(330)),
    [-100, foot - height * 0.14],
    ...smooth(crest.slice(0, 3)),
  ]);
  const body = [1, 0.66, 0.38, 0.2, 0.05].map((tone) => ramp(light.water, tone));
  return [
    shape(outline, sheet.vertical(body, top, foot + height * 0.75)),
    sheet.clipped(outline, [
      sheet.glow([430, top + 30], 330, light.water[3]!, 0.6),
      series(22, () =>
        shape(
          flow(sheet.cycle(-0.05 + 1 / 12), random.between(8, 26)),
          random.pick(light.water.slice(1)),
          0.16,
        ),
      ),
      series(40, () =>
        shape(
          flow(sheet.cycle(0.04), random.between(0.7, 2.4)),
          light.foam,
          random.between(0.1, 0.4),
        ),
      ),
      sheet.glow([200, top + height * 0.55], height * 0.75, light.water[0]!, 0.75),
    ]),
    ripples(sheet, foot, 1000, 70),
    shape(stroke(crest, [4, 6, 3, 1.5, 0]), light.foam, 0.9),
    shape(lip, sheet.vertical([light.water[3]!, light.water[2]!, light.foam], top, foot)),
    sheet.clipped(
      lip,
      series(34, () => {
        const x = lerp(-160, 330, sheet.cycle(0.06));
        return shape(
          stroke(falling(x), [1, random.between(1, 5), random.between(2, 9)]),
          light.foam,
          0.5,
        );
      }),
    ),
    whitewater(sheet, [along(crest, 0), along(crest, 0.2), along(crest, 0.42)], height * 0.09, 5),
    whitewater(sheet, falling(320).slice(1), 4, height * 0.09),
    whitewater(
      sheet,
      [
        [-40, foot - height * 0.2],
        [110, foot - height * 0.14],
        [290, foot - height * 0.05],
      ],
      height * 0.22,
      height * 0.09,
    ),
  ];
}
