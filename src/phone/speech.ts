import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech, Voice } from '../device/speech';

/** Android parses only a bare language code, and with none at all uses the device's own accent. */
function languageFor({ tag, isDeviceLanguage }: Voice): string | undefined {
  if (Platform.OS !== 'android') return tag;
  return isDeviceLanguage ? undefined : tag.split('-')[0];
}

export const speech: Speech = {
  speak(text, voice, events) {
    // Utterances queue, and a cue must not wait behind an old one.
    speech.stop();
    speak(text, { language: languageFor(voice), ...events, onStopped: events.onDone });
  },
  stop: () => void stop().catch(() => undefined),
};
