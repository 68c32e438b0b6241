import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Config } from '../../domain/config';
import { LIMITS } from '../../domain/limits';
import { FieldFold, NameField, NumberField } from './fields';
import { PhaseCard } from './PhaseCard';
import { ClickFields } from './TempoField';

export function WarmupCard(): ReactNode {
  const { t } = useTranslation();
  const bpm = useWatch<Config, 'warmupBpm'>({ name: 'warmupBpm' });
  return (
    <PhaseCard title={t('phase.warmup')} kinds={['warmup']}>
      <NameField name="warmupName" label={t('field.warmupName')} />
      <NumberField
        name="warmupSec"
        label={t('field.warmupSec')}
        range={LIMITS.warmupSec}
        step={60}
        length="minutes"
      />
      <FieldFold
        names={['warmupBpm']}
        label={t('setup.metronome')}
        summary={bpm ? t('unit.bpm', { bpm }) : undefined}
      >
        <ClickFields
          name="warmupBpm"
          label={t('field.warmupBpm')}
          switchLabel={t('setup.warmupClick')}
        />
      </FieldFold>
    </PhaseCard>
  );
}
