/** Two taps this far apart in time, and at most `DOUBLE_TAP_SLOP` points apart, are a double tap. */
const DOUBLE_TAP_INTERVAL_MS = { min: 40, max: 350 };
const DOUBLE_TAP_SLOP = 24;

interface Tap {
  label: string;
  timeMs: number;
  pageX: number;
  pageY: number;
}

let previousTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const intervalMs = second.timeMs - first.timeMs;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return (
    intervalMs >= DOUBLE_TAP_INTERVAL_MS.min &&
    intervalMs <= DOUBLE_TAP_INTERVAL_MS.max &&
    distance <= DOUBLE_TAP_SLOP
  );
}

/**
 * Returns false for the second half of a double tap that lands on a different control, such as Pause
 * appearing where Start was. Repeated taps on one control are accepted.
 */
export function acceptTap(tap: Tap): boolean {
  if (previousTap && previousTap.label !== tap.label && isDoubleTap(previousTap, tap)) return false;
  previousTap = tap;
  return true;
}
