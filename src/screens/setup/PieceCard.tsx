import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioRef } from '../../domain/audioRef';
import { defaultPiece } from '../../domain/config';
import { LIMITS } from '../../domain/limits';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { Toggle } from '../../ui/Toggle';
import { NameField, NumberField } from './fields';
import { PhaseCard } from './PhaseCard';
import { PieceOptions } from './PieceOptions';
import { ReferenceFields } from './ReferenceFields';
import { usePiece } from './usePiece';

interface PieceCardProps {
  index: number;
  tracks: readonly AudioRef[];
  onRemove?: () => void;
}

export function PieceCard({ index, tracks, onRemove }: PieceCardProps): ReactNode {
  const { t } = useTranslation();
  const form = usePiece(index);
  const { path, piece, change } = form;
  const [lastListenSec, setLastListenSec] = useState(
    defaultPiece(piece.slot, piece.phaseName).listenSec,
  );

  function setWholeTrack(isWholeTrack: boolean): void {
    if (isWholeTrack) setLastListenSec(piece.listenSec);
    change({ listenSec: isWholeTrack ? null : lastListenSec });
  }

  return (
    <PhaseCard
      title={t('phase.piece', { slot: piece.slot })}
      kinds={['listen', 'practice']}
      action={
        onRemove && (
          <Button
            label={t('setup.removePiece')}
            icon="delete"
            iconOnly
            kind="quiet"
            onPress={onRemove}
          />
        )
      }
    >
      <NameField name={`${path}.phaseName`} label={t('field.phaseName')} />
      <ReferenceFields form={form} tracks={tracks} />
      <Divider />
      <Toggle
        label={t('setup.wholeTrack')}
        hint={t('setup.wholeTrackHint')}
        value={piece.listenSec === null}
        onChange={setWholeTrack}
      />
      {piece.listenSec !== null && (
        <NumberField
          name={`${path}.listenSec`}
          label={t('field.listenSec')}
          range={LIMITS.listenSec}
          step={10}
          length="seconds"
        />
      )}
      <NumberField
        name={`${path}.practiceSec`}
        label={t('field.practiceSec')}
        range={LIMITS.practiceSec}
        step={30}
        length="seconds"
      />
      <NumberField name={`${path}.rounds`} label={t('field.rounds')} range={LIMITS.rounds} />
      <PieceOptions form={form} />
    </PhaseCard>
  );
}
