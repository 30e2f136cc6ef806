// Other tests render without styles. These run NativeWind's native runtime on the compiled CSS.
import { screen } from '@testing-library/react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import themeColors from '@/constants/themeColors.json';
import { buildMe } from '@dev/testing';
import { findHostElements, getStyle, listHostAncestors } from '@dev/testing/hostElements';
import { compileTailwindCss, listSourceClassNames } from '@dev/testing/nativeStyles';
import { renderApp } from '@dev/testing/renderApp';

const MIN_TARGET_HEIGHT = 44;
const COMPILER_OPTIONS = { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] };
const css = compileTailwindCss();

function getName({ type, props }) {
  return `${type} ${props.accessibilityLabel ?? props['aria-label'] ?? props.children}`;
}

function isControl({ type, props }) {
  return type === 'TextInput' || Boolean(props.onResponderGrant && props.role);
}

/** The test renderer has no layout, so only a declared height can be judged. */
function hasSmallTarget(element) {
  const { height, minHeight } = getStyle(element);
  return isControl(element) && (height ?? minHeight) < MIN_TARGET_HEIGHT;
}

function lacksTextStyle(element) {
  const { color, fontFamily, fontSize } = getStyle(element);
  return element.type === 'Text' && !(color && fontFamily && fontSize);
}

/** True when a line at the largest text size is higher than a view of fixed height around it. */
function isClippedWhenEnlarged(element) {
  const { allowFontScaling, maxFontSizeMultiplier = Infinity } = element.props;
  if (element.type !== 'Text' || allowFontScaling === false) return false;
  const lineHeight = getStyle(element).lineHeight * maxFontSizeMultiplier;
  return [element, ...listHostAncestors(element)].some(
    (view) => getStyle(view).height < lineHeight,
  );
}

/** A class that sets a variable or animates remounts its view when it is toggled. */
function isSafeRuleSet(ruleSet) {
  return Boolean(ruleSet) && !ruleSet.warnings?.length && !ruleSet.variables && !ruleSet.animation;
}

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, COMPILER_OPTIONS);
});

test('every class in src compiles to a native style', () => {
  const { rules } = cssToReactNativeRuntime(css, COMPILER_OPTIONS);
  const classNames = listSourceClassNames().filter((className) => !className.startsWith('web:'));

  expect(classNames).toEqual(expect.arrayContaining(['flex-1', 'bg-brand-fill', 'border-muted']));
  expect(classNames.filter((className) => !isSafeRuleSet(rules[className]))).toEqual([]);
});

test("a control's classes become styles, with the theme's color", async () => {
  await renderApp({ me: null });
  const button = await screen.findByRole('button', { name: 'Sign in' });

  expect(isControl(button)).toBe(true);
  expect(getStyle(button)).toMatchObject({ minHeight: 52, borderRadius: 16 });
  expect(getStyle(screen.getByLabelText('Password')).color).toBe(themeColors.light.foreground);
});

test.each([
  ['forgot-password', null],
  ['time', 'owner'],
  ['time?tab=week', 'owner'],
  ['manage', 'owner'],
  ['admin', 'owner'],
  ['project-editor', 'owner'],
  ['profile', 'owner'],
])('%s has native styles', async (path, access) => {
  await renderApp({ path, me: access && buildMe(access) });
  await screen.findAllByRole('heading');

  expect({
    unsupportedClasses: [...getWarnings().keys()],
    ignoredClasses: findHostElements(({ props }) => props.className).map(getName),
    unstyledTexts: findHostElements(lacksTextStyle).map(getName),
    smallTargets: findHostElements(hasSmallTarget).map(getName),
    clippedLargeTexts: findHostElements(isClippedWhenEnlarged).map(getName),
  }).toEqual({
    unsupportedClasses: [],
    ignoredClasses: [],
    unstyledTexts: [],
    smallTargets: [],
    clippedLargeTexts: [],
  });
});
