import type { Role } from "@/domain/people";
import { DAY, HOUR, MINUTE } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { counted, dayLabel, durationLabel, timeLabel } from "@/domain/wording";

type Timed = Pick<Booking, "durationMin"> & { startAt: string | number };

/** `9:00 – 10:30 AM`, or `11:30 AM – 1:00 PM` across noon. */
export function hoursLabel({ startAt, durationMin }: Timed): string {
  const start = timeLabel(startAt);
  const end = timeLabel(new Date(startAt).getTime() + durationMin * MINUTE);
  return `${start.slice(-2) === end.slice(-2) ? start.slice(0, -3) : start} – ${end}`;
}

/** `Sat, Jan 9 · 9:00 – 10:30 AM` */
export const sessionLabel = (session: Timed) =>
  `${dayLabel(session.startAt)} · ${hoursLabel(session)}`;

/** `Lesson 2 of 5`, or null outside a series. */
export const lessonLabel = ({ lessonNumber, lessonCount }: Booking) =>
  lessonCount > 1 ? `Lesson ${lessonNumber} of ${lessonCount}` : null;

/** `2 days 3 h`, `3 h 20 min`, `1 min`. Part of a minute counts as one. */
export function timeLeftLabel(ms: number): string {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE));
  const rounded = minutes * MINUTE;
  if (rounded <= DAY) return durationLabel(minutes);
  const days = counted(Math.floor(rounded / DAY), "day");
  const hours = Math.floor((rounded % DAY) / HOUR);
  return hours === 0 ? days : `${days} ${hours} h`;
}

/** `9:05` */
export function stopwatchLabel(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** The person on the other side. */
export const peerOf = (booking: Booking, viewer: Role | null) =>
  viewer === "vendor" ? booking.surfer : booking.vendor;

/** One session in full, or a series by its first and last days. Null until a start is chosen. */
export function planLabel(starts: readonly number[], durationMin: number): string | null {
  const [first, last] = [starts[0], starts.at(-1)];
  if (first === undefined || last === undefined) return null;
  if (starts.length === 1) return sessionLabel({ startAt: first, durationMin });
  return `${counted(starts.length, "lesson")}, ${dayLabel(first)} to ${dayLabel(last)}`;
}
