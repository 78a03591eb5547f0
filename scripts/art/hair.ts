import { lerp, series, step, stroke } from "./geometry";
import { disc, line, mix, oval, shape, type Markup } from "./svg";

/** What is drawn behind the head and what is drawn over it. */
type Style = (colour: string, accent: string) => [behind: Markup, over: Markup];

const SWEPT =
  "M322 480C285 300 370 215 500 215S720 300 678 480C660 400 620 370 570 315C500 380 380 370 322 480Z";
const PARTED =
  "M318 500C285 300 380 215 500 215S715 300 682 500C660 410 560 380 500 300C440 380 340 410 318 500Z";
const CLOSE =
  "M328 470C305 300 390 235 500 235S695 300 672 470L650 400Q640 340 600 328Q500 312 400 328Q360 340 350 400Z";

const shine = (colour: string, course: string) => line(course, mix(colour, "#ffffff", 0.2), 9, 0.8);

const curls = (colour: string, radius: number, size: number, from: number, to: number) =>
  series(13, (share) => disc(step([500, 410], lerp(from, to, share), radius), size, colour));

export const hairStyles = {
  long: (colour) => [
    shape(
      "M500 200C300 200 265 380 270 500S215 660 245 740S250 860 330 880H670C750 860 725 820 755 740S725 620 730 500S700 200 500 200Z",
      colour,
    ),
    [
      shape(PARTED, colour),
      shine(colour, "M450 262Q360 300 335 390M300 560q-8 80 -22 130M705 560q8 80 20 130"),
    ],
  ],
  bob: (colour) => [
    shape(
      "M500 200C310 200 270 360 275 480S240 660 340 690H660C760 660 720 600 725 480S690 200 500 200Z",
      colour,
    ),
    [shape(SWEPT, colour), shine(colour, "M520 262Q400 280 350 370")],
  ],
  bun: (colour, accent) => [
    [disc([500, 178], 84, colour), oval([500, 222], 66, 20, accent)],
    [shape(PARTED, colour), shine(colour, "M455 262Q375 295 345 380")],
  ],
  braids: (colour, accent) => [
    "",
    [
      [-1, 1].map((side) => [
        series(7, (share) =>
          oval(
            [500 + side * (168 + share * 30), lerp(545, 880, share)],
            40 - share * 12,
            38,
            mix(colour, "#ffffff", (share * 6) % 2 > 0.5 ? 0.08 : 0),
          ),
        ),
        oval([500 + side * 198, 915], 24, 11, accent),
      ]),
      shape(PARTED, colour),
    ],
  ],
  afro: (colour) => [
    [disc([500, 410], 235, colour), curls(colour, 212, 66, 50, 310)],
    curls(colour, 150, 48, 98, 262),
  ],
  curly: (colour) => [
    curls(colour, 168, 52, 85, 275),
    [shape(CLOSE, colour), curls(colour, 132, 44, 112, 248)],
  ],
  buzz: (colour) => ["", shape(CLOSE, colour, 0.92)],
  quiff: (colour) => [
    "",
    [
      shape(
        "M326 475C290 340 320 280 365 258C380 180 520 160 650 205L628 226C710 260 700 370 674 475L648 390Q630 335 590 322Q470 360 385 330Q355 360 350 400Z",
        colour,
      ),
      shine(colour, "M405 285Q450 220 560 218M470 295Q520 255 595 258"),
    ],
  ],
  shaggy: (colour) => [
    [
      oval([500, 410], 205, 205, colour),
      [-1, 1].map((side) =>
        series(3, (share) =>
          shape(
            stroke(
              [
                [500 + side * 160, 400],
                [500 + side * (180 - share * 20), 520 + share * 40],
                [500 + side * (250 - share * 40), 560 + share * 90],
              ],
              [40, 32, 0],
            ),
            colour,
          ),
        ),
      ),
    ],
    [shape(SWEPT, colour), shine(colour, "M520 258Q410 275 355 360M610 290q45 40 60 100")],
  ],
  cap: (colour, accent) => [
    "",
    [
      shape(CLOSE, colour),
      shape("M322 375C315 120 685 120 678 375Z", accent),
      shape("M300 392Q500 270 700 392Q500 352 300 392Z", mix(accent, "#000000", 0.3)),
      line("M455 275q22 -34 45 -8t45 -8", "#fffaf0", 11),
    ],
  ],
  bucket: (colour, accent) => [
    shape("M320 380Q270 560 305 670H695Q730 560 680 380Z", colour),
    [
      shape("M335 335L365 200Q500 160 635 200L665 335Z", accent),
      shape("M335 320Q500 280 665 320L745 415Q500 335 255 415Z", mix(accent, "#000000", 0.16)),
      line("M345 300Q500 262 655 300", "#fffaf0", 12),
    ],
  ],
} satisfies Record<string, Style>;

export type HairStyle = keyof typeof hairStyles;
