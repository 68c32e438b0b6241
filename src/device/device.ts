import type { ComponentType } from 'react';

import type { Audio } from './audio';
import type { Capture } from './capture';
import type { Exchange, MediaFiles, TempFiles } from './files';
import type { Lifecycle } from './lifecycle';
import type { Speech } from './speech';
import type { Sqlite } from './sqlite';

export interface VideoPlayerProps {
  uri: string;
  label: string;
  autoPlay: boolean;
}

/** All that the app asks of the world. Each entry point builds one and hands it to `App`. */
export interface Device {
  now: () => number;
  newId: () => string;
  /** BCP 47 tags, the most preferred first. */
  languageTags: readonly string[];
  openSqlite: () => Promise<Sqlite>;
  lifecycle: Lifecycle;
  media: MediaFiles;
  temp: TempFiles;
  exchange: Exchange;
  audio: Audio;
  speech: Speech;
  capture: Capture;
  /** Fills its parent, with controls for playing and seeking. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
