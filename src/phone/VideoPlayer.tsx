import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../device/device';

export function VideoPlayer({ uri, label, autoPlay }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer({ uri });

  useEffect(() => {
    if (autoPlay) player.play();
  }, [player, autoPlay]);

  // On iOS a playing video owns the audio session, and would leave the next take silent. A layout
  // effect ends before the hook above releases the player.
  useLayoutEffect(() => () => player.pause(), [player]);

  return (
    <VideoView
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls
      playsInline
      accessibilityLabel={label}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
