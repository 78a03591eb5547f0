import { addDays, dateOf, type LocalDate } from "@/domain/time";
import { dayLabel, longDayLabel, timeLabel } from "@/domain/wording";
import { zoneSuffix } from "./zone";

export const ERASED = "Message removed";

const daysBack = (date: LocalDate, today: LocalDate) =>
  date === today ? "Today" : date === addDays(today, -1) ? "Yesterday" : undefined;

const isThisYear = (date: LocalDate, today: LocalDate) => date.slice(0, 4) === today.slice(0, 4);

/** `Today`, `Yesterday`, `Saturday, January 9`, with the year or the zone if ours differ. */
export function dayHeading(instant: number, today: LocalDate) {
  const date = dateOf(instant);
  const year = isThisYear(date, today) ? "" : `, ${date.slice(0, 4)}`;
  return (daysBack(date, today) ?? longDayLabel(date) + year) + zoneSuffix(instant);
}

/** `9:30 AM`, `Yesterday`, `Sat`, `Jan 9`, `Jan 9, 2026` */
export function lastActiveLabel(instant: number, today: LocalDate) {
  const date = dateOf(instant);
  if (date === today) return timeLabel(instant);
  const [weekday, monthDay] = dayLabel(date).split(", ");
  if (date < today && date > addDays(today, -7)) return daysBack(date, today) ?? weekday;
  return isThisYear(date, today) ? monthDay : `${monthDay}, ${date.slice(0, 4)}`;
}
