import { BOARD_COLOURS, BRIGHTS, TRIM_COLOURS } from "./palettes";
import { box, line, mix, shape, type Markup, type Sheet } from "./svg";

export function boardFromSide(sheet: Sheet, length: number): Markup {
  const { random, light } = sheet;
  const half = length / 2;
  const colour = mix(random.pick(BRIGHTS), light.ink, light.backlight * 0.45);
  return [
    shape(`M${8 - half} 2q-1 7 -6 10q9 -1 14 -9Z`, light.ink),
    shape(
      `M${-half} -1Q0 -2 ${half} -5Q${half * 0.8} 5 0 6Q${-half * 0.7} 6 ${-half} 2Z`,
      mix(colour, light.ink, 0.3),
    ),
    shape(
      `M${-half} -1Q0 -6 ${half} -5Q${half * 0.7} 3 0 3.4Q${-half * 0.7} 3.4 ${-half} 0.5Z`,
      colour,
    ),
  ];
}

const OUTLINES = {
  log: "M0 -50C9 -50 11.5 -25 11.5 0S8 44 5 50H-5C-8 44 -11.5 25 -11.5 0S-9 -50 0 -50Z",
  short: "M0 -50C8 -40 13 -18 13 4S9 42 5 50H-5C-9 42 -13 26 -13 4S-8 -40 0 -50Z",
  fish: "M0 -50C10 -42 15 -20 15 0S11 38 9 50L0 43L-9 50C-11 38 -15 20 -15 0S-10 -42 0 -50Z",
};

export type BoardShape = keyof typeof OUTLINES;

/** A board's deck, 100 units long, nose up, centred on the origin. */
export function boardFromAbove(
  sheet: Sheet,
  kind: BoardShape,
  dim = 0,
  colour = sheet.random.pick(BOARD_COLOURS),
): Markup {
  const { random, light } = sheet;
  const trim = random.pick(TRIM_COLOURS);
  const design = random.pick([
    [box([-5, -50], 2.6, 100, trim), box([2.4, -50], 2.6, 100, trim)],
    [shape("M-16 -16L16 -26v7L-16 -9ZM-16 -6L16 -16v2.5L-16 -3.5Z", trim)],
    [line(OUTLINES[kind], trim, 4.5)],
    [shape("M-16 -50H16V-14L0 -24L-16 -14Z", trim)],
  ]);
  return sheet.clipped(OUTLINES[kind], [
    box([-16, -50], 32, 100, colour),
    design,
    box([-0.25, -50], 0.5, 100, "#7a4a2c", 0.7),
    box(
      [-16, -50],
      32,
      100,
      sheet.gradient(["#ffffff66", "#ffffff00", `${light.ink}55`], [-13, 0], [14, 0]),
    ),
    box([-16, -50], 32, 100, light.ink, dim),
  ]);
}
