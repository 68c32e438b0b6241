import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { clamp } from '../../domain/limits';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/tokens';

/** The middle of the stage. It scrolls only if large text or a long note leaves no other way. */
export function Centerpiece({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

/** The size of digits that can be read from a metre away, as large as the screen allows. */
export function useDigitSize(): number {
  const { width, height } = useSafeAreaFrame();
  return Math.round(clamp(Math.min(width * 0.32, height * 0.3), { min: 96, max: 220 }));
}

export function BigDigits({ children }: { children: string | number }): ReactNode {
  const fontSize = useDigitSize();
  return (
    <Text
      role="timer"
      maxFontSizeMultiplier={1}
      centered
      style={[styles.digits, { fontSize, lineHeight: fontSize * 1.1 }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    ...column,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  digits: { flexShrink: 0, fontWeight: '500', letterSpacing: -2 },
});
