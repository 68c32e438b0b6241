import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Config } from '../../domain/config';
import { LIMITS } from '../../domain/limits';
import { FlagField, NameField, NumberField, useHasError } from './fields';
import { PhaseCard } from './PhaseCard';
import { TempoField } from './TempoField';

export function RecapCard(): ReactNode {
  const { t } = useTranslation();
  const on = useWatch<Config, 'recapOn'>({ name: 'recapOn' });
  const hasError = useHasError(['recapName', 'bpm', 'beatsPerBar', 'countInBeats', 'recapMaxSec']);
  return (
    <PhaseCard title={t('phase.recap')} kinds={['recap']}>
      <FlagField name="recapOn" label={t('field.recapOn')} />
      {(on || hasError) && (
        <>
          <NameField name="recapName" label={t('field.recapName')} />
          <TempoField name="bpm" label={t('field.bpm')} />
          <NumberField
            name="beatsPerBar"
            label={t('field.beatsPerBar')}
            range={LIMITS.beatsPerBar}
          />
          <NumberField
            name="countInBeats"
            label={t('field.countInBeats')}
            range={LIMITS.countInBeats}
          />
          <NumberField
            name="recapMaxSec"
            label={t('field.recapMaxSec')}
            range={LIMITS.recapMaxSec}
            step={60}
            length="minutes"
          />
        </>
      )}
    </PhaseCard>
  );
}
