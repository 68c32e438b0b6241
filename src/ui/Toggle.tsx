import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { usePalette } from './theme';
import { TARGET } from './tokens';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactNode {
  const { outline, brass } = usePalette();
  return (
    <Row>
      {/* The words are a target too. Keyboards and screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.words}
        onPress={() => onChange(!value)}
      >
        <Text aria-hidden>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: outline, true: brass }}
        {...THUMB}
      />
    </Row>
  );
}

const THUMB = { thumbColor: 'white', activeThumbColor: 'white' };

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
});
