import { CrashScreen } from '../screens/failure/CrashScreen';

export { RootLayout as default } from '../screens/RootLayout';

export const unstable_settings = { anchor: 'index', screenErrorBoundary: CrashScreen };
