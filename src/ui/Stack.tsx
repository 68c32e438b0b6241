import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
  centered?: boolean;
}

export function Column({ gap = 'md', fill, centered, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap: space[gap] }, fill && styles.fill, centered && styles.centered, style]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
