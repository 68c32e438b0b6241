import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Device } from './device/device';
import { StoreFailureScreen } from './screens/failure/StoreFailureScreen';
import { type Services, ServicesContext } from './shell/services';
import { startUp, type StoreFailure } from './shell/startUp';
import { SystemTheme } from './ui/theme';
import { DISPLAY_FONT } from './ui/tokens';

const routes = require.context('./app');

export function App({ device }: { device: Device }): ReactNode {
  const [{ i18n, queries, services: opening }] = useState(() => startUp(device));
  const [services, setServices] = useState<Services | StoreFailure>();
  const [fontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Fraunces_600SemiBold });

  useEffect(() => void opening.then(setServices), [opening]);

  // The splash screen stays up for as long as nothing is drawn.
  if (!services || !(fontLoaded || fontError)) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <SystemTheme>
        {typeof services === 'string' ? (
          <StoreFailureScreen failure={services} />
        ) : (
          <ServicesContext value={services}>
            <QueryClientProvider client={queries}>
              <ExpoRoot context={routes} />
            </QueryClientProvider>
          </ServicesContext>
        )}
      </SystemTheme>
    </I18nextProvider>
  );
}
