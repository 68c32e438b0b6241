import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { clamp } from '../domain/limits';
import type { Passage } from '../domain/passage';
import { clockText } from '../domain/typing';
import { usePalette } from './theme';
import { radius, TARGET } from './tokens';

interface ScrubberProps {
  label: string;
  positionSec: number;
  durationSec: number;
  passage?: Passage;
  onSeek: (sec: number) => void;
}

/** Seconds to move for a screen reader's action or a key. */
const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  ArrowUp: 10,
  ArrowDown: -10,
};
const THUMB = 20;

export function Scrubber({
  label,
  positionSec,
  durationSec,
  passage,
  onSeek,
}: ScrubberProps): ReactNode {
  const { outline, ink, phase } = usePalette();
  const [width, setWidth] = useState(1);
  const leftEdge = useRef(0);
  const percent = (sec: number): `${number}%` => `${(sec / durationSec) * 100}%`;
  const seek = (sec: number): void => onSeek(clamp(sec, { min: 0, max: durationSec }));

  function drag({ nativeEvent }: GestureResponderEvent): void {
    seek(((nativeEvent.pageX - leftEdge.current) / width) * durationSec);
  }

  function grab(event: GestureResponderEvent): boolean {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    drag(event);
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }

  function step(name: string): boolean {
    const sec = STEPS[name];
    if (sec) seek(positionSec + sec);
    return sec !== undefined;
  }

  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(positionSec)}
      aria-valuetext={clockText(positionSec)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={(event) => step(event.nativeEvent.key) && event.preventDefault()}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: outline }]} />
      {passage && (
        <View
          style={[
            styles.passage,
            {
              backgroundColor: phase.listen,
              left: percent(passage.startSec),
              width: percent(passage.endSec - passage.startSec),
            },
          ]}
        />
      )}
      <View style={[styles.thumb, { backgroundColor: ink, left: percent(positionSec) }]} />
    </View>
  );
}

const mark = { position: 'absolute', borderRadius: radius.round, pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  target: { flex: 1, height: TARGET, marginHorizontal: THUMB / 2, justifyContent: 'center' },
  track: { ...mark, width: '100%', height: 3 },
  passage: { ...mark, height: 10 },
  thumb: { ...mark, width: THUMB, height: THUMB, marginLeft: -THUMB / 2 },
});
