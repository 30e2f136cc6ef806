const packagesToTransform = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    cacheDirectory: '<rootDir>/.cache/jest',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/lib/intlPolyfills.ts',
      '<rootDir>/dev/jest/mockLibraries.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/registerHooks.ts'],
    clearMocks: true,
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'String'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/jest/emptyStylesheet.ts',
    },
    transform: { '\\.[jt]sx?$': ['<rootDir>/dev/jest/transformer.js', { platform }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${packagesToTransform.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
      // Megabytes of time zone and locale data that need no transform.
      '/node_modules/@formatjs/[^/]+/(add-all-tz|locale-data)',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject('ios', ['**/*.test.ts?(x)', '!**/*.android.test.tsx']),
    // Only components and device services differ between the platforms.
    createProject('android', ['**/*.test.tsx', '**/lib/device/*.test.ts']),
  ],
  // With a cold cache, the first test of a file also pays for transforming React Native.
  testTimeout: 60_000,
  // The default leaves one core unused, which is half of a small machine.
  maxWorkers: '100%',
};
