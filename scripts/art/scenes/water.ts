import { boardFromAbove, boardFromSide } from "../boards";
import { headland } from "../cliffs";
import { whitewater } from "../foam";
import { below, lerp, points, polygon, series, stroke, type Point } from "../geometry";
import { BRIGHTS, SKIN_TONES } from "../palettes";
import { poses } from "../poses";
import { figure } from "../riders";
import { lace, seascape, swellLine, withReflection } from "../sea";
import { gulls, sky } from "../sky";
import {
  box,
  disc,
  faded,
  line,
  mix,
  oval,
  place,
  ramp,
  shape,
  SIDE,
  type Markup,
  type Placement,
  type Sheet,
} from "../svg";

/** Someone paddling, seen from straight above, with their shadow on the sand below. */
function paddler(sheet: Sheet, placement: Placement): Markup {
  const { random, light } = sheet;
  const skin = random.pick(SKIN_TONES);
  const suit = "#14202e";
  const limbs = [-1, 1].map((side) => {
    const reach = sheet.sway(3);
    const hand: Point = [side * (19 - Math.abs(reach) * 6), -16 + reach * 20];
    return [
      disc(hand, 1.9, skin),
      shape(stroke([[side * 5, -15], [side * 15, -15 + reach * 9], hand], [2.8, 2.1, 1.4]), suit),
      oval([side * 3, 46], 1.7, 3.4, skin),
      shape(
        stroke(
          [
            [side * 3, 6],
            [side * 3.8, 26],
            [side * 3, 44],
          ],
          [3.6, 3.2, 2.4, 2.5, 1.4],
        ),
        suit,
      ),
    ];
  });
  const [x, y] = placement.at;
  return [
    place({ ...placement, at: [x + 26, y + 32] }, oval([0, 0], 13, 50, light.water[0]!, 0.3)),
    place(placement, [
      line("M-9 -40Q-24 10 -30 72M9 -40Q24 10 30 72M-5 54l-3 26M5 54l3 20", light.foam, 1.1, 0.5),
      boardFromAbove(sheet, random.pick(["log", "fish"] as const)),
      limbs,
      shape("M-7.5 -16Q0 -21 7.5 -16L5 -1L6.6 8H-6.6L-5 -1Z", suit),
      oval([0, -23], 4, 4.8, random.pick(["#3a2416", "#b9803c", "#6b3a1e"])),
    ]),
  ];
}

function waterFromAbove(sheet: Sheet, from: number, to: number): Markup {
  const { random, light } = sheet;
  const anywhere = (): Point => [random.between(0, SIDE), random.between(0, SIDE)];
  const caustics = series(150, () => {
    const [x, y] = anywhere();
    const radius = random.between(26, 64);
    return line(
      `M${x + sheet.sway(1.4) * 8} ${y}a${radius} ${radius * 0.7} 0 1 1 0 1`,
      light.water[3]!,
      random.between(1, 2.6),
      0.17,
    );
  });
  return [
    box(
      [0, 0],
      SIDE,
      SIDE,
      sheet.gradient(
        series(4, (share) => ramp(light.water, lerp(from, to, share))),
        [300, 0],
        [620, 900],
      ),
    ),
    series(12, () => sheet.glow(anywhere(), random.between(90, 220), light.water[0]!, 0.3)),
    sheet.rippled("0.014", 60, caustics),
  ];
}

export function lineup(sheet: Sheet): Markup {
  const { random } = sheet;
  const heading = random.between(-35, 35);
  return [
    waterFromAbove(sheet, 0.3, 0.82),
    lace(sheet, swellLine(sheet, 1010, 30, -240), 230, 0.75),
    points("500,410 270,250 735,260 260,590 750,580").map(([x, y], index) =>
      paddler(sheet, {
        at: [x + random.spread(36), y + random.spread(50) - sheet.seconds * 12],
        scale: index ? 2.3 : 3.1,
        turn: heading + random.spread(36),
      }),
    ),
  ];
}

