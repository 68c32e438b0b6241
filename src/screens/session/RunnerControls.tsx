import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { useDigitSize } from './Centerpiece';
import { useSend } from './sessionActor';

interface RunnerControlsProps {
  isPaused: boolean;
  /** Lays both buttons out in one row, for screens with little height. */
  isSingleRow: boolean;
}

export function RunnerControls({ isPaused, isSingleRow }: RunnerControlsProps): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const pauseButtonHeight = useDigitSize() * 0.65;
  return (
    <Column gap="sm" style={isSingleRow && styles.singleRow}>
      <Button
        label={isPaused ? t('runner.resume') : t('common.pause')}
        icon={isPaused ? 'play' : 'pause'}
        kind="primary"
        large
        grow={isSingleRow}
        style={{ minHeight: pauseButtonHeight }}
        onPress={() => send({ type: isPaused ? 'RESUME' : 'PAUSE' })}
      />
      <Button
        label={t('runner.skip')}
        icon="skip"
        iconOnly={isSingleRow}
        style={isSingleRow && { width: pauseButtonHeight }}
        onPress={() => send({ type: 'SKIP' })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row' },
});
