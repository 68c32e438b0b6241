import { assign } from 'xstate';

import { parts } from './parts';
import { recapPrep } from './recapPrep';

const backToPrep = { target: '#checking', actions: 'holdStart' } as const;
const reportNotSaved = { type: 'report', params: 'takeNotSaved' } as const;
const complete = { type: 'finish', params: 'completed' } as const;
const endEarly = { type: 'finish', params: 'ended_early' } as const;

// Many phones cannot pause a recording, so whatever would pause a take ends it.
const take = parts.createStateConfig({
  id: 'take',
  initial: 'countIn',
  entry: 'forgetAbsence',
  exit: 'forgetSound',
  invoke: { src: 'roll', input: ({ context }) => context },
  states: {
    countIn: {
      tags: 'countIn',
      always: { guard: 'notInFront', ...backToPrep },
      on: {
        TAKE_BEGAN: 'recording',
        TAKE_ENDED: { target: '#checking', actions: ['holdStart', reportNotSaved] },
        PAUSE: backToPrep,
        INTERRUPTED: backToPrep,
      },
    },
    recording: {
      tags: 'recording',
      entry: ['startClock', 'scheduleWake'],
      exit: ['stopClock', 'closeTake'],
      always: [
        { guard: 'notInFront', target: '#saving' },
        { guard: 'timeIsUp', target: '#saving' },
      ],
      on: {
        WAKE: { actions: ['wake', 'scheduleWake'] },
        STOP: '#saving',
        PAUSE: '#saving',
        INTERRUPTED: '#saving',
        TAKE_ENDED: '#saving',
        END: { target: '#saving', actions: endEarly },
      },
    },
  },
});

const saving = parts.createStateConfig({
  id: 'saving',
  tags: 'saving',
  entry: 'saveLog',
  invoke: {
    src: 'saveTake',
    input: ({ context }) => context,
    onDone: { target: '#review', actions: assign({ recording: ({ event }) => event.output }) },
    onError: [
      { guard: 'isOver', target: '#summary', actions: reportNotSaved },
      { target: '#checking', actions: ['holdStart', reportNotSaved] },
    ],
  },
  on: { END: { actions: endEarly } },
});

export const recap = parts.createStateConfig({
  initial: 'filming',
  entry: 'saveLog',
  states: {
    filming: {
      initial: 'recapPrep',
      invoke: { src: 'holdStudio', input: ({ context }) => context },
      states: { recapPrep, take, saving },
    },
    review: {
      id: 'review',
      always: { guard: 'isOver', target: '#summary' },
      on: {
        KEEP: { target: '#summary', actions: complete },
        DISCARD: { target: '#summary', actions: ['deleteTake', complete] },
        RERECORD: {
          target: 'filming',
          actions: ['deleteTake', 'allowAutoStart'],
        },
      },
    },
  },
});
