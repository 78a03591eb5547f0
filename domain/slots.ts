import { type Daylight, daylightOn, type Place } from "./daylight";
import { DAYS_AHEAD, SHORTEST_SESSION_MIN, STEP_MIN } from "./limits";
import { type CalendarDay, calendarDay, dayAt, dayNumber, type LocalDate, MINUTE } from "./time";
import { mergeWindows, type WeeklyWindow } from "./weeklyHours";

/** A half-open stretch of time: its start is taken, its end is free. */
export type Span = readonly [start: number, end: number];

export interface Agenda {
  rules: readonly WeeklyWindow[];
  blackouts: readonly LocalDate[];
  noticeMin: number;
  bufferMin: number;
  /** Bookings and holds, at any beach. */
  busy: readonly Span[];
}

export interface OpenDay extends Daylight {
  date: LocalDate;
  starts: number[];
}

const STEP = STEP_MIN * MINUTE;

export const spanOf = (startAt: number, durationMin: number): Span => [
  startAt,
  startAt + durationMin * MINUTE,
];

export const overlap = (a: Span, b: Span) => a[0] < b[1] && b[0] < a[1];

/** Prepares an agenda once, to cut any number of days and beaches from it. */
function slotCutter(agenda: Agenda, durationMin: number, now: number) {
  const windows = mergeWindows(agenda.rules);
  const busy = [...agenda.busy].sort((a, b) => a[0] - b[0]);
  const length = durationMin * MINUTE;
  const buffer = agenda.bufferMin * MINUTE;
  const earliest = Math.max(now + 1, now + agenda.noticeMin * MINUTE);
  const lastDay = dayAt(now).number + DAYS_AHEAD;

  return (day: CalendarDay, { sunriseAt, sunsetAt }: Daylight): number[] => {
    const starts: number[] = [];
    if (day.number > lastDay || agenda.blackouts.includes(day.date)) return starts;
    let next = 0;
    for (const { weekday, startMin, endMin } of windows) {
      if (weekday !== day.weekday) continue;
      const opens = Math.max(day.origin + startMin * MINUTE, sunriseAt, earliest);
      const closes = Math.min(day.origin + endMin * MINUTE, sunsetAt);
      const first = day.origin + Math.ceil((opens - day.origin) / STEP) * STEP;
      for (let start = first; start + length <= closes; start += STEP) {
        let taken = busy[next];
        while (taken && taken[1] + buffer <= start) taken = busy[++next];
        if (!taken || start + length + buffer <= taken[0]) starts.push(start);
      }
    }
    return starts;
  };
}

export interface SlotRequest {
  beach: Place;
  durationMin: number;
  now: number;
}

/** Weekly windows within daylight, less blackouts and busy time: a row for every date. */
export function openDays(
  agenda: Agenda,
  { beach, durationMin, now }: SlotRequest,
  from: LocalDate,
  to: LocalDate,
): OpenDay[] {
  const cut = slotCutter(agenda, durationMin, now);
  const rows: OpenDay[] = [];
  for (let number = dayNumber(from), last = dayNumber(to); number <= last; number++) {
    const day = calendarDay(number);
    const light = daylightOn(beach, day);
    rows.push({
      date: day.date,
      sunriseAt: light.sunriseAt,
      sunsetAt: light.sunsetAt,
      starts: cut(day, light),
    });
  }
  return rows;
}

export function isOpenStart(agenda: Agenda, request: SlotRequest, startAt: number): boolean {
  const day = dayAt(startAt);
  const cut = slotCutter(agenda, request.durationMin, request.now);
  return cut(day, daylightOn(request.beach, day)).includes(startAt);
}

/** The soonest one-hour opening at any of the beaches, on one date or on any bookable one. */
export function firstOpening<Beach extends Place>(
  agenda: Agenda,
  beaches: readonly Beach[],
  now: number,
  date?: LocalDate,
): { startAt: number; beach: Beach } | undefined {
  const cut = slotCutter(agenda, SHORTEST_SESSION_MIN, now);
  const first = date ? dayNumber(date) : dayAt(now).number;
  const last = date ? first : first + DAYS_AHEAD;
  for (let number = first; number <= last; number++) {
    const day = calendarDay(number);
    let soonest: { startAt: number; beach: Beach } | undefined;
    for (const beach of beaches) {
      const [startAt] = cut(day, daylightOn(beach, day));
      if (startAt && (!soonest || startAt < soonest.startAt)) soonest = { startAt, beach };
    }
    if (soonest) return soonest;
  }
  return undefined;
}
