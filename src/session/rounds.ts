import { parts } from './parts';

const timedPhase = parts.createStateConfig({
  entry: ['beginPhase', 'scheduleWake', 'saveLog'],
  exit: 'forgetSound',
  always: { guard: 'phaseChanged', target: 'choosing' },
});

/** The warm-up and the listen and practice rounds. */
export const rounds = parts.createStateConfig({
  initial: 'running',
  always: [
    { guard: { type: 'phaseIs', params: 'recap' }, target: 'recap' },
    { guard: 'nothingLeft', target: '#summary', actions: { type: 'finish', params: 'completed' } },
  ],
  on: {
    SKIP: { guard: 'isNotRepeatedSkip', actions: ['skip', 'recordSkipTime', 'saveLog'] },
  },
  states: {
    running: {
      initial: 'choosing',
      entry: 'startClock',
      exit: 'stopClock',
      invoke: { id: 'phaseSounds', src: 'phaseSounds', input: ({ context }) => context },
      always: { guard: 'inBackground', target: 'away' },
      on: {
        WAKE: { actions: ['wake', 'scheduleWake'] },
        PAUSE: 'paused',
        INTERRUPTED: 'paused',
      },
      states: {
        choosing: {
          always: [
            { guard: { type: 'phaseIs', params: 'warmup' }, target: 'warmup' },
            { guard: { type: 'phaseIs', params: 'listen' }, target: 'listen' },
            { guard: { type: 'phaseIs', params: 'practice' }, target: 'practice' },
          ],
        },
        warmup: timedPhase,
        listen: timedPhase,
        practice: timedPhase,
      },
    },
    paused: {
      id: 'paused',
      entry: 'saveLog',
      on: { RESUME: 'running' },
    },
    /** Silent, with the clock running. */
    away: {
      entry: ['startClock', 'noteLeaving', 'saveLog'],
      exit: ['stopClock', 'noteReturn'],
      always: { guard: 'inFront', target: 'running' },
    },
  },
});
