import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from './theme';
import { typeScale } from './tokens';

export type Tone = 'ink' | 'muted' | 'onInk' | 'brass' | 'danger';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centered?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  centered,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        variants[variant],
        { color },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

/** Level 1 names a screen, and level 2 a part of it. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return (
    <Text
      variant={level === 1 ? 'title' : 'heading'}
      role="heading"
      aria-level={level}
      {...props}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
