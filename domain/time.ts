import { DateTime } from "luxon";

export const ZONE = "America/Los_Angeles";
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A San Diego calendar date, `YYYY-MM-DD`. Instants are milliseconds since the epoch. */
export type LocalDate = string;

const DAYS_KEPT = 4096;
const isoDates = new Map<number, string>();
const twoDigits = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, "0"));
const isoMinutes = twoDigits
  .slice(0, 24)
  .flatMap((hour) => twoDigits.map((minute) => `${hour}:${minute}:`));

/** Gives what `toISOString` does, several times as fast: 60 days of slots hold a thousand instants. */
export function iso(instant: number): string {
  const whole = Math.trunc(instant);
  const day = Math.floor(whole / DAY);
  let date = isoDates.get(day);
  if (!date) {
    if (isoDates.size >= DAYS_KEPT) isoDates.clear();
    isoDates.set(day, (date = new Date(whole).toISOString().slice(0, -"00:00:00.000Z".length)));
  }
  const time = whole - day * DAY;
  const rest = time % MINUTE;
  const seconds = rest === 0 ? "00.000Z" : `${(rest / 1000).toFixed(3).padStart(6, "0")}Z`;
  return date + isoMinutes[(time - rest) / MINUTE] + seconds;
}

export const isoOrNull = (instant: number | null) => (instant === null ? null : iso(instant));

export interface CalendarDay {
  date: LocalDate;
  /** Days since 1970-01-01. */
  number: number;
  /** 0 is Sunday. */
  weekday: number;
  /**
   * `origin + minute * MINUTE` is the instant at that wall-clock minute. It is measured back from
   * noon, so it holds from 03:00 on, and so for all of daylight, on clock-change days too.
   */
  origin: number;
}

// Asking the zone database costs more than cutting a day's slots, and its answers never change.
const days = new Map<number, CalendarDay>();

export function calendarDay(number: number): CalendarDay {
  let day = days.get(number);
  if (!day) {
    const date = iso(number * DAY).slice(0, 10);
    const noon = DateTime.fromISO(`${date}T12:00`, { zone: ZONE });
    day = { date, number, weekday: noon.weekday % 7, origin: noon.toMillis() - 12 * HOUR };
    if (days.size >= DAYS_KEPT) days.clear();
    days.set(number, day);
  }
  return day;
}

export const dayNumber = (date: LocalDate) => Date.parse(date) / DAY;
export const dayOn = (date: LocalDate) => calendarDay(dayNumber(date));
export const addDays = (date: LocalDate, count: number) =>
  calendarDay(dayNumber(date) + count).date;

export function dayAt(instant: number): CalendarDay {
  const utcDay = Math.floor(instant / DAY);
  // Clocks change at 02:00, so a day begins at the midnight that the previous day's origin gives.
  const midnight = calendarDay(utcDay - 1).origin + DAY;
  return calendarDay(instant >= midnight ? utcDay : utcDay - 1);
}

export const dateOf = (instant: number): LocalDate => dayAt(instant).date;

/** The instant at a daytime wall-clock minute of a date. */
export const instantAt = (date: LocalDate, minute: number) => dayOn(date).origin + minute * MINUTE;

/** The wall-clock minute of a daytime instant. */
export const minuteOf = (instant: number) => (instant - dayAt(instant).origin) / MINUTE;

export function isLocalDate(text: string): boolean {
  if (!/^2\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const instant = Date.parse(text);
  return !Number.isNaN(instant) && iso(instant).startsWith(text);
}
