/** Differences below this are network delay, and following them would make countdowns stutter. */
const TOLERANCE_MS = 1500;

let offset = 0;
const listeners = new Set<() => void>();

export const serverNow = () => Date.now() + offset;

export function setServerNow(now: number) {
  if (Math.abs(now - serverNow()) < TOLERANCE_MS) return;
  offset = now - Date.now();
  listeners.forEach((listener) => listener());
}

export function onClockJump(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
