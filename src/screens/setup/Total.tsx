import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AudioRef } from '../../domain/audioRef';
import type { Config } from '../../domain/config';
import { buildTimeline, plannedSec } from '../../domain/timeline';
import { clockText } from '../../domain/typing';
import { RoutineStrip } from '../../ui/RoutineStrip';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function Total({
  tracks,
  dailyAimMin,
}: {
  tracks: readonly AudioRef[];
  dailyAimMin: number;
}): ReactNode {
  const { t } = useTranslation();
  // A length that is being typed, and is no number yet, counts for nothing.
  const timeline = buildTimeline(useWatch<Config>() as Config, tracks).filter((phase) =>
    Number.isFinite(phase.plannedSec),
  );
  const totalSec = plannedSec(timeline);
  return (
    <Column gap="xs" style={{ flexGrow: 1 }}>
      <Row gap="sm" wrap>
        <Text variant="label">{t('setup.total', { length: clockText(totalSec) })}</Text>
        {totalSec > dailyAimMin * 60 && (
          <Text variant="caption" tone="brass" role="status">
            {t('setup.overAim', { aim: dailyAimMin })}
          </Text>
        )}
      </Row>
      <RoutineStrip timeline={timeline} height={6} />
    </Column>
  );
}
