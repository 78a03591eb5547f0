import { boardFromAbove, boardFromSide, type BoardShape } from "../boards";
import { headland } from "../cliffs";
import { whitewater } from "../foam";
import { points, series } from "../geometry";
import { BOARD_COLOURS } from "../palettes";
import { palm } from "../palms";
import { poses } from "../poses";
import { figure, rider } from "../riders";
import { seascape, shore } from "../sea";
import { gulls } from "../sky";
import { box, disc, line, mix, oval, place, shape, type Markup, type Sheet } from "../svg";
import { wallWave } from "../waves";

const litBy =
  ({ light }: Sheet) =>
  (colour: string) =>
    mix(colour, light.ink, light.backlight ** 2 * 0.5);

export function quiver(sheet: Sheet): Markup {
  const { random, light } = sheet;
  const boards: [BoardShape, number][] = [
    ["fish", 3.5],
    ["short", 4.3],
    ["log", 5.5],
    ["log", 4.8],
    ["short", 3.8],
  ];
  const firstColour = Math.floor(random.between(0, BOARD_COLOURS.length));
  return [
    seascape(sheet, { horizon: 450, sun: [random.between(680, 780), 230], sunRadius: 66 }),
    shore(sheet, 600, 0),
    palm(sheet, [40, 720], [130, 130], 190),
    boards.map(([kind, scale], index) => {
      const x = 250 + index * 126;
      const deck = boardFromAbove(
        sheet,
        kind,
        light.backlight * 0.2,
        BOARD_COLOURS[(firstColour + index) % BOARD_COLOURS.length],
      );
      return [
        shape(`M${x - 38} 722h76l-110 ${scale * 44}q-60 30 -70 -10Z`, light.ink, 0.2),
        sheet.clipped(
          "M0 0H1000V724H0Z",
          place(
            { at: [x, 722 - scale * 40], scale, turn: (index - 2) * 2 + random.spread(3) },
            deck,
          ),
        ),
        shape(`M${x - 68} 728q40 -20 70 -13t62 13q-66 10 -132 0`, mix(light.sand, light.ink, 0.08)),
      ];
    }),
  ];
}

export function longLens(sheet: Sheet): Markup {
  const { light } = sheet;
  const camera = [
    line("M33 -76L20 0M33 -76L48 0M33 -76L35 -2", light.ink, 1.5),
    shape("M15 -90h3l1 -2.5h4l1 2.5v9h-9Z", light.ink),
    shape("M24 -88.5h9l12 -2v10l-12 -2h-9Z", litBy(sheet)("#f4f0e4")),
    shape("M45 -91.5h10v12h-10ZM30 -88.6h2v6.2h-2ZM31.5 -82h3v7h-3Z", light.ink),
  ];
  return [
    seascape(sheet, { horizon: 470, sun: [480, 330], sunRadius: sheet.random.between(120, 165) }),
    gulls(sheet, [730, 170], 4),
    place(
      { at: [440, 305], scale: 0.4 },
      rider(sheet, { at: [740, 560], scale: 2.6, turn: 8, pose: poses.trim }),
    ),
    whitewater(sheet, points("-20,545 300,540 690,532"), 24, 12),
    shore(sheet, 660, 0.3),
    oval([440, 738], 190, 13, light.ink, 0.22),
    place({ at: [370, 735], scale: 4.6 }, [figure(sheet, poses.shoot, "#d9a441"), camera]),
  ];
}

export function coaching(sheet: Sheet): Markup {
  return [
    seascape(sheet, { horizon: 400, sun: [660, 240], sunRadius: 74 }),
    place({ at: [0, 130], scale: 1 }, sheet.clipped("M0 0H1000V480H0Z", wallWave(sheet, 260, 400))),
    shore(sheet, 610, 0.1),
    gulls(sheet, [420, 140], 4),
    oval([470, 724], 230, 13, sheet.light.ink, 0.2),
    place(
      { at: [322, 500], scale: 4.5, turn: -3 },
      boardFromAbove(sheet, "short", sheet.light.backlight * 0.3),
    ),
    place({ at: [400, 722], scale: 3.5 }, figure(sheet, poses.stand)),
    place(
      { at: [555, 722], scale: 3.9 },
      figure(sheet, poses.point, sheet.random.pick(BOARD_COLOURS)),
    ),
  ];
}

