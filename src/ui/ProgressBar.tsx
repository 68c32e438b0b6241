import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Stack';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, TARGET } from './tokens';

/** Stands in a button's place while its job runs. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { tint, brass } = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.frame}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={[styles.bar, { backgroundColor: tint }]}>
        <View style={[styles.bar, { backgroundColor: brass, width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: TARGET, justifyContent: 'center' },
  bar: { height: 8, borderRadius: radius.round },
});
