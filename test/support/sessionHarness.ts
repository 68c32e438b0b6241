import { createActor } from 'xstate';

import { remainingSec } from '../../src/domain/progress';
import { sessionMachine } from '../../src/session/machine';
import { readSession } from '../../src/store/history';
import { launchFrom, launchNew, readUnfinished } from '../../src/store/launch';
import { writeSettings } from '../../src/store/settings';
import { saveSetup } from '../../src/store/setup';
import { importTestTrack, launchApp, relaunchApp } from './appHarness';
import { createTwoRoundConfig } from './configs';
import { faults } from './native/faults';
import { setAppState } from './native/system';
import { advanceTime, flushPromises } from './stubbedPhone';
import { mountViewfinder } from './viewfinder';

const POLL_INTERVAL_SEC = 0.05;
const STATE_TIMEOUT_SEC = 30;

let activeSession;

afterEach(() => activeSession?.killProcess());

/** Moves the wall clock without running timers, as a suspended process experiences it. */
export function shiftClock(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

export async function backgroundApp(seconds) {
  setAppState('background');
  await flushPromises();
  shiftClock(seconds);
  setAppState('active');
  await flushPromises();
}

/** Drives the session machine without its screens. */
class SessionDriver {
  constructor(services, launch, unmountViewfinder) {
    this.store = services.store;
    this.unmountViewfinder = unmountViewfinder;
    this.emittedTypes = [];
    this.actor = createActor(sessionMachine, { input: { ...launch, ...services } });
    this.actor.on('*', ({ type }) => this.emittedTypes.push(type));
    this.actor.start();
  }

  get context() {
    return this.actor.getSnapshot().context;
  }

  /** The name of the innermost active state. */
  get stateName() {
    let { value } = this.actor.getSnapshot();
    while (typeof value !== 'string') [value] = Object.values(value);
    return value;
  }

  get remainingSec() {
    return remainingSec(this.context.progress, this.context.timeline);
  }

  async sendEvent(type, payload = {}) {
    this.actor.send({ type, ...payload });
    await flushPromises();
  }

  async waitForState(expectedName) {
    for (let elapsedSec = 0; this.stateName !== expectedName; elapsedSec += POLL_INTERVAL_SEC) {
      if (elapsedSec > STATE_TIMEOUT_SEC) {
        throw new Error(`Timed out waiting for state ${expectedName}; actual: ${this.stateName}`);
      }
      await advanceTime(POLL_INTERVAL_SEC);
    }
  }

  /** Completes every timed phase in the foreground, with a single late timer. */
  async finishRounds() {
    shiftClock(3600);
    await this.sendEvent('WAKE');
  }

  /** Waits for the automatic start, records `durationSec`, and stops in review. */
  async recordTake(durationSec) {
    await this.waitForState('recording');
    await advanceTime(durationSec);
    await this.sendEvent('STOP');
    await this.waitForState('review');
  }

  readLog() {
    return this.store.read((db) => readSession(db, this.context.run.id));
  }

  /** Stops the session with all I/O blocked, so that its cleanup cannot change stored data. */
  async killProcess() {
    activeSession = undefined;
    faults.isKilled = true;
    setAppState('active');
    this.actor.stop();
    await advanceTime(STATE_TIMEOUT_SEC);
    await this.unmountViewfinder();
  }
}

async function runSession(services, launch) {
  activeSession = new SessionDriver(services, launch, await mountViewfinder());
  await flushPromises();
  return activeSession;
}

/** Launches the app and saves the two-round setup, with a track unless `trackSec` is null. */
export async function prepareSession({ config = {}, piece = {}, settings, trackSec = 60 } = {}) {
  const services = await launchApp();
  const { store } = services;
  const track = trackSec === null ? null : await importTestTrack(store, 'Etude.wav', trackSec);
  await saveSetup(store, createTwoRoundConfig(config, { audioId: track?.id ?? null, ...piece }));
  if (settings) await store.write((db) => writeSettings(db, settings));
  return services;
}

export async function startPreparedSession(services) {
  return runSession(services, await launchNew(services.store));
}

export async function startSession(options) {
  return startPreparedSession(await prepareSession(options));
}

export async function startAtRecap(options) {
  const session = await startSession(options);
  await session.finishRounds();
  return session;
}

/** Relaunches the app and continues its unfinished session. */
export async function continueSession() {
  const services = await relaunchApp();
  const { checkpoint } = await services.store.read(readUnfinished);
  return runSession(services, await launchFrom(services.store, checkpoint));
}
