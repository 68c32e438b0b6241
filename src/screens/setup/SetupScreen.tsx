import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredOnce } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { loadSetup, saveSetup } from '../../store/setup';
import { goBack, Screen } from '../../ui/Screen';
import { useSaveAsPlan } from '../plans/useSaveAsPlan';
import { ConfigForm, type SaveAction } from './ConfigForm';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const setup = useStoredOnce(['setup'], loadSetup);
  const saveAsPlan = useSaveAsPlan();
  const actions: SaveAction[] = [
    {
      label: t('plans.saveAs'),
      kind: 'secondary',
      save: saveAsPlan,
      leave: () => router.replace('/plans'),
    },
    {
      label: t('common.save'),
      kind: 'primary',
      save: (config) => saveSetup(store, config),
      leave: goBack,
    },
  ];
  return (
    <Screen title={t('setup.title')}>
      {setup && <ConfigForm initial={setup.config} actions={actions} />}
    </Screen>
  );
}
