import { execSync } from 'node:child_process';

function introspectConfig(variant) {
  const output = execSync('npm run -s expo -- config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: variant },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  return JSON.parse(output)._internal.modResults;
}

function listPermissions({ android }, toolsNode) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === toolsNode)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const release = introspectConfig('release');

describe('the Android release', () => {
  const [application] = release.android.manifest.manifest.application;

  test('requests only the permissions that it uses', () => {
    expect(listPermissions(release, undefined)).toEqual([
      'CAMERA',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
    ]);
  });

  test('removes INTERNET from the manifests of its libraries', () => {
    expect(listPermissions(release, 'remove')).toContain('INTERNET');
  });

  test('has no cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['barcode', 'document'])('has no %s scanner', (scanner) => {
    const expectedProperty = {
      type: 'property',
      key: `expo.camera.${scanner}-scanner-enabled`,
      value: 'false',
    };
    expect(release.android.gradleProperties).toContainEqual(expectedProperty);
  });

  test('opens JSON files from other apps', () => {
    const filterData = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);
    expect(filterData).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/json' },
    });
  });
});

test('the Android development build can reach Metro', () => {
  expect(listPermissions(introspectConfig('development'), undefined)).toContain('INTERNET');
});

describe('the iOS release', () => {
  const { infoPlist, podfileProperties, entitlements } = release.ios;

  test('has no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('has no entitlement, such as iCloud', () => {
    expect(entitlements).toEqual({});
  });

  test('allows no arbitrary or local loads', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('has no barcode scanner', () => {
    expect(podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  test('does not expose its documents to the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  test.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])(
    'has its own %s',
    (key) => {
      expect(infoPlist[key]).toContain('on this device');
    },
  );

  test('opens copies of JSON files from other apps', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.json'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });
});
