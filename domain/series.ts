import { DAYS_AHEAD } from "./limits";
import { type OpenDay, overlap, spanOf } from "./slots";
import { addDays, DAY, dateOf, instantAt, MINUTE, minuteOf } from "./time";

export type Cadence = "daily" | "weekly";

/** The same wall-clock time on each date, whatever the clocks do in between. */
export function proposeSeries(firstStartAt: number, lessons: number, cadence: Cadence): number[] {
  const date = dateOf(firstStartAt);
  const minute = minuteOf(firstStartAt);
  const gap = cadence === "daily" ? 1 : 7;
  return Array.from({ length: lessons }, (_, index) =>
    instantAt(addDays(date, index * gap), minute),
  );
}

export interface LessonCheck {
  startAt: number;
  /** Why this lesson can't be booked. */
  problem?: string;
  /** For a lesson with a problem: the open start that is most like it. */
  nearest?: number;
}

interface SeriesTerms {
  durationMin: number;
  bufferMin: number;
}

/** Checks each lesson against the open days that the server gave, and against the other lessons. */
export function checkSeries(
  startAts: readonly number[],
  days: readonly OpenDay[],
  { durationMin, bufferMin }: SeriesTerms,
): LessonCheck[] {
  const collides = (startAt: number, others: readonly number[]) =>
    others.some((other) =>
      overlap(spanOf(startAt, durationMin + bufferMin), spanOf(other, durationMin + bufferMin)),
    );

  function problemWith(startAt: number, index: number): string | undefined {
    const date = dateOf(startAt);
    const day = days.find((row) => row.date === date);
    if (days[0] && date < days[0].date) return "Already past";
    if (!day) return `More than ${DAYS_AHEAD} days ahead`;
    if (startAt < day.sunriseAt) return "Starts before sunrise";
    if (startAt + durationMin * MINUTE > day.sunsetAt) return "Ends after sunset";
    if (!day.starts.includes(startAt)) return "Not available at this time";
    return collides(startAt, startAts.slice(0, index)) ? "Too close to another lesson" : undefined;
  }

  const planned = [...startAts];
  return startAts.map((startAt, index) => {
    const problem = problemWith(startAt, index);
    if (!problem) return { startAt };
    const others = planned.filter((_, other) => other !== index);
    const open = days.flatMap((day) => day.starts).filter((start) => !collides(start, others));
    const nearest = mostLike(startAt, open);
    // Later suggestions leave room for this one, so that all of them can be taken together.
    planned[index] = nearest ?? startAt;
    return { startAt, problem, nearest };
  });
}

/** The nearest date wins, then the nearest time of day. */
function mostLike(wanted: number, starts: readonly number[]): number | undefined {
  const distance = (start: number) =>
    Math.abs(Date.parse(dateOf(start)) - Date.parse(dateOf(wanted))) / DAY +
    Math.abs(minuteOf(start) - minuteOf(wanted)) / (24 * 60);
  return starts.reduce<number | undefined>(
    (best, start) => (best === undefined || distance(start) < distance(best) ? start : best),
    undefined,
  );
}
