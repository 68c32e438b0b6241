import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, type StackProps } from './Stack';
import { Heading } from './Text';
import { usePalette } from './theme';
import { radius, space } from './tokens';

export function Card({
  title,
  children,
  style,
  ...props
}: StackProps & { title?: string }): ReactNode {
  const { surface, line } = usePalette();
  return (
    <Column
      {...(title !== undefined && { role: 'group', 'aria-label': title })}
      {...props}
      style={[styles.card, { backgroundColor: surface, borderColor: line }, style]}
    >
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </Column>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette().line }]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
  divider: { height: 1 },
});
