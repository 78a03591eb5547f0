import { daylightOn, type Place } from "@/domain/daylight";
import { DAYS_AHEAD, SHORTEST_SESSION_MIN, STEP_MIN } from "@/domain/limits";
import { DAY_MIN } from "@/domain/schedule";
import { addDays, dayOn, type LocalDate, minuteOf } from "@/domain/time";
import { mergeWindows, type WeeklyWindow } from "@/domain/weeklyHours";
import { counted, durationLabel } from "@/domain/wording";

/** Wall-clock minutes. A start of 0 means sunrise and an end of 1440 sunset, in any season. */
export type Hours = Pick<WeeklyWindow, "startMin" | "endMin">;

export const ALL_DAYLIGHT: Hours = { startMin: 0, endMin: DAY_MIN };

export const WEEK = [
  { weekday: 1, name: "Monday" },
  { weekday: 2, name: "Tuesday" },
  { weekday: 3, name: "Wednesday" },
  { weekday: 4, name: "Thursday" },
  { weekday: 5, name: "Friday" },
  { weekday: 6, name: "Saturday" },
  { weekday: 0, name: "Sunday" },
] as const;
export type Weekday = (typeof WEEK)[number];

export function minuteLabel(minute: number): string {
  if (minute === 0) return "Sunrise";
  if (minute === DAY_MIN) return "Sunset";
  const hour = Math.floor(minute / 60);
  const rest = Math.floor(minute % 60);
  const minutes = rest === 0 ? "" : `:${String(rest).padStart(2, "0")}`;
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? "AM" : "PM"}`;
}

export const windowLabel = ({ startMin, endMin }: Hours) =>
  `${minuteLabel(startMin)} to ${endMin === DAY_MIN ? "sunset" : minuteLabel(endMin)}`;

export const hoursOn = (rules: readonly WeeklyWindow[], weekday: number): Hours[] =>
  rules.filter((rule) => rule.weekday === weekday);

/** The week with these days' hours replaced. */
export const withHours = (
  rules: readonly WeeklyWindow[],
  weekdays: readonly number[],
  hours: readonly Hours[],
) =>
  mergeWindows([
    ...rules.filter((rule) => !weekdays.includes(rule.weekday)),
    ...weekdays.flatMap((weekday) => hours.map((window) => ({ ...window, weekday }))),
  ]);

const fingerprint = (rules: readonly WeeklyWindow[]) =>
  mergeWindows(rules)
    .map(({ weekday, startMin, endMin }) => [weekday, startMin, endMin])
    .join();

export const sameWeek = (a: readonly WeeklyWindow[], b: readonly WeeklyWindow[]) =>
  fingerprint(a) === fingerprint(b);

// The county's beaches see the sun within three minutes of each other.
const MID_COAST: Place = { lat: 32.86, lng: -117.26 };

export function daylightHours(date: LocalDate): Hours {
  const { sunriseAt, sunsetAt } = daylightOn(MID_COAST, dayOn(date));
  return { startMin: minuteOf(sunriseAt), endMin: minuteOf(sunsetAt) };
}

/** The half hours that are in daylight on at least one bookable date. */
export function daylightSteps(today: LocalDate): number[] {
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) =>
    daylightHours(addDays(today, ahead)),
  );
  return Array.from({ length: DAY_MIN / STEP_MIN }, (_, step) => step * STEP_MIN).filter((minute) =>
    days.some(({ startMin, endMin }) => startMin < minute && minute < endMin),
  );
}

export const withinDaylight = (window: Hours, light: Hours): Hours => ({
  startMin: Math.max(window.startMin, light.startMin),
  endMin: Math.min(window.endMin, light.endMin),
});

export function fitsASession(window: Hours, light: Hours): boolean {
  const { startMin, endMin } = withinDaylight(window, light);
  return Math.ceil(startMin / STEP_MIN) * STEP_MIN + SHORTEST_SESSION_MIN <= endMin;
}

/** The times that one end of a window can move to. */
export const edgeChoices = (window: Hours, edge: keyof Hours, steps: readonly number[]) =>
  edge === "startMin"
    ? [ALL_DAYLIGHT.startMin, ...steps]
    : [...steps.filter((minute) => minute > window.startMin), ALL_DAYLIGHT.endMin];

/** Moves one end of a window. A start past its end moves the end to sunset. */
export function moveEdge(window: Hours, edge: keyof Hours, minute: number): Hours {
  const moved = { ...window, [edge]: minute };
  return moved.startMin < moved.endMin ? moved : { ...moved, endMin: DAY_MIN };
}

/** A window to add after these, an hour after the last, if the daylight leaves room for one. */
export function nextWindow(windows: readonly Hours[], light: Hours): Hours | undefined {
  const startMin = Math.max(...windows.map((window) => window.endMin)) + 60;
  const next = { startMin, endMin: startMin + 180 < light.endMin ? startMin + 180 : DAY_MIN };
  return fitsASession(next, light) ? next : undefined;
}

/** `2 hours`, `1 day`, `30 min`: for a vendor's notice and gap. */
export function spanLabel(minutes: number): string {
  if (minutes % DAY_MIN === 0) return counted(minutes / DAY_MIN, "day");
  return minutes % 60 === 0 ? counted(minutes / 60, "hour") : durationLabel(minutes);
}
