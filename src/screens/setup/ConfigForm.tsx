import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Config, configSchema, defaultPiece } from '../../domain/config';
import { useStored } from '../../shell/queries';
import { useToast } from '../../shell/ToastHost';
import { useAction } from '../../shell/useAction';
import { readTracks } from '../../store/library';
import { readSettings } from '../../store/settings';
import { Button, type ButtonKind } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Body, Footer } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { useLandscape } from '../../ui/useLandscape';
import { FlagField } from './fields';
import { PieceCard } from './PieceCard';
import { RecapCard } from './RecapCard';
import { Total } from './Total';
import { useLeaveGuard } from './useLeaveGuard';
import { WarmupCard } from './WarmupCard';

export interface SaveAction {
  label: string;
  kind: ButtonKind;
  /** Resolves to false if the learner backed out. */
  save: (config: Config) => Promise<boolean | void>;
  leave: () => void;
}

/** The editor of a routine, be it the active setup or a plan. */
export function ConfigForm({
  initial,
  actions,
}: {
  initial: Config;
  actions: SaveAction[];
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm<Config>({
    resolver: zodResolver(configSchema),
    mode: 'onChange',
    defaultValues: initial,
  });
  const pieces = useFieldArray({ control: form.control, name: 'pieces' });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const isLandscape = useLandscape();
  const Bar = isLandscape ? Row : Column;
  const stored = useStored(['editor'], (store) =>
    store.read(async (db) => ({
      tracks: await readTracks(db),
      dailyAimMin: (await readSettings(db)).dailyAimMin,
    })),
  );

  const submit = useAction(({ save, leave }: SaveAction) =>
    form.handleSubmit(
      async (config) => {
        if ((await save(config)) === false) return;
        allowLeaving();
        leave();
      },
      () => toast(t('setup.invalid')),
    )(),
  );

  function addPiece(): void {
    pieces.append(defaultPiece(2, t('phase.piece', { slot: 2 })), { shouldFocus: false });
  }

  if (!stored) return null;
  return (
    <FormProvider {...form}>
      <Body>
        <WarmupCard />
        {pieces.fields.map(({ id }, index) => (
          <PieceCard
            key={id}
            index={index}
            tracks={stored.tracks}
            onRemove={index > 0 ? () => pieces.remove(index) : undefined}
          />
        ))}
        {pieces.fields.length === 1 && (
          <Button label={t('setup.addPiece')} icon="plus" onPress={addPiece} />
        )}
        <RecapCard />
        <Card>
          <FlagField name="voiceOn" label={t('field.voiceOn')} hint={t('setup.voiceHint')} />
        </Card>
      </Body>
      <Footer>
        <Bar>
          <Total {...stored} />
          <Row gap="sm" wrap>
            {actions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                kind={action.kind}
                grow={!isLandscape}
                onPress={() => submit(action)}
              />
            ))}
          </Row>
        </Bar>
      </Footer>
    </FormProvider>
  );
}
