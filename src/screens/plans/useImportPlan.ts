import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { TempFile, TempFiles } from '../../device/files';
import { inheritAudio, matchAudio } from '../../domain/audioRef';
import { PLAN_MAX_BYTES, readPlanFile } from '../../domain/planFile/read';
import { createHandover } from '../../shell/handover';
import { useServices } from '../../shell/services';
import { useDialogs } from '../../shell/useDialogs';
import { readLibrary } from '../../store/library';
import { readFreePlanName, readPlanNamed, savePlan } from '../../store/plans';
import { describeAdjustment, describeRefusal } from './importWords';

export type PlanBytes = Uint8Array | 'tooLarge' | 'unreadable';

/** Tells Plans which plan has just arrived, and what had to be changed in it. */
export const importHandover = createHandover<{ planId: string; changes: string[] }>();

export function readPlanBytes(temp: TempFiles, file: TempFile): Promise<PlanBytes> {
  return temp.read(file, PLAN_MAX_BYTES).catch(() => 'unreadable');
}

/** Stores the plan in a file and shows it at the top of Plans, or says why it cannot. */
export function useImportPlan(): (bytes: PlanBytes) => Promise<unknown> {
  const { t } = useTranslation();
  const { store, format } = useServices();
  const dialogs = useDialogs();
  const [, hold] = importHandover.useHeld();

  async function resolveNameConflict(name: string): Promise<string | null> {
    const existingPlan = await store.read((db) => readPlanNamed(db, name));
    if (!existingPlan) return name;
    return dialogs.choose({ title: t('plans.nameTaken', { name: existingPlan.name }) }, [
      { label: t('plans.overwrite'), value: name, kind: 'danger' },
      { label: t('import.keepBoth'), value: await store.read((db) => readFreePlanName(db, name)) },
    ]);
  }

  return async (bytes) => {
    const read =
      typeof bytes === 'string' ? { refused: bytes } : readPlanFile(bytes, t('phase.recap'));
    if ('refused' in read)
      return dialogs.tell({ title: t('import.refused'), message: describeRefusal(t, read) });
    const name = await resolveNameConflict(read.plan.name);
    if (name === null) return;

    const overwritten = await store.read((db) => readPlanNamed(db, name));
    const imported = overwritten
      ? inheritAudio(read.plan.config, overwritten.config)
      : read.plan.config;
    const { config, fitted } = matchAudio(imported, await store.read(readLibrary));
    const plan = await savePlan(store, { name, config });
    const changes = [
      ...read.adjustments.map((adjustment) => describeAdjustment(t, format, adjustment)),
      ...fitted.map(({ phaseName }) => t('audio.passageFitted', { name: phaseName })),
    ];
    hold({ planId: plan.id, changes });
    router.navigate('/plans');
  };
}
