import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Device } from '../device/device';
import { audio } from './audio';
import { lifecycle } from './lifecycle';
import { speech } from './speech';
import { VideoPlayer } from './VideoPlayer';

/** The adapters whose libraries also run in a browser. */
export const portable = {
  now: (): number => Date.now(),
  newId: randomUUID,
  languageTags: getLocales().map(({ languageTag }) => languageTag),
  lifecycle,
  audio,
  speech,
  VideoPlayer,
} satisfies Partial<Device>;
