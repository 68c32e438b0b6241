// Fault injection shared by the SQLite and file system stubs.

export const faults = {};

export function resetFaults() {
  Object.assign(faults, { writeCount: 0, scheduled: null, isKilled: false, isDiskFull: false });
}

/** At the write with `writeIndex` from now, `fail` throws once and `kill` blocks all later I/O. */
export function scheduleFault(kind, writeIndex) {
  faults.writeCount = 0;
  faults.scheduled = { kind, writeIndex };
}

export function hasFaultOccurred() {
  return faults.writeCount > faults.scheduled.writeIndex;
}

/** Stubs call this before each write. Throws if the write must not take effect. */
export function checkWrite() {
  const isScheduled = faults.writeCount++ === faults.scheduled?.writeIndex;
  if (isScheduled && faults.scheduled.kind === 'kill') faults.isKilled = true;
  if (isScheduled || faults.isKilled) throw new Error('Injected I/O error');
}

export function checkFreeSpace() {
  if (faults.isDiskFull) throw new Error('ENOSPC: no space left on device');
}
