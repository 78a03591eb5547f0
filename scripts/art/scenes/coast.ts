import { boardFromAbove } from "../boards";
import { bluff, headland } from "../cliffs";
import { whitewater } from "../foam";
import { lerp, points, series, stroke, type Point } from "../geometry";
import { palm } from "../palms";
import { pierFromBeach, pierFromBelow } from "../pier";
import { poses, type Pose } from "../poses";
import { figure } from "../riders";
import { glitter, lace, seascape, shore, swellLine, withReflection } from "../sea";
import { gulls } from "../sky";
import { place, shape, type Markup, type Placement, type Sheet } from "../svg";

/** A surfer on foot, board under one arm. */
function carrier(sheet: Sheet, placement: Placement, pose: Pose = poses.walk): Markup {
  const board = boardFromAbove(
    sheet,
    sheet.random.pick(["log", "short"] as const),
    sheet.light.backlight * 0.55,
  );
  return place(placement, [
    place({ at: [2, -60], scale: 1.08, turn: 84 }, board),
    figure(sheet, pose),
  ]);
}

export function pier(sheet: Sheet): Markup {
  return [
    seascape(sheet, {
      horizon: 500,
      sun: [sheet.random.between(560, 700), 320],
      sunRadius: sheet.random.between(80, 125),
    }),
    gulls(sheet, [680, 160], 5),
    withReflection(sheet, 590, sheet.clipped("M0 0H1000V600L0 700Z", pierFromBeach(sheet, 500))),
    shore(sheet, 740, 0.7),
    withReflection(sheet, 790, carrier(sheet, { at: [640, 790], scale: 2 })),
  ];
}

export function underPier(sheet: Sheet): Markup {
  return [
    seascape(sheet, { horizon: 490, sun: [500, 452], sunRadius: 32 }),
    lace(sheet, swellLine(sheet, 610, 6), 36, 0.16),
    shore(sheet, 800, 0.8),
    pierFromBelow(sheet, 490),
    sheet.glow([500, 460], 260, sheet.light.sun, 0.55),
    withReflection(sheet, 690, carrier(sheet, { at: [490, 690], scale: 1.7 })),
  ];
}

export function cliffs(sheet: Sheet): Markup {
  const { random, light } = sheet;
  return [
    seascape(sheet, { horizon: 440, sun: [700, random.between(250, 380)], sunRadius: 70 }),
    place({ at: [0, -440], scale: 2 }, headland(sheet, 440)),
    series(4, (share) => {
      const y = lerp(500, 800, share ** 1.4);
      const crest: Point[] = [
        [300, y],
        [640, y + 26],
        [1040, y + 10 + share * 60],
      ];
      return [
        shape(
          stroke(
            crest.map(([x, at]): Point => [x, at + 8]),
            [4, 8 + share * 14, 2],
          ),
          light.water[0]!,
          0.35,
        ),
        whitewater(
          sheet,
          [
            [380, y],
            [560, y + 20],
            [720 + share * 60, y + 26],
          ],
          9 + share * 22,
          3,
        ),
      ];
    }),
    bluff(sheet, 480, [560, 830], 0),
    whitewater(sheet, points("-20,885 300,860 590,835"), 34, 22),
    palm(sheet, [190, 480], [235, 180], 115),
    palm(sheet, [260, 482], [330, 260], 85),
    carrier(sheet, { at: [385, 481], scale: 1.2 }, poses.stand),
    gulls(sheet, [620, 180], 6),
  ];
}

export function walk(sheet: Sheet): Markup {
  const sunX = sheet.random.between(440, 560);
  return [
    seascape(sheet, { horizon: 450, sun: [sunX, 350], sunRadius: sheet.random.between(90, 150) }),
    headland(sheet, 450),
    shore(sheet, 580, 0.9),
    glitter(sheet, sunX, 610, 950, 60),
    gulls(sheet, [700, 170], 5),
    withReflection(sheet, 650, [
      carrier(sheet, { at: [385, 650], scale: 3.1 }),
      carrier(sheet, { at: [680, 650], scale: 2.1 }),
    ]),
  ];
}

export function palms(sheet: Sheet): Markup {
  const { random } = sheet;
  return [
    seascape(sheet, { horizon: 570, sun: [510, 480], sunRadius: random.between(110, 160) }),
    shore(sheet, 700, 0.2),
    palm(sheet, [170, 900], [300 + random.spread(50), 200], 200),
    palm(sheet, [860, 880], [720 + random.spread(50), 290], 165),
    palm(sheet, [930, 860], [900, 130], 140),
    gulls(sheet, [520, 200], 3),
    carrier(sheet, { at: [510, 730], scale: 2.3 }),
  ];
}
