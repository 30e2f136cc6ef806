import { execFileSync } from 'node:child_process';

import english from '@/locales/native/en.json';
import spanish from '@/locales/native/es.json';
import portuguese from '@/locales/native/pt-BR.json';

const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// The configuration after every config plugin has run, as `expo prebuild` would write it.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);

function listAndroidPermissions(isRemoved) {
  return config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

test('iOS has a purpose text for each permission in use, and for no other', () => {
  const entries = Object.entries(config.ios.infoPlist);
  const purposeTexts = entries.filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(purposeTexts)).toEqual(english.ios);
});

test.each([
  ['en', english],
  ['es', spanish],
  ['pt-BR', portuguese],
])('%s has each purpose text', (_language, texts) => {
  expect(Object.keys(texts.ios)).toEqual(PURPOSE_KEYS);
});

test('Android declares only permissions in use', () => {
  expect(listAndroidPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test("Android removes the libraries' unused permissions", () => {
  expect(listAndroidPermissions(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
