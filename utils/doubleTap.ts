export const DOUBLE_TAP_MS = 500;

let lastTap = { target: "", at: 0 };

/** Whether a tap is the second half of one on something else, which has since moved away. */
export function isStrayTap(target: string): boolean {
  const at = Date.now();
  if (target !== lastTap.target && Math.abs(at - lastTap.at) < DOUBLE_TAP_MS) return true;
  lastTap = { target, at };
  return false;
}
