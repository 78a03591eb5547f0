import { DAY, HOUR, MINUTE } from "@/domain/time";
import { dayLabel } from "@/domain/wording";

/** `Just now`, `5 min ago`, `3 h ago`, and after a day the date. */
export function timeAgo(instant: string, now: number) {
  const elapsed = now - Date.parse(instant);
  if (elapsed < MINUTE) return "Just now";
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)} h ago`;
  return dayLabel(instant);
}
