import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { clamp, type Range } from '../domain/limits';
import { clockText, parseLength, parseWholeNumber } from '../domain/typing';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { FieldError, Input, type InputProps } from './TextField';

export interface StepperProps extends Pick<InputProps, 'label' | 'ref'> {
  /** NaN while what is typed is no number. */
  value: number;
  onChange: (value: number) => void;
  range: Range;
  step?: number;
  /** Makes the value a length, shown as m:ss, and says what a number typed without a colon means. */
  length?: 'seconds' | 'minutes';
}

const BOX_WIDTH = 68;

export function Stepper({
  label,
  value,
  onChange,
  range,
  step = 1,
  length,
  ref,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string | null>(null);
  const show = length ? clockText : String;
  const inRange = clamp(value, range) === value;
  const error = inRange
    ? undefined
    : t(length ? 'form.lengthRange' : 'form.range', { min: show(range.min), max: show(range.max) });

  function type(text: string): void {
    setTyped(text);
    onChange(length ? parseLength(text, length === 'minutes' ? 60 : 1) : parseWholeNumber(text));
  }

  function stepTo(steps: number): void {
    setTyped(null);
    onChange(clamp(steps * step || 0, range));
  }

  return (
    <Column gap="xs">
      <Row gap="xs" wrap>
        <Text style={styles.label} aria-hidden>
          {label}
        </Text>
        <Row gap="xs">
          <Button
            label={t('form.less')}
            about={label}
            icon="minus"
            iconOnly
            disabled={value === range.min}
            onPress={() => stepTo(Math.ceil(value / step) - 1)}
          />
          <Input
            ref={ref}
            label={label}
            error={error}
            value={typed ?? (Number.isNaN(value) ? '' : show(value))}
            onChangeText={type}
            onBlur={() => inRange && setTyped(null)}
            keyboardType={length ? 'numbers-and-punctuation' : 'number-pad'}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            style={[styles.box, { width: BOX_WIDTH * fontScale }]}
          />
          <Button
            label={t('form.more')}
            about={label}
            icon="plus"
            iconOnly
            disabled={value === range.max}
            onPress={() => stepTo(Math.floor(value / step) + 1)}
          />
        </Row>
      </Row>
      <FieldError error={error} />
      {inRange && typed !== null && typed !== show(value) && (
        <Text variant="caption" tone="brass" role="status" style={styles.parsedValue}>
          = {show(value)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: 110 },
  parsedValue: { alignSelf: 'flex-end' },
  box: {
    paddingHorizontal: 0,
    textAlign: 'center',
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});
