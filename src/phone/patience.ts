import { lifecycle } from './lifecycle';

/**
 * Gives up after some seconds in the foreground. A suspended app gets its answer only on return,
 * which is just when a plain timeout would fire. Returns the way to stop waiting.
 */
export function giveUpAfter(seconds: number, giveUp: () => void): () => void {
  let left = seconds;
  const timer = setInterval(() => {
    if (lifecycle.presence() !== 'active' || --left > 0) return;
    clearInterval(timer);
    giveUp();
  }, 1000);
  return () => clearInterval(timer);
}
