import type { Conditions } from "@/domain/wire/beaches";

export const CHART_HEIGHT = 148;
/** Above the highest water, for the labels. */
const HEADROOM = 46;
/** Below the lowest, for the hours. */
const FOOTROOM = 30;
/** A neap tide is drawn as the small thing that it is. */
const LEAST_RANGE_FT = 4;

/** Places a day's tide on a chart that runs from sunrise to sunset. */
export function tideShape({ sunriseAt, sunsetAt, curve }: Conditions, width: number) {
  const sunrise = Date.parse(sunriseAt);
  const daylight = Date.parse(sunsetAt) - sunrise;
  const heights = curve.map(({ heightFt }) => heightFt);
  const range = Math.max(LEAST_RANGE_FT, Math.max(...heights) - Math.min(...heights));
  const lowest = (Math.max(...heights) + Math.min(...heights) - range) / 2;

  const xOf = (instant: number) => ((instant - sunrise) / daylight) * width;
  const yOf = (heightFt: number) =>
    CHART_HEIGHT - FOOTROOM - ((heightFt - lowest) / range) * (CHART_HEIGHT - HEADROOM - FOOTROOM);

  // Heights come rounded to a tenth of a foot. Bending round each point smooths those steps.
  const points = curve.map(({ at, heightFt }) => ({ x: xOf(Date.parse(at)), y: yOf(heightFt) }));
  const line = points
    .map(({ x, y }, index) => {
      const next = points[index + 1] ?? { x, y };
      return index === 0 ? `M${x},${y}` : `Q${x},${y} ${(x + next.x) / 2},${(y + next.y) / 2}`;
    })
    .join("");

  return { xOf, yOf, line, water: `${line}V${CHART_HEIGHT}H${points[0]?.x ?? 0}Z` };
}
