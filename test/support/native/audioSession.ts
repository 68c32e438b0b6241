// The audio session that expo-audio, expo-speech, expo-camera and expo-video share.
import { IS_IOS, systemEvents } from './system';

export const audioSession = {};

export function resetAudioSession() {
  Object.assign(audioSession, { mode: {}, route: 'speaker', modeError: null });
}

/** iOS replaces the mode, and Android merges it. */
export async function setAudioModeAsync(mode) {
  if (audioSession.modeError) throw audioSession.modeError;
  if (IS_IOS && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error('allowsRecording requires playsInSilentMode');
  }
  audioSession.mode = IS_IOS ? mode : { ...audioSession.mode, ...mode };
  audioSession.route = 'speaker';
  if (IS_IOS && !mode.allowsRecording) systemEvents.emit('microphoneDisconnected');
}

/** The stubbed iPhone has its silent switch on. */
export function isOutputAudible() {
  return (
    audioSession.route === 'speaker' && (!IS_IOS || audioSession.mode.playsInSilentMode === true)
  );
}

export function deactivateAudioSession() {
  systemEvents.emit('audioSessionDeactivated');
  systemEvents.emit('microphoneDisconnected');
}