export function tower(sheet: Sheet): Markup {
  const lit = litBy(sheet);
  const [paint, trim, dark] = [
    lit(sheet.random.pick(["#7fd0d6", "#ffd470", "#f7a8a0"])),
    lit("#fffaf0"),
    lit("#27465a"),
  ];
  return [
    seascape(sheet, { horizon: 520, sun: [730, 340], sunRadius: 92 }),
    shore(sheet, 640, 0),
    gulls(sheet, [280, 180], 5),
    oval([470, 735], 230, 16, sheet.light.ink, 0.2),
    line("M385 520L360 730M575 520L600 730M380 560L594 700M580 560L366 700", dark, 12),
    shape("M370 510L355 320H590L575 510Z", paint),
    shape("M520 510L526 320H590L575 510Z", dark, 0.25),
    shape("M380 345H505V425H386ZM538 345H574L568 425H536Z", dark),
    shape("M400 425l44 -80h26l-44 80Z", trim, 0.25),
    shape("M322 322L345 288H600L628 322Z", trim),
    box([312, 505], 330, 18, trim),
    line(
      "M318 505V445H636V505M318 475H636M400 445V505M555 445V505M636 520L790 730M636 450L790 660V730M712 555V622",
      trim,
      9,
    ),
    line("M480 288V170", dark, 5),
    shape("M482 172q30 -12 50 2t46 0v52q-26 14 -46 0t-50 -2Z", lit("#f4553d")),
    place(
      { at: [300, 610], scale: 2.6, turn: 11 },
      boardFromAbove(sheet, "log", sheet.light.backlight * 0.4),
    ),
  ];
}

export function van(sheet: Sheet): Markup {
  const lit = litBy(sheet);
  const [paint, cream, dark] = [
    lit(sheet.random.pick(["#f4693d", "#22a3a0", "#f2b134"])),
    lit("#fff4dc"),
    lit("#1b2733"),
  ];
  const body = "M250 640V450Q250 395 305 395H670Q715 395 730 450L755 525V640Z";
  return [
    seascape(sheet, { horizon: 500, sun: [660, 270], sunRadius: 105 }),
    headland(sheet, 500),
    shore(sheet, 610, 0),
    palm(sheet, [150, 690], [215, 160], 165),
    oval([500, 690], 300, 15, sheet.light.ink, 0.3),
    line("M330 395v-22M620 395v-22", dark, 7),
    [368, 346].map((y, index) =>
      place({ at: [480 - index * 14, y], scale: 3.2 }, boardFromSide(sheet, 150 - index * 30)),
    ),
    shape(body, cream),
    sheet.clipped(body, [
      box([240, 520], 530, 130, paint),
      box([240, 512], 530, 7, dark, 0.35),
      box([240, 606], 530, 40, dark, 0.18),
    ]),
    series(3, (_, index) =>
      shape(
        `M${292 + index * 104} 424h76q8 0 8 8v56q0 8 -8 8h-76q-8 0 -8 -8v-56q0 -8 8 -8`,
        sheet.vertical([dark, sheet.light.sky[1]!], 400, 540),
      ),
    ),
    shape(
      "M606 424h66q22 0 30 26l14 46H606Z",
      sheet.vertical([dark, sheet.light.sky[1]!], 400, 540),
    ),
    line("M594 420V630M388 520V630M606 540h22M560 540h20", dark, 3, 0.5),
    line("M238 634h40M730 634h38", cream, 15),
    oval([752, 556], 8, 17, sheet.light.sun),
    [350, 655].map((x) => [
      disc([x, 640], 50, dark),
      disc([x, 640], 29, cream),
      disc([x, 640], 14, paint),
    ]),
  ];
}
