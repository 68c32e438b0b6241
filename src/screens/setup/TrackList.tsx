import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AudioRef } from '../../domain/audioRef';
import type { Config } from '../../domain/config';
import { clockText } from '../../domain/typing';
import { useServices } from '../../shell/services';
import { useAction } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';
import { deleteTrack, readTrackUse } from '../../store/tracks';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function TrackLine({
  track,
  children,
}: {
  track: AudioRef;
  children: ReactNode;
}): ReactNode {
  return (
    <Row gap="xs">
      <Column gap="none" fill>
        <Text numberOfLines={3}>{track.fileName}</Text>
        <Text variant="caption" tone="muted">
          {clockText(track.durationSec)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

interface TrackListProps {
  tracks: readonly AudioRef[];
  attachedId: string | undefined;
  onUse: (track: AudioRef) => void;
}

export function TrackList({ tracks, attachedId, onUse }: TrackListProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const { getValues, setValue } = useFormContext<Config>();
  const dialogs = useDialogs();

  const remove = useAction(async ({ id, fileName }: AudioRef) => {
    const { inSetup, planNames } = await store.read((db) => readTrackUse(db, id));
    const message = [
      inSetup && t('audio.usedBySetup'),
      planNames.length > 0 && t('audio.usedByPlans', { names: planNames.join(', ') }),
      t('audio.deleteMessage'),
    ]
      .filter(Boolean)
      .join('\n');
    if (
      !(await dialogs.confirm(
        { title: t('common.deleteNamed', { name: fileName }), message },
        t('common.delete'),
      ))
    )
      return;
    await deleteTrack(store, id);
    getValues('pieces').forEach(({ audioId }, index) => {
      if (audioId === id) setValue(`pieces.${index}.audioId`, null);
    });
  });

  return tracks.map((track) => (
    <TrackLine key={track.id} track={track}>
      <Button
        label={t('audio.use')}
        about={track.fileName}
        disabled={track.id === attachedId}
        onPress={() => onUse(track)}
      />
      <Button
        label={t('common.delete')}
        about={track.fileName}
        icon="delete"
        iconOnly
        kind="quiet"
        onPress={() => remove(track)}
      />
    </TrackLine>
  ));
}
