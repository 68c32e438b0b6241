import type { Device } from '../device/device';
import { beatSec, type Meter, renderClickTrack } from '../domain/clickTrack';
import { type CueScript, prepareCue } from './cue';
import { loadRendered } from './renderedSound';

const METER: Meter = { bpm: 100, beatsPerBar: 4, countInBeats: 0 };
const ONE_BAR_SEC = beatSec(METER, METER.beatsPerBar - 0.4);

/** Plays a cue and a bar of clicks, as loud as they are in a session. Returns the way to stop. */
export function playSoundCheck(device: Device, cues: CueScript, onDone: () => void): () => void {
  const cue = prepareCue(device, 'practice');
  const clicks = loadRendered(device, 'clicks', renderClickTrack(METER, 0));
  const stopListening = device.lifecycle.onPresence(onDone);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const text = cues.phase({ kind: 'practice', name: '', plannedSec: 0, click: METER }, false);
  cue.play({ text, voice: cues.voice }, () => {
    void clicks.then((player) => player?.play());
    timer = setTimeout(onDone, ONE_BAR_SEC * 1000);
  });

  return () => {
    stopListening();
    clearTimeout(timer);
    cue.release();
    void clicks.then((player) => player?.release());
  };
}
