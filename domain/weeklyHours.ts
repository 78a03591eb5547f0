/** A window of wall-clock minutes on one weekday (0 is Sunday). */
export interface WeeklyWindow {
  weekday: number;
  startMin: number;
  endMin: number;
}

/** Sorts windows by weekday and start, and joins those that touch or overlap. */
export function mergeWindows(windows: readonly WeeklyWindow[]): WeeklyWindow[] {
  const merged: WeeklyWindow[] = [];
  const sorted = [...windows].sort((a, b) => a.weekday - b.weekday || a.startMin - b.startMin);
  for (const { weekday, startMin, endMin } of sorted) {
    const last = merged[merged.length - 1];
    if (last?.weekday === weekday && startMin <= last.endMin) {
      last.endMin = Math.max(last.endMin, endMin);
    } else {
      merged.push({ weekday, startMin, endMin });
    }
  }
  return merged;
}
