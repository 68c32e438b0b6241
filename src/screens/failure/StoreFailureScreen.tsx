import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { StoreFailure } from '../../shell/startUp';
import { EmptyState } from '../../ui/EmptyState';
import { Body, Screen } from '../../ui/Screen';

export function StoreFailureScreen({ failure }: { failure: StoreFailure }): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaProvider>
      <Screen>
        <Body>
          <EmptyState
            level={1}
            icon="warning"
            title={t('failure.storeTitle')}
            advice={t(`failure.${failure}`)}
          />
        </Body>
      </Screen>
    </SafeAreaProvider>
  );
}
