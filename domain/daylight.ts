import { type CalendarDay, DAY, MINUTE } from "./time";

export interface Place {
  lat: number;
  lng: number;
}

export interface Daylight {
  sunriseAt: number;
  sunsetAt: number;
}

const { sin, cos, tan, asin, acos } = Math;
const RADIANS = Math.PI / 180;
const J2000 = Date.UTC(2000, 0, 1, 12);
const CENTURY = 36_525 * DAY;
// The sun's upper edge on the horizon, seen through the air.
const COS_ZENITH = cos(90.833 * RADIANS);

/** NOAA's solar equations: declination in radians, and the equation of time in minutes. */
function sunAt(instant: number) {
  const t = (instant - J2000) / CENTURY;
  const longitude = (280.46646 + t * (36000.76983 + t * 0.0003032)) * RADIANS;
  const anomaly = (357.52911 + t * (35999.05029 - t * 0.0001537)) * RADIANS;
  const eccentricity = 0.016708634 - t * (0.000042037 + t * 0.0000001267);
  const centre =
    sin(anomaly) * (1.914602 - t * (0.004817 + t * 0.000014)) +
    sin(2 * anomaly) * (0.019993 - t * 0.000101) +
    sin(3 * anomaly) * 0.000289;
  const node = (125.04 - 1934.136 * t) * RADIANS;
  const apparentLongitude = longitude + (centre - 0.00569 - 0.00478 * sin(node)) * RADIANS;
  const arcseconds = 21.448 - t * (46.815 + t * (0.00059 - t * 0.001813));
  const obliquity = (23 + (26 + arcseconds / 60) / 60 + 0.00256 * cos(node)) * RADIANS;
  const y = tan(obliquity / 2) ** 2;
  const equation =
    y * sin(2 * longitude) -
    2 * eccentricity * sin(anomaly) +
    4 * eccentricity * y * sin(anomaly) * cos(2 * longitude) -
    0.5 * y * y * sin(4 * longitude) -
    1.25 * eccentricity * eccentricity * sin(2 * anomaly);
  return {
    declination: asin(sin(obliquity) * sin(apparentLongitude)),
    equationMin: (4 * equation) / RADIANS,
  };
}

function horizonCrossing({ lat, lng }: Place, day: CalendarDay, side: -1 | 1): number {
  const meanNoon = day.number * DAY + (720 - 4 * lng) * MINUTE;
  // At this latitude the crossing is within 75 minutes of six hours from noon, and the sun moves
  // so little in that time that one evaluation is good to a few seconds.
  const { declination, equationMin } = sunAt(meanNoon + side * 360 * MINUTE);
  const latitude = lat * RADIANS;
  const hourAngle = acos(
    COS_ZENITH / (cos(latitude) * cos(declination)) - tan(latitude) * tan(declination),
  );
  return Math.round(meanNoon + ((side * 4 * hourAngle) / RADIANS - equationMin) * MINUTE);
}

export const daylightOn = (place: Place, day: CalendarDay): Daylight => ({
  sunriseAt: horizonCrossing(place, day, -1),
  sunsetAt: horizonCrossing(place, day, 1),
});

/** Whether a start lies within an hour of sunrise or of sunset. */
export const isGoldenHour = (startAt: number, { sunriseAt, sunsetAt }: Daylight) =>
  startAt - sunriseAt <= 60 * MINUTE || sunsetAt - startAt <= 60 * MINUTE;