export function shoreline(sheet: Sheet): Markup {
  const { random, light } = sheet;
  const edge = swellLine(sheet, 560, 30, -300);
  const inland = (distance: number) => edge.map(([x, y]): Point => [x, y + distance]);
  const parasol = (at: Point, colour: string) =>
    place({ at, turn: random.between(0, 45) }, [
      disc([18, 20], 58, light.ink, 0.18),
      series(8, (_, index) =>
        place(
          { at: [0, 0], turn: index * 45 },
          shape("M0 0L-23 -56Q0 -60 23 -56Z", index % 2 ? colour : "#fffaf0"),
        ),
      ),
    ]);
  return [
    waterFromAbove(sheet, 0.2, 1.35),
    shape(below(inland(-6)), mix(light.sand, light.ink, 0.2)),
    sheet.blurred(12, shape(below(inland(58)), light.sand)),
    lace(sheet, edge, 150, 0.7),
    lace(sheet, swellLine(sheet, 340, 26, -280), 90, 0.7),
    points("330,210 590,130").map((at) =>
      paddler(sheet, { at, scale: 1.5, turn: random.spread(50) - 12 }),
    ),
    points("470,730 545,715 620,690").map((at) =>
      place({ at, scale: 1.8, turn: random.spread(16) - 14 }, [
        oval([4, 3], 12, 50, light.ink, 0.2),
        boardFromAbove(sheet, "log"),
      ]),
    ),
    parasol([780, 660], "#f4553d"),
    parasol([290, 850], "#0f8b8d"),
  ];
}

export function waiting(sheet: Sheet): Markup {
  const { random, light } = sheet;
  const sitter = ([x, y]: Point, scale: number) => {
    const seated = [
      place({ at: [x + 6 * scale, y + 27 * scale], scale }, figure(sheet, poses.sit)),
      place({ at: [x + 10 * scale, y - scale], scale, turn: -11 }, boardFromSide(sheet, 112)),
    ];
    return [
      withReflection(sheet, y, sheet.clipped(`M0 0H1000V${y}H0Z`, seated.reverse())),
      shape(
        stroke(
          [
            [x - 60 * scale, y],
            [x, y + 2],
            [x + 60 * scale, y],
          ],
          [0, scale * 0.8, 0],
        ),
        light.foam,
        0.6,
      ),
    ];
  };
  return [
    seascape(sheet, { horizon: 480, sun: [540, 410], sunRadius: random.between(130, 175) }),
    headland(sheet, 480),
    gulls(sheet, [640, 190], 6),
    sitter([760, 530], 1.7),
    sitter([235, 545], 2),
    sitter([490, 630], 4.3),
  ];
}

export function duckDive(sheet: Sheet): Markup {
  const { random, light } = sheet;
  const surface = swellLine(sheet, 235, 24, -90);
  const rays = series(9, (share) => {
    const x = lerp(330, 860, share) + sheet.sway(1) * 24;
    const foot = x + (x - 760) * 1.1;
    return shape(
      polygon([
        [x, 150],
        [x + 18, 150],
        [foot + 80, 950],
        [foot, 950],
      ]),
      sheet.vertical([`${light.sun}55`, `${light.sun}00`], 150, 900),
    );
  });
  const kelp = (x: number) => {
    const stem = series(6, (share): Point => [
      x + sheet.sway(1.2) * 22,
      lerp(1020, random.between(560, 700), share),
    ]);
    return [
      shape(stroke(stem, [6, 2]), light.ink),
      stem.map(([sx, sy], index) =>
        shape(
          `M${sx} ${sy}q${index % 2 ? "50 -16 56 -86" : "-50 -16 -56 -86"}Q${sx} ${sy - 60} ${sx} ${sy}`,
          light.ink,
        ),
      ),
    ];
  };
  return [
    sky(sheet, { horizon: 260, sun: [690, 110], sunRadius: 46 }),
    shape(below(surface), sheet.vertical([...light.water].reverse(), 170, 1000)),
    sheet.clipped(below(surface), rays),
    faded(0.45, [60, 150, 850, 940].map(kelp)),
    whitewater(
      sheet,
      [
        [-30, 285],
        [150, 275],
        [380, 250],
      ],
      70,
      12,
    ),
    shape(stroke(surface, [5, 3, 6, 3]), light.foam),
    series(110, () => {
      const risen = sheet.cycle(0.3);
      return disc(
        [lerp(420, 250, risen) + random.spread(150), lerp(520, 280, risen)],
        random.between(1.5, 7),
        light.foam,
        0.45,
      );
    }),
    place({ at: [490 + sheet.seconds * 16, 520], scale: 3.9, turn: 13 - sheet.seconds * 5 }, [
      place({ at: [22, 12] }, boardFromSide(sheet, 112)),
      place({ at: [-28, -2] }, figure(sheet, poses.dive, random.pick(BRIGHTS))),
    ]),
    series(7, () =>
      place(
        {
          at: [620 + random.spread(240) + sheet.seconds * 20, 770 + random.spread(90)],
          scale: random.between(0.7, 1.2),
        },
        shape("M18 0Q2 -15 -12 -2L-22 -9V9L-12 2Q2 15 18 0", "#ff8a2b", 0.85),
      ),
    ),
  ];
}
