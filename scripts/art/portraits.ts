import { below } from "./geometry";
import { hairStyles, type HairStyle } from "./hair";
import { BRIGHTS, palettes, SKIN_TONES, type Light } from "./palettes";
import { swellLine } from "./sea";
import { box, disc, line, mix, oval, place, shape, Sheet, SIDE, type Markup } from "./svg";

const HAIR_COLOURS = {
  black: "#1d1618",
  brown: "#4d2e1c",
  auburn: "#94401f",
  blond: "#d9a84e",
  grey: "#b9bcc0",
};
const TOPS = ["#14202e", "#14202e", "#12556b", "#e8553d", "#f0b23c", "#f6efdf"];
const INK = "#241a1c";

export type Likeness = [
  skinTone: number,
  style: HairStyle,
  hair: keyof typeof HAIR_COLOURS,
  backdrop: Light,
  ...extras: ("beard" | "shades" | "glasses" | "earrings")[],
];

const both = (draw: (side: number) => Markup) => [-1, 1].map(draw);

export function drawPortrait(
  [tone, style, hairName, backdrop, ...extras]: Likeness,
  seed: string,
  pixels: number,
): Buffer {
  const sheet = new Sheet(seed, palettes[backdrop]);
  const { random, light } = sheet;
  const skin = SKIN_TONES[tone]!;
  const shade = mix(skin, "#5a2018", 0.24);
  const hair = HAIR_COLOURS[hairName];
  const top = random.pick(TOPS);
  const accent = random.pick(BRIGHTS);
  const [behind, over] = hairStyles[style](hair, accent);
  const jaw = extras.includes("beard") ? 120 : random.between(70, 100);
  const face = `M335 440C335 200 665 200 665 440C665 600 ${500 + jaw} 690 500 690S335 600 335 440Z`;
  const grin = random.between(52, 66);
  const extra = (name: (typeof extras)[number], content: Markup) =>
    extras.includes(name) ? content : "";

  const head = [
    both((side) => [
      oval([500 + side * 168, 490], 28, 42, shade),
      extra("earrings", line(`M${500 + side * 172} 528a24 24 0 1 0 1 0`, "#f2c14e", 8)),
    ]),
    shape(face, skin),
    sheet.clipped(face, [
      shape("M610 240Q670 560 520 700H700V240Z", shade, 0.35),
      both((side) => sheet.glow([500 + side * 102, 545], 75, "#e8553d", 0.3)),
    ]),
    extra(
      "beard",
      shape(
        "M335 480Q350 560 410 565Q500 525 590 565Q650 560 665 480C680 650 590 725 500 725S320 650 335 480Z",
        hair,
      ),
    ),
    both((side) => [
      line(`M${500 + side * 42} 418q${side * 32} -18 ${side * 66} 2`, mix(hair, INK, 0.4), 13),
      oval([500 + side * 72, 468], 14, 17, INK),
      disc([505 + side * 72, 461], 4.5, "#ffffff"),
    ]),
    line("M506 480q22 46 8 54q-14 8 -32 0", shade, 9),
    shape(
      `M${500 - grin} 582Q500 596 ${500 + grin} 582Q${490 + grin} 640 500 640T${500 - grin} 582Z`,
      "#7c2a2a",
    ),
    shape(
      `M${507 - grin} 587Q500 599 ${493 + grin} 587Q${485 + grin} 616 500 617T${507 - grin} 587Z`,
      "#ffffff",
    ),
    extra(
      "glasses",
      line(
        "M428 420a50 48 0 1 0 1 0M572 420a50 48 0 1 0 1 0M478 462q22 -14 44 0M378 460l-40 -10M622 460l40 -10",
        INK,
        9,
      ),
    ),
    extra("shades", [
      line("M340 445H660", INK, 13),
      both((side) => [
        shape(`M${500 + side * 14} 434h${side * 128}q0 84 ${side * -64} 84t${side * -64} -84`, INK),
        line(`M${478 + side * 78} 484l30 -30`, light.sky[2]!, 9, 0.6),
      ]),
    ]),
    over,
  ];
  const lean = random.spread(9);
  const tilt = (content: Markup) =>
    place({ at: [500, 700], turn: lean }, place({ at: [-500, -700] }, content));
  return sheet.toSvg(
    place({ at: [-110, -70], scale: 1.22 }, [
      box([0, 0], SIDE, SIDE, sheet.vertical(light.sky, 0, 700)),
      sheet.glow([500, 480], 520, light.sun, 0.7),
      shape(below(swellLine(sheet, 660, 6)), light.water[2]!),
      shape(below(swellLine(sheet, 760, 16)), light.water[1]!),
      tilt(behind),
      shape("M130 1000C140 830 290 800 420 765H580C710 800 860 830 870 1000Z", top),
      line("M300 830Q340 900 330 1000M700 830Q660 900 670 1000", accent, 12),
      shape("M425 620V775Q500 860 575 775V620Z", shade),
      line("M418 772Q500 868 582 772", mix(top, "#000000", 0.25), 20),
      tilt(head),
    ]),
    pixels,
  );
}
