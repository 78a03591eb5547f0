import { DateTime } from "luxon";
import { type LocalDate, ZONE } from "./time";

/** Milliseconds, an ISO instant, or a San Diego date. Every label is in San Diego time. */
type Moment = number | string;

const options = { zone: ZONE, locale: "en-US" };
const local = (moment: Moment) =>
  typeof moment === "number"
    ? DateTime.fromMillis(moment, options)
    : DateTime.fromISO(moment, options);

/** `9:30 AM` */
export const timeLabel = (moment: Moment) => local(moment).toFormat("h:mm a");

/** `Sat, Jan 9` */
export const dayLabel = (moment: Moment | LocalDate) => local(moment).toFormat("ccc, LLL d");

/** `Saturday, January 9` */
export const longDayLabel = (moment: Moment | LocalDate) => local(moment).toFormat("cccc, LLLL d");

/** `Sat, Jan 9 at 9:30 AM` */
export const whenLabel = (moment: Moment) => local(moment).toFormat("ccc, LLL d 'at' h:mm a");

/** `January 2027` */
export const monthLabel = (moment: Moment) => local(moment).toFormat("LLLL yyyy");

/** `45 min`, `2 h`, `1 h 30 min` */
export function durationLabel(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** `1 lesson`, `3 lessons` */
export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? "" : "s"}`;
