import { DateTime } from "luxon";

/** `at("2027-03-14 13:00")`, in San Diego, as milliseconds. It does not rely on the code under test. */
export const at = (wallClock) =>
  DateTime.fromFormat(wallClock, "yyyy-MM-dd HH:mm", { zone: "America/Los_Angeles" }).toMillis();

export const isoAt = (wallClock) => new Date(at(wallClock)).toISOString();
