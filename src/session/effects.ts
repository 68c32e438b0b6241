import { type EventObject, fromCallback, fromPromise } from 'xstate';

import type { Access } from '../device/capture';
import { currentPhase } from '../domain/progress';
import { type Medium, type Recording, storageIsLow } from '../domain/recording';
import { renderSilence } from '../domain/tones';
import { addRecording } from '../store/recordings';
import type { SessionContext, SessionEvent } from './context';
import { prepareCue } from './cue';
import { utteranceOf } from './phaseSounds';
import { loadRendered } from './renderedSound';

type Effect = (context: SessionContext, tell: (event: SessionEvent) => void) => (() => void) | void;

/** An effect that lasts as long as the state that invokes it. */
function lasting(effect: Effect): ReturnType<typeof fromCallback<EventObject, SessionContext>> {
  return fromCallback<EventObject, SessionContext>(({ input, sendBack }) =>
    effect(input, sendBack),
  );
}

export const watchPresence = lasting(({ device }, tell) =>
  device.lifecycle.onPresence((presence) => tell({ type: 'PRESENCE', presence })),
);

export const keepAwake = lasting(({ device }) => device.lifecycle.keepAwake());

/**
 * iOS shuts the app's audio down with its last player, and cuts off speech and the camera with it.
 * A player that has played once and is never released prevents that.
 */
export const holdAudio = lasting(({ device }) => {
  const anchor = loadRendered(device, 'silence', renderSilence());
  void anchor.then((player) => player?.play());
  return () => void anchor.then((player) => player?.release());
});

/** Announces the recap or, once the session is complete, its end. */
export const announce = lasting((context, tell) => {
  const { device, cues, studio, outcome, progress, timeline } = context;
  if (outcome === 'ended_early') return;
  const recap = outcome ? undefined : currentPhase(progress, timeline);
  const cue = prepareCue(device, recap ? 'recap' : 'finish');
  const utterance = utteranceOf(context, recap ? cues.phase(recap, false) : cues.finish);
  let wanted = true;
  // The camera must have let go of the audio first.
  void studio.close().then(() => wanted && cue.play(utterance, () => tell({ type: 'CUE_DONE' })));
  return () => {
    wanted = false;
    cue.release();
  };
});

export const holdStudio = lasting(
  ({ studio }) =>
    () =>
      void studio.close(),
);

export const roll = lasting(({ studio, run }, tell) =>
  studio.roll({
    onClicks: (positionSec) =>
      tell({ type: 'METRONOME', metronome: { meter: run.config, positionSec } }),
    onBegan: () => tell({ type: 'TAKE_BEGAN' }),
    onEnded: () => tell({ type: 'TAKE_ENDED' }),
    onInterrupted: () => tell({ type: 'INTERRUPTED' }),
  }),
);

export const checkReadiness = fromPromise<{ access: Access; storageLow: boolean }, SessionContext>(
  async ({ input: { device, access, audioOnly, run } }) => ({
    // Asking sends an Android app to the background, so asking again on each return would never end.
    access: await (access ? device.capture.readAccess() : device.capture.requestAccess()),
    storageLow: storageIsLow(
      await device.media.freeBytes(),
      audioOnly ? 'audio' : 'video',
      run.config.recapMaxSec,
    ),
  }),
);

export const openStudio = fromPromise<Medium, SessionContext>(({ input, signal }) =>
  input.studio.open(input.audioOnly ? null : input.facing, signal),
);

/** Stores the take as soon as it stops, so that it survives a kill during review. */
export const saveTake = fromPromise<Recording, SessionContext>(async ({ input }) => {
  const { studio, store, run, medium, lastTakeSec } = input;
  const file = await studio.finish();
  if (!file) throw new Error('The recorder gave no file');
  return addRecording(store, file, {
    sessionId: run.id,
    medium,
    durationSec: lastTakeSec,
    bpm: run.config.bpm,
    pieces: run.config.pieces.map(({ phaseName, audioId, passageStartSec, passageEndSec }) => ({
      phaseName,
      audioId,
      passageStartSec,
      passageEndSec,
    })),
  });
});
