// Stub for expo-audio's player.
import path from 'node:path';

import { deactivateAudioSession, isOutputAudible } from './audioSession';
import { disk } from './fileSystem';
import { IS_IOS, SharedObject, systemEvents } from './system';

const IOS_DEACTIVATION_DELAY_MS = 100;

export const playback = {};

export function resetPlayback() {
  Object.assign(playback, { players: [], playedNames: [], emitsLoadEvent: true });
}

export function getUnreleasedPlayers() {
  return playback.players.filter((player) => !player.isReleased);
}

export function getAudiblePlayers() {
  return playback.players.filter((player) => !player.paused && isOutputAudible());
}

/** Pauses playback without an event. iOS also marks the players for automatic resumption. */
export function unplugHeadphones() {
  for (const player of playback.players) player.pauseBySystem(IS_IOS);
}

systemEvents.on('nativeChange', (state) => {
  for (const player of getUnreleasedPlayers()) {
    if (state === 'background') player.pauseBySystem(true);
    if (state === 'active' && player.resumesOnForeground) player.play();
  }
});

function scheduleDeactivation() {
  if (!IS_IOS) return;
  setTimeout(() => {
    const isInUse = getUnreleasedPlayers().some((player) => !player.paused || player.holdsSession);
    if (!isInUse) deactivateAudioSession();
  }, IOS_DEACTIVATION_DELAY_MS);
}

/** Reads the duration from a WAV header. Returns 0 for any file that cannot be played. */
function readDurationSec(uri) {
  const bytes = disk.files.get(uri);
  if (bytes?.toString('ascii', 0, 4) !== 'RIFF') return 0;
  if (IS_IOS && !path.extname(uri)) return 0;
  return bytes.readUInt32LE(40) / bytes.readUInt32LE(28);
}

class AudioPlayer extends SharedObject {
  duration = 0;
  paused = true;
  loop = false;
  volume = 1;
  rate = 1;
  preservesPitch = true;
  resumesOnForeground = false;
  holdsSession = false;
  currentStatus = { isBuffering: false, didJustFinish: false };
  offsetSec = 0;

  constructor(uri, options) {
    super();
    this.uri = uri;
    this.name = path.basename(uri);
    this.options = options;
    Promise.resolve().then(() => {
      this.duration = readDurationSec(uri);
      if (playback.emitsLoadEvent)
        this.emitStatus({ error: this.duration ? null : 'Cannot decode' });
    });
  }

  get currentTime() {
    this.assertNotReleased();
    const playedSec = this.paused ? 0 : ((performance.now() - this.startedAtMs) / 1000) * this.rate;
    const positionSec = this.offsetSec + playedSec;
    return this.loop ? positionSec % this.duration : Math.min(positionSec, this.duration);
  }

  emitStatus(status) {
    this.emitter.emit('playbackStatusUpdate', status);
  }

  updatePlayback(paused, positionSec) {
    Object.assign(this, { paused, offsetSec: positionSec, startedAtMs: performance.now() });
    clearTimeout(this.finishTimer);
    if (paused || this.loop) return;
    const remainingMs = ((this.duration - positionSec) / this.rate) * 1000;
    this.finishTimer = setTimeout(() => {
      this.updatePlayback(true, this.duration);
      scheduleDeactivation();
      this.emitStatus({ didJustFinish: true });
    }, remainingMs);
  }

  play() {
    this.updatePlayback(false, this.currentTime);
    this.resumesOnForeground = false;
    this.holdsSession = this.options.keepAudioSessionActive === true;
    playback.playedNames.push(this.name);
  }

  pause() {
    this.updatePlayback(true, this.currentTime);
    if (!IS_IOS) this.resumesOnForeground = false;
    scheduleDeactivation();
  }

  pauseBySystem(resumesOnForeground) {
    if (this.paused) return;
    this.updatePlayback(true, this.currentTime);
    this.resumesOnForeground = resumesOnForeground;
  }

  /** On iOS, a seek without zero tolerances snaps to a 5 s boundary. */
  async seekTo(positionSec, toleranceBeforeMs, toleranceAfterMs) {
    this.assertNotReleased();
    const isExact = !IS_IOS || (toleranceBeforeMs === 0 && toleranceAfterMs === 0);
    this.updatePlayback(this.paused, isExact ? positionSec : positionSec - (positionSec % 5));
  }

  setPlaybackRate(rate, quality) {
    this.assertNotReleased();
    this.rate = rate;
    this.preservesPitch = !IS_IOS || quality === 'high';
  }

  release() {
    super.release();
    scheduleDeactivation();
  }
}

export function createAudioPlayer({ uri }, options = {}) {
  const player = new AudioPlayer(uri, options);
  playback.players.push(player);
  return player;
}
