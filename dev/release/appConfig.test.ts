import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import themeColors from '@/constants/themeColors.json';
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

const android = config._internal.modResults.android;

function listAppPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name']);
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function listLibraryPermissions() {
  const packageNames = readdirSync('node_modules').flatMap((name) =>
    name.startsWith('@')
      ? readdirSync(`node_modules/${name}`).map((scopedName) => `${name}/${scopedName}`)
      : name,
  );
  return packageNames
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

function findResourceValue(entries, name) {
  return entries.find(({ $: attributes }) => attributes.name === name)?._;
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

test("Android's merged manifest has only permissions in use", () => {
  const removedPermissions = listAppPermissions({ isRemoved: true });
  const permissions = [...listAppPermissions({ isRemoved: false }), ...listLibraryPermissions()]
    .filter((permission) => !removedPermissions.includes(permission))
    .map((permission) => permission.replace('android.permission.', ''));
  expect([...new Set(permissions)].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS has no background mode', () => {
  expect(config.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test("Android's predictive back gesture is off", () => {
  const [{ $: attributes }] = android.manifest.manifest.application;
  expect(attributes['android:enableOnBackInvokedCallback']).toBe('false');
});

test("Android's system dialogs have the brand colour of each scheme", () => {
  const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect({
    attribute: findResourceValue(appTheme.item, 'colorAccent'),
    light: findResourceValue(android.colors.resources.color, 'colorAccent'),
    dark: findResourceValue(android.colorsNight.resources.color, 'colorAccent'),
  }).toEqual({
    attribute: '@color/colorAccent',
    light: themeColors.light.brand,
    dark: themeColors.dark.brand,
  });
});
