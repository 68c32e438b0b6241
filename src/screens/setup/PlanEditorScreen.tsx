import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredOnce } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { changePlan, readPlan } from '../../store/plans';
import { goBack, Screen } from '../../ui/Screen';
import { GoHome } from '../common/GoHome';
import { ConfigForm, type SaveAction } from './ConfigForm';

/** Edits a plan, and leaves the active setup alone. */
export function PlanEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = useStoredOnce(
    ['plan', id],
    async () => (await store.read((db) => readPlan(db, id))) ?? null,
  );
  const save: SaveAction = {
    label: t('common.save'),
    kind: 'primary',
    save: (config) => changePlan(store, id, { config }),
    leave: goBack,
  };

  if (plan === null) return <GoHome />;
  return (
    <Screen title={plan?.name}>
      {plan && <ConfigForm initial={plan.config} actions={[save]} />}
    </Screen>
  );
}
