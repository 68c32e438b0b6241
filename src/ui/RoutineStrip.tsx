import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Phase } from '../domain/timeline';
import { usePalette } from './theme';
import { radius } from './tokens';

interface RoutineStripProps {
  timeline: readonly Pick<Phase, 'kind' | 'plannedSec'>[];
  height: number;
}

/** A whole routine at a glance: each phase in its colour, as wide as it is long. */
export function RoutineStrip({ timeline, height }: RoutineStripProps): ReactNode {
  const { phase } = usePalette();
  return (
    <View aria-hidden style={[styles.strip, { height }]}>
      {timeline.map(({ kind, plannedSec }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: plannedSec, backgroundColor: phase[kind] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2, borderRadius: radius.sm, overflow: 'hidden' },
  segment: { flexBasis: 2 },
});
