import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Passage } from '../../domain/passage';
import { clockText } from '../../domain/typing';
import { Button } from '../../ui/Button';
import { Scrubber } from '../../ui/Scrubber';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FieldError } from '../../ui/TextField';
import type { Playback } from './usePlayback';

interface AudioBarProps {
  playback: Playback;
  playLabel: string;
  passage?: Passage;
}

export function AudioBar({ playback, playLabel, passage }: AudioBarProps): ReactNode {
  const { t } = useTranslation();
  const { playing, failed, positionSec, durationSec } = playback;
  const isWhole = passage?.startSec === 0 && passage.endSec === durationSec;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Button
          label={playing ? t('common.pause') : playLabel}
          icon={playing ? 'pause' : 'play'}
          iconOnly
          onPress={playback.toggle}
        />
        <Scrubber
          label={t('audio.position')}
          positionSec={positionSec}
          durationSec={durationSec}
          passage={isWhole ? undefined : passage}
          onSeek={playback.seek}
        />
        <Text variant="caption" tone="muted" aria-hidden>
          {clockText(Math.floor(positionSec))}
        </Text>
      </Row>
      <FieldError error={failed ? t('audio.gone') : undefined} />
    </Column>
  );
}
