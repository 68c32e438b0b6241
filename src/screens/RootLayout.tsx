import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '../shell/DialogHost';
import { ToastHost } from '../shell/ToastHost';
import { usePalette } from '../ui/theme';
import { OpenedFiles } from './plans/OpenedFiles';
import { importHandover } from './plans/useImportPlan';
import { launchHandover } from './session/launch';

export function RootLayout(): ReactNode {
  const { ground, statusBar } = usePalette();
  return (
    <SafeAreaProvider>
      <DialogHost>
        <ToastHost>
          <launchHandover.Provider>
            <importHandover.Provider>
              <Stack
                screenOptions={{
                  headerShown: false,
                  statusBarStyle: statusBar,
                  contentStyle: { backgroundColor: ground },
                }}
              >
                <Stack.Screen name="index" />
                <Stack.Screen
                  name="session"
                  options={{ animation: 'fade', gestureEnabled: false }}
                />
              </Stack>
              <OpenedFiles />
            </importHandover.Provider>
          </launchHandover.Provider>
        </ToastHost>
      </DialogHost>
    </SafeAreaProvider>
  );
}
