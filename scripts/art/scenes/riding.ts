import { headland } from "../cliffs";
import { spray, whitewater } from "../foam";
import { below, points, type Point } from "../geometry";
import { BRIGHTS } from "../palettes";
import { poses } from "../poses";
import { figure, rider } from "../riders";
import { lace, seascape, swellLine } from "../sea";
import { gulls } from "../sky";
import { oval, place, ramp, shape, type Markup, type Sheet } from "../svg";
import { barrelWave, tubeWave, wallWave } from "../waves";

export function barrel(sheet: Sheet): Markup {
  const at: Point = [490 + sheet.seconds * 26, 632 + sheet.sway(2) * 7];
  return [
    seascape(sheet, {
      horizon: 560,
      sun: [570 + sheet.random.spread(60), 450],
      sunRadius: sheet.random.between(60, 105),
    }),
    barrelWave(sheet),
    whitewater(
      sheet,
      [
        [at[0] - 215, at[1] - 95],
        [at[0] - 160, at[1] - 30],
        [at[0] - 50, at[1] + 14],
        [at[0] + 90, at[1] + 26],
      ],
      16,
      5,
    ),
    rider(sheet, { at, scale: 3.3, turn: 6 + sheet.sway(2) * 3, pose: poses.crouch }),
  ];
}

export function tube(sheet: Sheet): Markup {
  return [
    seascape(sheet, { horizon: 505, sun: [555 + sheet.random.spread(90), 430], sunRadius: 52 }),
    place({ at: [300, 225], scale: 0.56 }, headland(sheet, 500)),
    gulls(sheet, [540, 350], 3),
    tubeWave(sheet),
  ];
}

export function noseride(sheet: Sheet): Markup {
  const at: Point = [545 + sheet.seconds * 14, 622 + sheet.sway(1.6) * 5];
  return [
    seascape(sheet, { horizon: 530, sun: [520, 350], sunRadius: sheet.random.between(130, 190) }),
    gulls(sheet, [760, 190], 4),
    wallWave(sheet, 500, 720),
    whitewater(
      sheet,
      [
        [at[0] - 400, at[1] - 26],
        [at[0] - 220, at[1] + 4],
        [at[0] - 20, at[1] + 22],
      ],
      18,
      5,
    ),
    rider(sheet, {
      at,
      scale: 3.2,
      turn: 4,
      pose: poses.noseride,
      boardLength: 150,
      stance: 56,
      top: sheet.random.pick(BRIGHTS),
    }),
  ];
}

export function carve(sheet: Sheet): Markup {
  const swing = Math.sin(sheet.seconds * 1.8);
  const at: Point = [510 + sheet.seconds * 12, 520 + swing * 36];
  return [
    seascape(sheet, { horizon: 470, sun: [730, 250], sunRadius: sheet.random.between(50, 90) }),
    wallWave(sheet, 330, 740),
    spray(sheet, [at[0] - 110, at[1] - 40], 200, 62, 400),
    whitewater(
      sheet,
      [
        [at[0] - 170, at[1] - 90],
        [at[0] - 90, at[1] - 14],
        [at[0] + 70, at[1] + 52],
      ],
      30,
      6,
    ),
    rider(sheet, {
      at,
      scale: 3.3,
      turn: 22 + swing * 9,
      pose: poses.carve,
      top: sheet.random.pick(BRIGHTS),
    }),
  ];
}

export function air(sheet: Sheet): Markup {
  const flight = Math.cos(sheet.seconds * 0.55);
  const at: Point = [510 + sheet.seconds * 30, 540 - flight * 120];
  return [
    seascape(sheet, { horizon: 660, sun: [530, 330], sunRadius: sheet.random.between(120, 180) }),
    wallWave(sheet, 580, 860),
    spray(sheet, [300, 600], 158, 34, 290),
    rider(sheet, { at, scale: 3.3, turn: -26 + sheet.seconds * 13, pose: poses.air }),
  ];
}

export function lesson(sheet: Sheet): Markup {
  const { random, light } = sheet;
  const shallows = [0.82, 0.6, 0.3].map((tone) => ramp(light.water, tone));
  return [
    seascape(sheet, { horizon: 380, sun: [random.between(560, 760), 190], sunRadius: 58 }),
    headland(sheet, 380),
    gulls(sheet, [400, 170], 4),
    sheet.clipped(
      "M0 0H1000V505H0Z",
      place({ at: [255, 620], scale: 2.6 }, figure(sheet, poses.cheer, "#e8402f")),
    ),
    oval([255, 505], 46, 7, light.foam, 0.8),
    shape(below(swellLine(sheet, 560, 8)), sheet.vertical(shallows, 560, 1000)),
    lace(sheet, swellLine(sheet, 900, 26, 60), 150, 0.3),
    lace(sheet, swellLine(sheet, 720, 16, 40), 130, 0.26),
    whitewater(sheet, points("-30,550 250,566 560,572 1030,590"), 44, 30),
    rider(sheet, {
      at: [545 + sheet.seconds * 16, 622],
      scale: 3.6,
      turn: 3 + sheet.sway(3) * 2,
      pose: poses.firstWave,
      boardLength: 140,
      top: random.pick(BRIGHTS),
    }),
    whitewater(sheet, points("290,625 430,650 680,655"), 22, 7),
  ];
}
