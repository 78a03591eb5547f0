import { lerp, series, type Point } from "./geometry";
import { box, disc, faded, mix, place, shape, SIDE, type Markup, type Sheet } from "./svg";

export interface SkyPlan {
  horizon: number;
  sun: Point;
  sunRadius: number;
}

function streak(sheet: Sheet, [x, y]: Point): Markup {
  const { random, light } = sheet;
  return faded(
    random.between(0.3, 0.6),
    series(4, (_, row) => {
      const width = random.between(160, 400);
      const from = x + random.spread(150) - width / 2;
      return shape(
        `M${from} ${y + row * 9}q${width * 0.4} -${random.between(14, 34)} ${width} 0q${-width / 2} 9 ${-width} 0`,
        light.cloud,
      );
    }),
  );
}

function cumulus(sheet: Sheet, [x, y]: Point): Markup {
  const { random, light } = sheet;
  const width = random.between(200, 380);
  const fill = sheet.vertical(
    [light.cloud, mix(light.cloud, light.sky[2]!, 0.75)],
    y - width * 0.2,
    y,
  );
  const puffs = series(13, (share) => {
    const radius = width * (0.035 + Math.sin(share * Math.PI) ** 2 * random.between(0.05, 0.14));
    return disc([x + (share - 0.5) * width, y - radius * random.between(0.1, 0.8)], radius, fill);
  });
  return faded(0.85, sheet.clipped(`M-200 0H1200V${y}H-200Z`, puffs));
}

export function gulls(sheet: Sheet, [x, y]: Point, count: number): Markup {
  const { random, light } = sheet;
  return series(count, () => {
    const lift = -7 + sheet.sway(7) * 4;
    const at: Point = [x + random.spread(170) + sheet.seconds * 12, y + random.spread(80)];
    const wings = `M-17 ${lift}Q-7 -9 0 0Q7 -9 17 ${lift}Q7 -5 0 4Q-7 -5 -17 ${lift}`;
    return place(
      { at, scale: random.between(0.6, 1.2), turn: random.spread(25) },
      shape(wings, light.ink, 0.75),
    );
  });
}

export function sky(sheet: Sheet, { horizon, sun, sunRadius }: SkyPlan): Markup {
  const { random, light } = sheet;
  const cloud = light.backlight < 0.1 ? cumulus : streak;
  return [
    box([0, 0], SIDE, SIDE, sheet.vertical(light.sky, 0, horizon)),
    sheet.glow(sun, 380 + sunRadius * 1.5, light.sun, 0.6),
    [1.7, 1.3].map((ring) => disc(sun, sunRadius * ring, light.sun, 0.11)),
    disc(
      sun,
      sunRadius,
      sheet.vertical([light.sun, mix(light.sun, light.sky[3]!, 0.45)], sun[1], sun[1] + sunRadius),
    ),
    series(4, (share, index) => {
      const x = (index % 2 ? 830 : 170) + random.spread(220) + sheet.seconds * 4;
      return cloud(sheet, [x, lerp(120, horizon - 70, share) + random.spread(40)]);
    }),
  ];
}
