import type { ExpoConfig } from 'expo/config';

import words from './src/i18n/system.json';

/** A development build loads its code from Metro, so it alone may use the network. */
const development = process.env.APP_VARIANT === 'development';
const identifier = `app.musicpracticetimer${development ? '.dev' : ''}`;

const PAPER = '#F5EFE3';
const INK = '#261E14';
const NIGHT = '#110F0C';

/** Expo's template or one of the libraries asks for each of these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'VIBRATE',
  ...(development ? [] : ['INTERNET', 'SYSTEM_ALERT_WINDOW']),
];

// Both plugins write the microphone's text, and either can remove it.
const microphonePermission = words.en.microphone;

const config: ExpoConfig = {
  name: 'Music Practice Timer',
  slug: 'music-practice-timer',
  scheme: 'musicpracticetimer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(words).map(([language, { name, camera, microphone }]) => [
      language,
      {
        ios: {
          CFBundleDisplayName: name,
          NSCameraUsageDescription: camera,
          NSMicrophoneUsageDescription: microphone,
        },
        android: { app_name: name },
      },
    ]),
  ),

  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: development,
      },
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Practice plan',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.json'],
        },
      ],
      // iOS then hands over a copy, which the app is sure to be able to read.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },

  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: INK,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Messengers and older file managers give a JSON file the second type.
        data: ['application/json', 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      { cameraPermission: words.en.camera, microphonePermission, barcodeScannerEnabled: false },
    ],
    ['expo-dev-client', { addGeneratedScheme: development }],
    // On Android, supportedLocales strips every other locale, including those that have only cues.
    ['expo-localization', { supportedLocales: { ios: Object.keys(words) }, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 220,
        backgroundColor: PAPER,
        dark: { image: './assets/splash-dark.png', backgroundColor: NIGHT },
      },
    ],
    './plugins/withOptionalHardware',
    './plugins/withoutDocumentScanner',
    './plugins/withoutIntentReplay',
  ],
};

export default config;
