// Other tests render without styles. These run NativeWind's native runtime on the compiled CSS.
import { screen } from '@testing-library/react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { StyleSheet } from 'react-native';

import themeColors from '@/constants/themeColors.json';
import { buildMe } from '@dev/testing';
import { compileTailwindCss } from '@dev/testing/nativeStyles';
import { renderApp } from '@dev/testing/renderApp';

const MIN_TARGET_HEIGHT = 44;
const css = compileTailwindCss();

function findHostElements(predicate) {
  return screen.root.findAll((element) => typeof element.type === 'string' && predicate(element));
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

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

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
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
  }).toEqual({ unsupportedClasses: [], ignoredClasses: [], unstyledTexts: [], smallTargets: [] });
});
