import { dayAt, type LocalDate, minuteOf } from "./time";
import type { WeeklyWindow } from "./weeklyHours";

export const DAY_MIN = 1440;
/** Every half hour of a week as its own window. */
export const MAX_WINDOWS = 7 * 48;
export const BLACKOUT_DAYS_AHEAD = 730;

export const CONFLICT_CAUSES = ["blackout", "hours"] as const;

interface Schedule {
  /** Merged, so that a session fits one window or none. */
  rules: readonly WeeklyWindow[];
  blackouts: readonly LocalDate[];
}

/** Why a booked session no longer fits its vendor's schedule, if it doesn't. */
export function conflictCause(
  { rules, blackouts }: Schedule,
  { startAt, endAt }: { startAt: number; endAt: number },
): (typeof CONFLICT_CAUSES)[number] | undefined {
  const day = dayAt(startAt);
  if (blackouts.includes(day.date)) return "blackout";
  const fits = rules.some(
    ({ weekday, startMin, endMin }) =>
      weekday === day.weekday && startMin <= minuteOf(startAt) && minuteOf(endAt) <= endMin,
  );
  return fits ? undefined : "hours";
}
