import { assign, type SnapshotFrom } from 'xstate';

import { initialContext } from './context';
import { parts } from './parts';
import { recap } from './recap';
import { rounds } from './rounds';

/** One session, from Start until the learner leaves its summary. */
export const sessionMachine = parts.createMachine({
  id: 'session',
  context: ({ input }) => initialContext(input),
  initial: 'idle',
  invoke: [
    { src: 'watchPresence', input: ({ context }) => context },
    { src: 'holdAudio', input: ({ context }) => context },
  ],
  on: {
    SAVE: { actions: ['catchUp', 'saveLog'] },
    LOG_WRITTEN: { actions: assign({ logFailed: ({ event }) => event.failed }) },
    PRESENCE: { actions: [assign({ presence: ({ event }) => event.presence }), 'saveLog'] },
    METRONOME: { actions: assign({ metronome: ({ event }) => event.metronome }) },
    SOUND_MISSING: { actions: assign({ soundMissing: true }) },
    TAKE_NOT_DELETED: { actions: { type: 'report', params: 'takeNotDeleted' } },
    ACCEPT_ABSENCE: { actions: 'forgetAbsence' },
    STRIKE_ABSENCE: {
      guard: 'hasAbsence',
      target: '#paused',
      actions: ['strikeAbsence', 'forgetAbsence'],
    },
  },
  states: {
    idle: {
      always: [{ guard: 'hasTake', target: '#review' }, { target: 'active' }],
    },
    active: {
      initial: 'rounds',
      invoke: { src: 'keepAwake', input: ({ context }) => context },
      on: { END: { target: 'summary', actions: { type: 'finish', params: 'ended_early' } } },
      states: { rounds, recap },
    },
    summary: {
      id: 'summary',
      entry: 'saveLog',
      invoke: { src: 'announceRecapOrFinish', input: ({ context }) => context },
      on: {
        REFLECT: {
          actions: [
            assign({
              reflection: ({ context, event }) => ({ ...context.reflection, ...event.reflection }),
            }),
            'saveLog',
          ],
        },
      },
    },
  },
});

export type SessionSnapshot = SnapshotFrom<typeof sessionMachine>;
