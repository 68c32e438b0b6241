// Stub for expo-keep-awake.
import { systemEvents } from './system';

export const wakeLock = {};

export function resetWakeLock() {
  Object.assign(wakeLock, { isHeld: false, error: null });
}

// The lock is a window flag, which is lost if the system recreates the window in the background.
systemEvents.on('nativeChange', (state) => {
  if (state === 'background') wakeLock.isHeld = false;
});

export async function activateKeepAwakeAsync() {
  await Promise.resolve();
  if (wakeLock.error) throw wakeLock.error;
  wakeLock.isHeld = true;
}

export async function deactivateKeepAwake() {
  if (wakeLock.error) throw wakeLock.error;
  wakeLock.isHeld = false;
}
