import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonKind } from './Button';
import { Card } from './Card';
import type { IconName } from './icons';
import { SCRIM } from './palettes';
import { RetryingModal } from './RetryingModal';
import { Column } from './Stack';
import { Heading, Text } from './Text';
import { space } from './tokens';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** The system's Back, or Escape. */
  onCancel: () => void;
  /** Called on iOS once the dialog has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  onCancel,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  return (
    <RetryingModal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.middle} keyboardShouldPersistTaps="handled">
          <Card gap="lg" style={styles.card} onAccessibilityEscape={onCancel}>
            <Column gap="sm">
              <Heading>{title}</Heading>
              {message !== undefined && <Text tone="muted">{message}</Text>}
            </Column>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </RetryingModal>
  );
}

export interface Choice<Value> {
  label: string;
  value: Value;
  kind?: ButtonKind;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  choices: readonly Choice<Value>[];
  onChoose: (value: Value) => void;
}

export function Choices<Value>({ choices, onChoose }: ChoicesProps<Value>): ReactNode {
  return (
    <Column gap="sm">
      {choices.map(({ value, ...button }, index) => (
        <Button
          key={index}
          {...button}
          style={button.icon && styles.listed}
          onPress={() => onChoose(value)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 56,
  },
  card: { width: '100%', maxWidth: 380, padding: space.xl },
  listed: { justifyContent: 'flex-start', gap: space.md },
});
