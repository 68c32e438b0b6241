// Stubs for React Native's AppState and Linking.
import { EventEmitter } from 'node:events';

import { AppState, Linking, Platform } from 'react-native';

export const IS_IOS = Platform.OS === 'ios';

/** Native modules subscribe to `nativeChange`, which precedes the JavaScript `change` event. */
export const systemEvents = new EventEmitter();

function addEventListener(type, listener) {
  systemEvents.on(type, listener);
  return { remove: () => systemEvents.off(type, listener) };
}

export function resetSystem() {
  systemEvents.removeAllListeners('change');
  systemEvents.removeAllListeners('url');
  Object.assign(AppState, { currentState: 'active', addEventListener });
  Object.assign(Linking, { addEventListener, getInitialURL: jest.fn(async () => null) });
}

export function setAppState(state) {
  AppState.currentState = state;
  systemEvents.emit('nativeChange', state);
  systemEvents.emit('change', state);
}

export function openUrl(url) {
  systemEvents.emit('url', { url });
}

/** Base class of native shared objects, which throw when used after `release`. */
export class SharedObject {
  emitter = new EventEmitter();
  isReleased = false;

  assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }

  addListener(type, listener) {
    this.emitter.on(type, listener);
    return { remove: () => this.emitter.off(type, listener) };
  }

  release() {
    this.isReleased = true;
  }
}
