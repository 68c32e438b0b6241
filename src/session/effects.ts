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

type Effect = (
  context: SessionContext,
  sendEvent: (event: SessionEvent) => void,
) => (() => void) | void;

/** Runs `effect` when its state is entered, and the cleanup that it returns on exit. */
function createEffectActor(
  effect: Effect,
): ReturnType<typeof fromCallback<EventObject, SessionContext>> {
  return fromCallback<EventObject, SessionContext>(({ input, sendBack }) =>
    effect(input, sendBack),
  );
}

export const watchPresence = createEffectActor(({ device }, sendEvent) =>
  device.lifecycle.onPresence((presence) => sendEvent({ type: 'PRESENCE', presence })),
);

export const keepAwake = createEffectActor(({ device }) => device.lifecycle.keepAwake());

/**
 * iOS shuts the app's audio down with its last player, and cuts off speech and the camera with it.
 * A player that has played once and is never released prevents that.
 */
export const holdAudio = createEffectActor(({ device }) => {
  const anchor = loadRendered(device, 'silence', renderSilence());
  void anchor.then((player) => player?.play());
  return () => void anchor.then((player) => player?.release());
});

/** Announces the recap or, once the session is complete, its end. */
export const announceRecapOrFinish = createEffectActor((context, sendEvent) => {
  const { device, cues, studio, outcome, progress, timeline } = context;
  if (outcome === 'ended_early') return;
  const recap = outcome ? undefined : currentPhase(progress, timeline);
  const cue = prepareCue(device, recap ? 'recap' : 'finish');
  const utterance = utteranceOf(context, recap ? cues.phase(recap, false) : cues.finish);
  let isCancelled = false;

  function playCue(): void {
    if (!isCancelled) cue.play(utterance, () => sendEvent({ type: 'CUE_DONE' }));
  }

  // An open camera must release the audio session first. Otherwise the cue precedes the next render.
  if (studio.isClosed()) playCue();
  else void studio.close().then(playCue);
  return () => {
    isCancelled = true;
    cue.release();
  };
});

export const holdStudio = createEffectActor(
  ({ studio }) =>
    () =>
      void studio.close(),
);

export const roll = createEffectActor(({ studio, run }, sendEvent) =>
  studio.roll({
    onClicks: (positionSec) =>
      sendEvent({ type: 'METRONOME', metronome: { meter: run.config, positionSec } }),
    onBegan: () => sendEvent({ type: 'TAKE_BEGAN' }),
    onEnded: () => sendEvent({ type: 'TAKE_ENDED' }),
    onInterrupted: () => sendEvent({ type: 'INTERRUPTED' }),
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
