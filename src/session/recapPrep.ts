import { assign } from 'xstate';

import { parts } from './parts';

const leftTheFront = { guard: 'notInFront', target: 'suspended', actions: 'holdStart' } as const;

/** From the cue to a camera that is ready. */
export const recapPrep = parts.createStateConfig({
  initial: 'announcing',
  on: {
    DISCARD: {
      target: '#summary',
      actions: { type: 'finish', params: 'completed' },
    },
  },
  states: {
    announcing: {
      invoke: { src: 'announceRecapOrFinish', input: ({ context }) => context },
      always: leftTheFront,
      on: { CUE_DONE: 'checking' },
    },
    /** Stays put when the app leaves the front, since the permission dialog itself causes that. */
    checking: {
      id: 'checking',
      entry: 'closeStudio',
      invoke: {
        src: 'checkReadiness',
        input: ({ context }) => context,
        onDone: { target: 'checked', actions: assign(({ event }) => event.output) },
        onError: 'failed',
      },
    },
    checked: {
      always: [
        { guard: 'notInFront', target: 'suspended' },
        { guard: 'mayRecord', target: 'opening' },
        { target: 'denied' },
      ],
    },
    suspended: {
      entry: 'closeStudio',
      always: { guard: 'inFront', target: 'checking' },
    },
    denied: {
      tags: 'denied',
      always: leftTheFront,
      on: { AUDIO_ONLY: { target: 'checking', actions: assign({ audioOnly: true }) } },
    },
    opening: {
      invoke: {
        src: 'openStudio',
        input: ({ context }) => context,
        onDone: { target: 'ready', actions: assign({ medium: ({ event }) => event.output }) },
        onError: 'failed',
      },
      always: leftTheFront,
      on: { REOPEN_CAMERA: 'checking' },
    },
    failed: {
      tags: 'failed',
      entry: 'closeStudio',
      on: { REOPEN_CAMERA: 'checking' },
    },
    ready: {
      initial: 'waiting',
      always: leftTheFront,
      on: {
        START: '#take',
        REOPEN_CAMERA: 'checking',
        FLIP_CAMERA: {
          target: 'checking',
          actions: assign({
            facing: ({ context }) => (context.facing === 'front' ? 'back' : 'front'),
          }),
        },
      },
      states: {
        waiting: {
          tags: 'waiting',
          always: { guard: 'startsByItself', target: 'getReady' },
        },
        getReady: {
          tags: 'getReady',
          entry: 'beginGetReady',
          after: { getReady: '#take' },
          on: { WAIT: { target: 'waiting', actions: 'holdStart' } },
        },
      },
    },
  },
});
