import { useQueryClient } from '@tanstack/react-query';
import { type ErrorBoundaryProps, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Body, Screen } from '../../ui/Screen';
import { goHome } from '../common/GoHome';

/** Takes the place of a screen that threw. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const isHome = usePathname() === '/';

  function recover(): void {
    queries.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    if (isHome) void retry();
    else goHome();
  }

  return (
    <Screen>
      <Body>
        <EmptyState
          level={1}
          icon="warning"
          title={t('failure.crashTitle')}
          advice={t('failure.crash')}
        >
          <Button label={t('failure.home')} kind="primary" onPress={recover} />
        </EmptyState>
      </Body>
    </Screen>
  );
}
