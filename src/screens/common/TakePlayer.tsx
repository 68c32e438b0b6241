import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Passage } from '../../domain/passage';
import type { Recording } from '../../domain/recording';
import { useStoredOnce } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/tokens';
import { AudioBar } from './AudioBar';
import { type Playable, usePlayback } from './usePlayback';

interface SoundPlayerProps {
  icon: IconName;
  title: string;
  source: Playable;
  passage?: Passage;
  autoPlay: boolean;
}

const FROM_THE_TOP: Passage = { startSec: 0, endSec: Infinity };

/** Fills the place of a video with something that can only be heard. */
export function SoundPlayer({
  icon,
  title,
  source,
  passage,
  autoPlay,
}: SoundPlayerProps): ReactNode {
  const { t } = useTranslation();
  const playback = usePlayback(source, autoPlay ? (passage ?? FROM_THE_TOP) : undefined);
  return (
    <Card style={styles.sound}>
      <Column centered style={styles.sound}>
        <Icon name={icon} size={44} />
        <Text variant="label" centered numberOfLines={2}>
          {title}
        </Text>
      </Column>
      <AudioBar playback={playback} playLabel={t('common.play')} passage={passage} />
    </Card>
  );
}

/** Null if the file is gone, and undefined until that is known. */
export function useTakeUri({ localPath }: Recording): string | null | undefined {
  return useStoredOnce(['locate', localPath], ({ device }) => device.media.locate(localPath));
}

export function TakePlayer({ take, autoPlay }: { take: Recording; autoPlay: boolean }): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices().device;
  const uri = useTakeUri(take);

  if (uri === null)
    return <EmptyState icon="noCamera" title={t('takes.gone')} advice={t('takes.goneAdvice')} />;
  if (take.medium === 'audio') {
    return (
      <SoundPlayer
        icon="microphone"
        title={t('takes.audioOnly')}
        source={take}
        autoPlay={autoPlay}
      />
    );
  }
  return (
    <View style={styles.video}>
      {uri && <VideoPlayer uri={uri} label={t('takes.video')} autoPlay={autoPlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sound: { flexGrow: 1 },
  video: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});
