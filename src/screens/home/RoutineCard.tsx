import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { trackOf } from '../../domain/audioRef';
import { buildTimeline, plannedSec } from '../../domain/timeline';
import { clockText } from '../../domain/typing';
import { factLine } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PhaseLine } from '../../ui/PhaseLine';
import { RoutineStrip } from '../../ui/RoutineStrip';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space, TARGET } from '../../ui/tokens';
import { SupplyAudioButton } from '../common/SupplyAudioButton';
import type { HomeData } from './homeData';

export function RoutineCard({
  setup: { config, planName },
  tracks,
}: Pick<HomeData, 'setup' | 'tracks'>): ReactNode {
  const { t } = useTranslation();
  const timeline = buildTimeline(config, tracks);
  return (
    <Card>
      <Row>
        <Heading fill>{planName ?? t('home.routine')}</Heading>
        <Text variant="heading">{clockText(plannedSec(timeline))}</Text>
      </Row>
      <RoutineStrip timeline={timeline} height={20} />
      <PhaseLine
        kind="warmup"
        name={config.warmupName}
        detail={factLine(config.warmupBpm !== null && t('unit.bpm', { bpm: config.warmupBpm }))}
        amount={clockText(config.warmupSec)}
      />
      {config.pieces.map((piece) => {
        const track = trackOf(piece, tracks);
        return (
          <View key={piece.slot}>
            <PhaseLine
              kind="practice"
              name={piece.phaseName}
              detail={factLine(t('home.rounds', { count: piece.rounds }), track?.fileName)}
              amount={clockText(
                plannedSec(timeline.filter((phase) => phase.piece?.slot === piece.slot)),
              )}
            />
            {!track && (
              <View style={styles.underName}>
                <SupplyAudioButton
                  label={t('home.addAudio')}
                  about={piece.phaseName}
                  piece={piece}
                  planId={null}
                />
              </View>
            )}
          </View>
        );
      })}
      {config.recapOn && (
        <PhaseLine
          kind="recap"
          name={config.recapName}
          detail={t('home.filmedAt', { bpm: config.bpm })}
          amount={clockText(config.recapMaxSec)}
        />
      )}
      <Button label={t('home.editSetup')} icon="setup" onPress={() => router.navigate('/setup')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  underName: { marginStart: TARGET, marginVertical: -space.sm },
});
