import { type ReactNode, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Config } from '../../domain/config';
import { LIMITS } from '../../domain/limits';
import { addTap, tappedBpm } from '../../domain/tapTempo';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/Toggle';
import { NumberField, type PathTo } from './fields';

interface TempoFieldProps {
  name: PathTo<number | null>;
  label: string;
}

const FIRST_BPM = 60;

export function TempoField({ name, label }: TempoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { onChange } = useController<Config, typeof name>({ name }).field;
  const tapsMs = useRef<number[]>([]);

  function tap(): void {
    tapsMs.current = addTap(tapsMs.current, device.now());
    const bpm = tappedBpm(tapsMs.current);
    if (bpm !== null) onChange(bpm);
  }

  return (
    <>
      <NumberField name={name} label={label} range={LIMITS.bpm} />
      <Button label={t('setup.tapTempo')} about={label} icon="tap" onPress={tap} />
    </>
  );
}

/** A switch for a click, with its tempo while it is on. */
export function ClickFields({
  switchLabel,
  ...tempo
}: TempoFieldProps & { switchLabel: string }): ReactNode {
  const { value, onChange } = useController<Config, typeof tempo.name>({ name: tempo.name }).field;
  return (
    <>
      <Toggle
        label={switchLabel}
        value={value !== null}
        onChange={(on) => onChange(on ? FIRST_BPM : null)}
      />
      {value !== null && <TempoField {...tempo} />}
    </>
  );
}
