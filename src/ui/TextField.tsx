import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Column } from './Stack';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space, TARGET, typeScale } from './tokens';

export interface InputProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** The bare box, for a field that lays out its own label and error. */
export function Input({ label, error, style, ...props }: InputProps): ReactNode {
  const { ink, muted, outline, danger, brass } = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={error !== undefined}
      accessibilityHint={error}
      placeholderTextColor={muted}
      cursorColor={brass}
      // iOS scrolls a multiline input clear of the keyboard only if the input itself cannot scroll.
      scrollEnabled={!props.multiline}
      {...props}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { color: ink, borderColor: error ? danger : outline },
        style,
      ]}
    />
  );
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  if (error === undefined) return null;
  return (
    <Text variant="caption" tone="danger" role="alert">
      {error}
    </Text>
  );
}

export function TextField({ hint, ...props }: InputProps & { hint?: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} />
      <FieldError error={props.error} />
      {hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
