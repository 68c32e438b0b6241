import { assign, emit, enqueueActions, setup } from 'xstate';

import {
  advance,
  closeTake,
  currentPhase,
  type Progress,
  remainingSec,
  roundsAreOver,
  skipPhase,
  takeSec,
} from '../domain/progress';
import type { Session } from '../domain/sessionLog';
import type { PhaseKind } from '../domain/timeline';
import { deleteRecording } from '../store/recordings';
import type { SessionContext, SessionEvent, SessionInput, SessionMishap } from './context';
import * as effects from './effects';
import { writeLog } from './logbook';
import { type BeginPhase, phaseSounds } from './phaseSounds';

const SAVE_EVERY_MS = 5000;
const DOUBLE_TAP_MS = 400;
const LONG_ABSENCE_MS = 5 * 60_000;
const GET_READY_MS = 10_000;

function caughtUp({ progress, timeline, device }: SessionContext): Progress {
  return advance(progress, timeline, device.now());
}

function saveSlot({ currentMs }: Progress): number {
  return Math.floor(currentMs / SAVE_EVERY_MS);
}

/** The named actions, guards and effects from which the session's states are built. */
export const parts = setup({
  types: {
    context: {} as SessionContext,
    events: {} as SessionEvent,
    input: {} as SessionInput,
    emitted: {} as SessionMishap,
  },
  actors: { ...effects, phaseSounds },
  delays: {
    getReady: GET_READY_MS,
    nextSecond: ({ context }) => 1000 - (context.progress.currentMs % 1000),
  },
  guards: {
    phaseIs: ({ context }, kind: PhaseKind) =>
      currentPhase(context.progress, context.timeline)?.kind === kind,
    phaseChanged: ({ context }) => context.progress.done.length !== context.cuedIndex,
    nothingLeft: ({ context }) => !currentPhase(context.progress, context.timeline),
    timeIsUp: ({ context }) => remainingSec(context.progress, context.timeline) === 0,
    inFront: ({ context }) => context.presence === 'active',
    notInFront: ({ context }) => context.presence !== 'active',
    inBackground: ({ context }) => context.presence === 'background',
    isNotRepeatedSkip: ({ context }) =>
      Math.abs(context.device.now() - context.lastSkipMs) >= DOUBLE_TAP_MS,
    hasAbsence: ({ context }) => context.absentFrom !== null,
    hasTake: ({ context }) => context.recording !== null,
    isOver: ({ context }) => context.outcome !== null,
    mayRecord: ({ context: { access, audioOnly } }) =>
      !!access?.microphone && (access.camera || audioOnly),
    startsByItself: ({ context }) => context.autoStart && !context.storageLow,
  },
  actions: {
    startClock: assign({
      progress: ({ context }) => ({ ...context.progress, atMs: context.device.now() }),
    }),
    stopClock: enqueueActions(({ context, enqueue }) => {
      enqueue.cancel('wake');
      enqueue.assign({ progress: { ...caughtUp(context), atMs: null } });
    }),
    catchUp: assign({ progress: ({ context }) => caughtUp(context) }),
    /** The timer only wakes the machine. How much time has passed is always read from the clock. */
    scheduleWake: enqueueActions(({ enqueue }) => {
      enqueue.cancel('wake');
      enqueue.raise({ type: 'WAKE' }, { id: 'wake', delay: 'nextSecond' });
    }),
    wake: enqueueActions(({ context, enqueue }) => {
      const progress = caughtUp(context);
      enqueue.assign({ progress });
      if (saveSlot(progress) > saveSlot(context.progress)) enqueue.raise({ type: 'SAVE' });
    }),
    saveLog: ({ context, self }) => {
      void writeLog(context).then((saved) => {
        if (self.getSnapshot().status === 'active')
          self.send({ type: 'LOG_WRITTEN', failed: !saved });
      });
    },
    finish: assign(({ context }, outcome: Session['status']) => ({
      outcome,
      endedAtMs: context.device.now(),
    })),

    beginPhase: enqueueActions(({ context: { progress, cuedIndex }, enqueue }) => {
      const index = progress.done.length;
      const elapsedSec = progress.currentMs / 1000;
      const begin: BeginPhase = {
        type: 'BEGIN_PHASE',
        index,
        elapsedSec,
        withCue: index !== cuedIndex,
      };
      enqueue.sendTo('phaseSounds', begin);
      enqueue.assign({ cuedIndex: index });
    }),
    forgetSound: assign({ metronome: null, soundMissing: false }),
    recordSkipTime: assign({ lastSkipMs: ({ context }) => context.device.now() }),
    skip: assign({
      progress({ context }) {
        const progress = caughtUp(context);
        // If the phase that was on screen has just ended by itself, the tap was meant for that one.
        const ended = progress.done.length > context.progress.done.length;
        return ended ? progress : skipPhase(progress, context.timeline);
      },
    }),

    noteLeaving: assign({ leftAt: ({ context }) => context.progress }),
    noteReturn: assign(
      ({ context: { device, leftAt, absentFrom, autoStart, progress, timeline } }) => {
        const awayMs = device.now() - (leftAt?.atMs ?? Infinity);
        return {
          absentFrom: awayMs > LONG_ABSENCE_MS ? leftAt : absentFrom,
          autoStart: autoStart && !roundsAreOver(progress, timeline),
        };
      },
    ),
    forgetAbsence: assign({ absentFrom: null }),
    strikeAbsence: assign(({ context }) => {
      const progress = { ...(context.absentFrom ?? context.progress), atMs: null };
      const autoStart = context.recapAutoStart;
      return {
        progress,
        cuedIndex: progress.done.length,
        autoStart,
        outcome: null,
        endedAtMs: null,
      };
    }),

    holdStart: assign({ autoStart: false }),
    allowAutoStart: assign({ autoStart: ({ context }) => context.recapAutoStart }),
    beginGetReady: assign({
      getReadyUntilMs: ({ context }) => context.device.now() + GET_READY_MS,
    }),
    closeStudio: ({ context }) => void context.studio.close(),
    closeTake: assign(({ context: { progress } }) => ({
      lastTakeSec: takeSec(progress),
      progress: closeTake(progress),
    })),
    deleteTake: enqueueActions(({ context: { store, recording }, self, enqueue }) => {
      if (!recording) return;
      enqueue.assign({ recording: null });
      enqueue(() => {
        deleteRecording(store, recording.id).catch(() => self.send({ type: 'TAKE_NOT_DELETED' }));
      });
    }),
    report: emit((_, type: SessionMishap['type']) => ({ type })),
  },
});
