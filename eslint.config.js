const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}'];

const packageRootImports = [
  {
    regex: '^(@hugeicons/core-free-icons|@expo-google-fonts/[^/]+|date-fns|date-fns/locale)$',
    allowTypeImports: true,
    message: 'Import each icon, font weight, function or locale by its own path.',
  },
];
const developmentImports = [
  { regex: '^@dev/|(^|/)(dev|e2e)/', message: 'Product code must not import from dev/ or e2e/.' },
];
const apiClientImports = [
  { regex: '/lib/api$', importNames: ['api'] },
  { regex: '^axios$|/lib/api/(client|credentials|transport)$' },
].map((pattern) => ({
  ...pattern,
  allowTypeImports: true,
  message: 'Screens and components reach the API through a hook in src/hooks.',
}));

const nativeOnlyImports = [
  {
    regex: '^react-native$',
    importNames: ['Alert', 'KeyboardAvoidingView', 'Modal', 'SafeAreaView', 'Text', 'TextInput'],
    allowTypeImports: true,
    message: 'Use @/components/ui, which handles fonts, insets, the keyboard and stacked modals.',
  },
];

const missingInHermes = 'Hermes does not implement this API.';
const unsupportedProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  ...['RelativeTimeFormat', 'DurationFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: missingInHermes }));

const textAttribute =
  'JSXAttribute[name.name=/^(title|subtitle|label|placeholder|message|description|hint|aria-label|accessibilityHint|.+Label)$/]';
const literalText = [
  'JSXText[value=/[A-Za-z]/]',
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  `${textAttribute} > Literal[value=/[A-Za-z]/]`,
].map((selector) => ({
  selector,
  message: 'Put user text in src/locales and render it with t().',
}));
const hexColors = [
  'Literal[value=/#[0-9a-fA-F]{3,8}\\b/]',
  'TemplateElement[value.raw=/#[0-9a-fA-F]{3,8}\\b/]',
].map((selector) => ({ selector, message: 'Use a theme color instead of a hex literal.' }));

const unsupportedClass =
  '/(^|[ :])(fixed|sticky|block|inline|grid|truncate|shadow|ring|blur|transition|animate|divide|space)( |-|$)/';
const nativeDefects = [
  {
    selector: `JSXAttribute[name.name="className"] :matches(Literal[value=${unsupportedClass}], TemplateElement[value.raw=${unsupportedClass}])`,
    message: 'On a phone this class has no effect, or remounts the view when it is toggled.',
  },
  {
    selector:
      'JSXOpeningElement:matches([name.type="JSXMemberExpression"], [name.name=/^(Svg|FlashList|LinearGradient|KeyboardAvoidingView|GestureHandlerRootView)$/]) > JSXAttribute[name.name="className"]',
    message: 'NativeWind ignores className on this component on a phone. Use a View inside it.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a style function on a phone. Use active: classes.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ScrollView|FlashList|FlatList)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
    message: 'Without keyboardShouldPersistTaps, the first tap only closes the keyboard.',
  },
];

function restrictImports(...patternLists) {
  return { 'no-restricted-imports': ['error', { patterns: patternLists.flat() }] };
}

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'server',
    'test-results',
    'src/types/api.ts',
  ]),
  expoConfig,
  {
    rules: {
      ...restrictImports(packageRootImports),
      // These rules parse every imported package to repeat what tsc checks.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { __dirname: 'readonly', __filename: 'readonly', Buffer: 'readonly' },
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      ...restrictImports(packageRootImports, developmentImports),
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'sessionStorage'],
      'no-restricted-properties': ['error', ...unsupportedProperties],
      'no-restricted-syntax': ['error', ...literalText, ...nativeDefects],
    },
  },
  {
    files: ['src/{screens,components}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      ...restrictImports(packageRootImports, developmentImports, apiClientImports),
      'no-restricted-syntax': ['error', ...literalText, ...nativeDefects, ...hexColors],
    },
  },
  {
    files: ['src/{screens,components}/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'src/components/ui/**'],
    rules: restrictImports(
      packageRootImports,
      developmentImports,
      apiClientImports,
      nativeOnlyImports,
    ),
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
