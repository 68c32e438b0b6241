// Stub for expo-video.
import { useEffect, useState } from 'react';

import { SharedObject } from './system';

export { View as VideoView } from 'react-native';

export const videoPlayers = [];

class VideoPlayer extends SharedObject {
  isPlaying = false;

  constructor(uri) {
    super();
    this.uri = uri;
    videoPlayers.push(this);
  }

  play() {
    this.assertNotReleased();
    this.isPlaying = true;
  }

  pause() {
    this.assertNotReleased();
    this.isPlaying = false;
  }
}

export function useVideoPlayer({ uri }) {
  const [player] = useState(() => new VideoPlayer(uri));
  useEffect(() => () => player.release(), [player]);
  return player;
}
