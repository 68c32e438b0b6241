import { lifecycle } from './lifecycle';

/**
 * Calls `onTimeout` after `timeoutSec` of foreground time, and returns a function that cancels it.
 * A plain `setTimeout` would fire as a suspended app resumes, before pending native results arrive.
 */
export function setForegroundTimeout(timeoutSec: number, onTimeout: () => void): () => void {
  let remainingSec = timeoutSec;
  const interval = setInterval(() => {
    if (lifecycle.presence() === 'active') remainingSec--;
    if (remainingSec > 0) return;
    clearInterval(interval);
    onTimeout();
  }, 1000);
  return () => clearInterval(interval);
}
