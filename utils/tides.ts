import type { Conditions } from "@/domain/wire/beaches";
import { timeLabel } from "@/domain/wording";

export const TIDE_SOURCE = "Predicted for La Jolla, above mean lower low water";

/** `2.1 ft`, `−0.4 ft` */
export const feetLabel = (heightFt: number) => `${heightFt.toFixed(1).replace("-", "−")} ft`;

/** `2.1 ft, rising`. Starts lie on the half hour, as the curve's points do. */
export function tideLabel({ curve }: Conditions, startAt: number): string | undefined {
  const point = curve.find(({ at }) => Date.parse(at) === startAt);
  return point && `${feetLabel(point.heightFt)}, ${point.rising ? "rising" : "falling"}`;
}

export const daylightTides = ({ tides, sunriseAt, sunsetAt }: Conditions) =>
  tides.filter(({ at }) => at >= sunriseAt && at <= sunsetAt);

/** All that the chart shows, for someone who can't see it. */
export function chartInWords(conditions: Conditions): string {
  return [
    "Tide and light.",
    `Sunrise at ${timeLabel(conditions.sunriseAt)}.`,
    ...daylightTides(conditions).map(
      ({ kind, heightFt, at }) =>
        `${kind === "high" ? "High" : "Low"} tide of ${feetLabel(heightFt)} at ${timeLabel(at)}.`,
    ),
    `Sunset at ${timeLabel(conditions.sunsetAt)}.`,
  ].join(" ");
}
