import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan';
import { useServices } from '../../shell/services';
import { useToast } from '../../shell/ToastHost';
import { useAction } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';
import { exportPlan } from '../../store/exports';
import {
  applyPlan,
  changePlan,
  deletePlan,
  readFreePlanName,
  readPlanNamed,
  savePlan,
} from '../../store/plans';
import { setupIsUnsaved } from '../../store/setup';
import { goHome } from '../common/GoHome';

export interface PlanActions {
  apply: () => void;
  share: () => void;
  showMore: () => void;
}

export function usePlanActions(plan: Plan): PlanActions {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();

  async function apply(): Promise<void> {
    const words = { title: t('plans.replaceTitle'), message: t('plans.replaceMessage') };
    if ((await setupIsUnsaved(store)) && !(await dialogs.confirm(words, t('plans.replace'))))
      return;
    const { fitted } = await applyPlan(store, plan);
    const notes = fitted.map(({ phaseName }) => t('audio.passageFitted', { name: phaseName }));
    if (notes.length > 0) toast(notes.join('\n'));
    goHome();
  }

  async function rename(initial = plan.name, message?: string): Promise<void> {
    const name = await dialogs.askName(
      { title: t('plans.rename'), message },
      { label: t('field.name'), initial },
    );
    if (name === null) return;
    const namesake = await store.read((db) => readPlanNamed(db, name));
    if (namesake && namesake.id !== plan.id)
      return rename(name, t('plans.nameTaken', { name: namesake.name }));
    await changePlan(store, plan.id, { name });
  }

  async function duplicate(): Promise<void> {
    const name = await store.read((db) => readFreePlanName(db, plan.name));
    await savePlan(store, { name, config: plan.config });
  }

  async function remove(): Promise<void> {
    const words = {
      title: t('common.deleteNamed', { name: plan.name }),
      message: t('plans.deleteMessage'),
    };
    if (await dialogs.confirm(words, t('common.delete'))) await deletePlan(store, plan.id);
  }

  async function showMore(): Promise<void> {
    const action = await dialogs.choose<() => Promise<void> | void>({ title: plan.name }, [
      {
        label: t('plans.edit'),
        icon: 'setup',
        value: () => router.navigate({ pathname: '/plans/[id]', params: { id: plan.id } }),
      },
      { label: t('plans.rename'), icon: 'rename', value: rename },
      { label: t('plans.duplicate'), icon: 'duplicate', value: duplicate },
      { label: t('common.delete'), icon: 'delete', kind: 'danger', value: remove },
    ]);
    await action?.();
  }

  return {
    apply: useAction(apply),
    share: useAction(async () =>
      device.exchange.share(await exportPlan(store, plan), 'application/json'),
    ),
    showMore: useAction(showMore),
  };
}
