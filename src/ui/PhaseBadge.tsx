import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhaseKind } from '../domain/timeline';
import { Icon } from './Icon';
import { usePalette } from './theme';
import { radius, space } from './tokens';

/** A kind of phase by its icon and colour, the same on every screen. */
export function PhaseBadge({ kind }: { kind: PhaseKind }): ReactNode {
  const color = usePalette().phase[kind];
  return (
    <View style={[styles.badge, { backgroundColor: `${color}24` }]}>
      <Icon name={kind} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: space.sm, borderRadius: radius.round },
});
