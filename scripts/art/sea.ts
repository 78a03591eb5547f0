import { below, lerp, series, smooth, type Point } from "./geometry";
import { sky, type SkyPlan } from "./sky";
import {
  box,
  faded,
  mix,
  oval,
  ramp,
  reflected,
  shape,
  SIDE,
  type Markup,
  type Sheet,
} from "./svg";

const sliver = ([x, y]: Point, reach: number, height: number) =>
  `M${x - reach} ${y}q${reach} ${-height * 2} ${reach * 2} 0q${-reach} ${height} ${-reach * 2} 0`;

/** A gently wandering line across the picture. */
export const swellLine = (sheet: Sheet, y: number, height: number, slope = 0): Point[] =>
  smooth(
    series(9, (share): Point => [
      lerp(-100, 1100, share),
      y + sheet.sway(1.2) * height + (share - 0.5) * slope,
    ]),
  );

export function ripples(sheet: Sheet, top: number, bottom: number, count: number): Markup {
  const { random, light } = sheet;
  return series(count, (share, index) => {
    const near = share ** 1.8;
    const at: Point = [
      random.between(-50, 1050) + sheet.sway(1.5) * 12,
      lerp(top + 4, bottom, near),
    ];
    const outline = sliver(at, lerp(18, 110, near) * random.between(0.5, 1.3), lerp(0.8, 5, near));
    return shape(outline, index % 2 ? light.sky[2]! : light.water[0]!, random.between(0.12, 0.38));
  });
}

export function glitter(
  sheet: Sheet,
  x: number,
  top: number,
  bottom: number,
  width: number,
): Markup {
  const { random, light } = sheet;
  return series(120, (share) => {
    const near = share ** 1.7;
    const at: Point = [x + random.spread(width * lerp(1, 2.2, near)), lerp(top + 3, bottom, near)];
    const reach = lerp(16, 48, near) * (0.8 + sheet.sway(4) * 0.55);
    return shape(sliver(at, reach, lerp(1, 3.4, near)), light.sun, lerp(0.9, 0.25, near));
  });
}

/** Sky and open water, with the sun's path laid across it. */
export function seascape(sheet: Sheet, plan: SkyPlan): Markup {
  const { light } = sheet;
  const { horizon, sun, sunRadius } = plan;
  const far = mix(light.water[2]!, light.sky[3]!, light.backlight * 0.55);
  return [
    sky(sheet, plan),
    box(
      [0, horizon],
      SIDE,
      SIDE,
      sheet.vertical([far, ramp(light.water, 0.42), light.water[0]!], horizon, 1100),
    ),
    sheet.glow([sun[0], horizon], 300, light.sun, 0.3),
    ripples(sheet, horizon, SIDE, 170),
    glitter(sheet, sun[0], horizon, horizon + 330, sunRadius + 25),
  ];
}

/** A sheet of foam, worn into holes behind its leading edge. */
export function lace(sheet: Sheet, edge: Point[], depth: number, flatness: number): Markup {
  const { random, light } = sheet;
  const holes = series(520, () => {
    const [x, y] = random.pick(edge);
    const back = random.between(0.12, 1.05);
    const radius = lerp(5, 34, back) * random.between(0.6, 1.3);
    return oval([x + random.spread(16), y - back * depth], radius, radius * flatness, "#000");
  });
  const trailing = edge.map(([x, y]): Point => [x, y - depth * 0.92]);
  const mask = [shape(below(trailing), "#fff"), holes, shape(below(edge), "#000")];
  return sheet.rippled(
    "0.02 0.035",
    26 * flatness,
    sheet.masked(mask, box([-100, -100], 1200, 1200, light.foam, 0.92)),
    [...edge, ...trailing],
  );
}

/** The beach from the water's edge down: wet sand that mirrors the sky, then dry. */
export function shore(sheet: Sheet, y: number, wetness: number): Markup {
  const { light } = sheet;
  const edge = swellLine(sheet, y, 11, 30);
  const wet = mix(light.sand, light.sky[3]!, 0.6);
  const colours = [
    wet,
    mix(light.sand, light.sky[2]!, wetness),
    mix(mix(light.sand, light.sky[0]!, wetness), light.ink, 0.3),
  ];
  return [
    shape(below(edge), sheet.vertical(colours, y, SIDE)),
    series(46, (share) => {
      const at: Point = [sheet.random.between(0, SIDE), lerp(y + 40, SIDE, share)];
      return shape(sliver(at, lerp(30, 90, share), lerp(1, 4, share)), light.ink, 0.07);
    }),
    lace(sheet, swellLine(sheet, y - 52, 6, 16), 20, 0.14),
    lace(
      sheet,
      edge.map(([x, at]): Point => [x, at + 4]),
      40,
      0.2,
    ),
  ];
}

/** Something standing in water or on wet sand, with its wavering reflection. */
export const withReflection = (sheet: Sheet, waterline: number, content: Markup): Markup => [
  faded(0.36, sheet.rippled("0.004 0.09", 30, reflected(waterline, content))),
  content,
];
