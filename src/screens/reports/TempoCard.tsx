import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Polyline } from 'react-native-svg';

import type { DayTempo, PieceTempo } from '../../domain/trend';
import { useServices } from '../../shell/services';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { DateAxis } from './DateAxis';

/** Maps the least of the values to 0 and the greatest to 1. Equal values lie in the middle. */
function scaleOf(values: number[]): (value: number) => number {
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  return (value) => (greatest > least ? (value - least) / (greatest - least) : 0.5);
}

function TempoLine({ days }: { days: readonly DayTempo[] }): ReactNode {
  const color = usePalette().phase.practice;
  const across = scaleOf(days.map(({ localDate }) => Date.parse(localDate)));
  const up = scaleOf(days.map(({ bpm }) => bpm));
  const points = days
    .map(({ localDate, bpm }) => `${across(Date.parse(localDate)) * 100},${85 - up(bpm) * 80}`)
    .join(' ');
  return (
    <Svg width="100%" height={56} viewBox="0 0 100 100" preserveAspectRatio="none">
      <Polyline points={`0,100 ${points} 100,100`} fill={color} fillOpacity={0.14} />
      <Polyline
        points={points}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}

export const TempoCard = memo(function TempoCard({
  pieces,
}: {
  pieces: readonly PieceTempo[];
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  if (pieces.length === 0) return null;

  /** For a screen reader: each day on which the tempo changed. */
  function describe(days: readonly DayTempo[]): string {
    return days
      .filter(({ bpm }, index) => bpm !== days[index - 1]?.bpm)
      .map(({ localDate, bpm }) => `${format.date(localDate, 'dayAndMonth')}: ${bpm}`)
      .join('; ');
  }

  return (
    <Card title={t('reports.tempo')} gap="lg">
      {pieces.map(({ name, firstBpm, lastBpm, days }) => (
        <Column key={name} gap="xs">
          <Row>
            <Text fill>{name}</Text>
            <Text variant="label">
              {t('unit.bpm', { bpm: firstBpm === lastBpm ? lastBpm : `${firstBpm} → ${lastBpm}` })}
            </Text>
          </Row>
          <Column gap="xs" accessible role="img" aria-label={describe(days)}>
            {days.length > 1 && <TempoLine days={days} />}
            <DateAxis dates={days.map(({ localDate }) => localDate)} />
          </Column>
        </Column>
      ))}
    </Card>
  );
});
