import { useTranslation } from 'react-i18next';

import type { Config } from '../../domain/config';
import { useServices } from '../../shell/services';
import { useDialogs } from '../../shell/useDialogs';
import { applyPlan, readPlanNamed, savePlan } from '../../store/plans';

/** Asks for a name, saves a routine under it and makes it the setup. False if the learner cancels. */
export function useSaveAsPlan(): (config: Config) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useServices();
  const dialogs = useDialogs();

  async function askName(initial: string): Promise<string | null> {
    const name = await dialogs.askName(
      { title: t('plans.saveAs') },
      { label: t('field.name'), initial },
    );
    const namesake = name !== null && (await store.read((db) => readPlanNamed(db, name)));
    if (!namesake) return name;
    const words = {
      title: t('plans.nameTaken', { name: namesake.name }),
      message: t('plans.overwriteMessage'),
    };
    return (await dialogs.confirm(words, t('plans.overwrite'))) ? name : askName(name);
  }

  return async (config) => {
    const name = await askName('');
    if (name !== null) await applyPlan(store, await savePlan(store, { name, config }));
    return name !== null;
  };
}
