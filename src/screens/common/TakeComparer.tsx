import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { trackOf } from '../../domain/audioRef';
import { passageOf } from '../../domain/passage';
import type { Recording } from '../../domain/recording';
import { factLine } from '../../i18n/format';
import { useStoredOnce } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { readTracks } from '../../store/library';
import { readPreviousTake } from '../../store/recordings';
import { Column } from '../../ui/Stack';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { SoundPlayer, TakePlayer } from './TakePlayer';

/** A take, one tap away from its reference and from the take before it. */
export function TakeComparer({ take }: { take: Recording }): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const [selected, setSelected] = useState(0);
  const stored = useStoredOnce(['comparison', take.id], (store) =>
    store.read(async (db) => ({
      tracks: await readTracks(db),
      previous: await readPreviousTake(db, take.id),
    })),
  );

  const references = take.pieces.flatMap((piece) => {
    const track = trackOf(piece, stored?.tracks ?? []);
    return track ? [{ piece, track }] : [];
  });
  const views = [
    { label: t('takes.this'), player: <TakePlayer take={take} autoPlay /> },
    ...references.map(({ piece, track }, index) => ({
      label:
        references.length > 1 ? t('takes.referenceOf', { slot: index + 1 }) : t('takes.reference'),
      player: (
        <SoundPlayer
          icon="listen"
          title={factLine(piece.phaseName, track.fileName)}
          source={track}
          passage={passageOf(piece, track.durationSec)}
          autoPlay
        />
      ),
    })),
  ];
  if (stored?.previous) {
    const { localDate, bpm } = stored.previous;
    const player = (
      <>
        <TakePlayer take={stored.previous} autoPlay />
        <Text variant="caption" tone="muted" centered>
          {factLine(format.date(localDate, 'withYear'), t('unit.bpm', { bpm }))}
        </Text>
      </>
    );
    views.push({ label: t('takes.previous'), player });
  }

  return (
    <Column gap="sm" fill>
      <Column key={selected} gap="sm" fill>
        {views[selected]?.player}
      </Column>
      {views.length > 1 && (
        <Tabs labels={views.map(({ label }) => label)} selected={selected} onSelect={setSelected} />
      )}
    </Column>
  );
}
