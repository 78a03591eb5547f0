import { along, lerp, series, step, stroke, type Point } from "./geometry";
import { disc, mix, shape, type Markup, type Sheet } from "./svg";

function frond(
  sheet: Sheet,
  crown: Point,
  heading: number,
  length: number,
  colour: string,
): Markup {
  const droop = length * sheet.random.between(0.3, 0.5);
  const rib = series(5, (share): Point => {
    const [x, y] = step(crown, heading, length * share);
    return [x, y + droop * share ** 2.2];
  });
  const leaflets = series(22, (share) => {
    const root = along(rib, lerp(0.12, 0.98, share));
    const ahead = along(rib, lerp(0.12, 0.98, share) + 0.02);
    const bearing = (Math.atan2(ahead[0] - root[0], ahead[1] - root[1]) * 180) / Math.PI;
    const size = length * 0.24 * Math.sin(lerp(0.6, 2.75, share));
    return [-42, 42]
      .map((splay) => {
        const [x, y] = step(root, bearing + splay, size);
        return stroke([root, [x, y + size * 0.4]], [length * 0.016, length * 0.014, 0]);
      })
      .join("");
  });
  return shape(stroke(rib, [length * 0.016, 0.4]) + leaflets.join(""), colour);
}

export function palm(sheet: Sheet, foot: Point, crown: Point, size: number): Markup {
  const { random, light } = sheet;
  const shaded = (colour: string) => mix(colour, light.ink, 0.35 + light.backlight * 0.65);
  const bend: Point = [lerp(foot[0], crown[0], 0.3), lerp(foot[1], crown[1], 0.52)];
  return [
    shape(
      stroke([foot, bend, crown], [size * 0.075, size * 0.045, size * 0.036]),
      shaded("#7b5638"),
    ),
    series(14, (share, index) =>
      frond(
        sheet,
        crown,
        lerp(42, 318, share) + sheet.sway(1.5) * 7,
        size * random.between(0.8, 1.1),
        shaded(index % 2 ? "#1f7a55" : "#14503f"),
      ),
    ),
    disc(crown, size * 0.07, shaded("#14503f")),
  ];
}
