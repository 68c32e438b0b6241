import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { beatAt, beatInBar, beatSec, type Meter } from '../../domain/clickTrack';
import { Row } from '../../ui/Stack';
import { usePalette } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useTimed } from '../common/useTimed';
import { useSession } from './sessionActor';

/** The number in its bar of the beat that last sounded, read from the audio's own position. */
export function useBeatInBar(): number | null {
  const metronome = useSession(({ context }) => context.metronome);
  return useTimed(
    useCallback(() => {
      if (!metronome) return { value: null, validForMs: Infinity };
      const { meter } = metronome;
      const sec = metronome.positionSec();
      const beat = Math.max(-1, beatAt(meter, sec));
      return {
        value: beat < 0 ? null : beatInBar(meter, beat),
        validForMs: (beatSec(meter, beat + 1) - sec) * 1000,
      };
    }, [metronome]),
  );
}

export function BeatDots({ beatsPerBar }: Pick<Meter, 'beatsPerBar'>): ReactNode {
  const { ink, outline } = usePalette();
  const sounding = useBeatInBar();
  return (
    <Row aria-hidden centered>
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <View
          key={index}
          testID={index + 1 === sounding ? `beat-${sounding}` : undefined}
          style={[
            styles.dot,
            index === 0 && styles.accent,
            index + 1 === sounding
              ? { backgroundColor: ink, borderColor: ink }
              : { borderColor: outline },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 22, height: 22, borderWidth: 2, borderRadius: radius.round },
  accent: { width: 30, height: 30 },
});
