import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AudioRef, trackOf } from '../../domain/audioRef';
import type { Plan } from '../../domain/plan';
import { buildTimeline, plannedSec } from '../../domain/timeline';
import { clockText } from '../../domain/typing';
import { factLine } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { RoutineStrip } from '../../ui/RoutineStrip';
import { Column, Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { SupplyAudioButton } from '../common/SupplyAudioButton';
import { usePlanActions } from './usePlanActions';

interface PlanCardProps {
  plan: Plan;
  tracks: readonly AudioRef[];
  inUse: boolean;
  /** Given for a plan that has just been imported: what had to be changed in it. */
  importChanges?: string[];
}

export const PlanCard = memo(function PlanCard({
  plan,
  tracks,
  inUse,
  importChanges,
}: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { brass } = usePalette();
  const { apply, share, showMore } = usePlanActions(plan);
  const timeline = buildTimeline(plan.config, tracks);
  const tag = importChanges ? t('import.done') : inUse && t('plans.inUse');
  const silentPieces = plan.config.pieces.filter((piece) => !trackOf(piece, tracks));

  return (
    <Card role="group" aria-label={plan.name} style={importChanges && { borderColor: brass }}>
      <Column gap="none">
        {tag && (
          <Text variant="tag" tone="brass">
            {tag}
          </Text>
        )}
        <Row>
          <Heading fill>{plan.name}</Heading>
          <Text variant="heading">{clockText(plannedSec(timeline))}</Text>
        </Row>
        <Text variant="caption" tone="muted">
          {factLine(...new Set(timeline.map(({ name }) => name)))}
        </Text>
      </Column>
      <RoutineStrip timeline={timeline} height={10} />
      {!!importChanges?.length && (
        <Notice title={t('import.changed')} text={importChanges.join('\n')} />
      )}
      {silentPieces.map((piece) => (
        <View key={piece.slot} style={styles.prompt}>
          <SupplyAudioButton
            label={t('plans.attach', { name: piece.phaseName })}
            piece={piece}
            planId={plan.id}
          />
          {piece.audioFileName !== null && (
            <Text variant="caption" tone="muted" style={styles.hint}>
              {t('audio.wanted', { name: piece.audioFileName })}
            </Text>
          )}
        </View>
      ))}
      <Row gap="sm">
        <Button
          label={importChanges ? t('import.applyNow') : t('plans.apply')}
          about={plan.name}
          kind={importChanges ? 'primary' : 'secondary'}
          style={styles.applyButton}
          onPress={apply}
        />
        <Button label={t('plans.export')} about={plan.name} icon="share" iconOnly onPress={share} />
        <Button label={t('plans.more')} about={plan.name} icon="more" iconOnly onPress={showMore} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  applyButton: { flex: 1, paddingHorizontal: space.sm },
  prompt: { marginVertical: -space.sm },
  hint: { marginTop: -space.sm, marginBottom: space.sm, marginStart: 28 },
});
