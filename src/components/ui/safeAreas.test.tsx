import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { getStyle, listHostAncestors } from '@dev/testing/hostElements';
import { renderUi } from '@dev/testing/renderUi';

import {
  FloatingAddButton,
  Footer,
  List,
  Screen,
  ScreenContent,
  Sheet,
  showToast,
  TabBar,
  Text,
} from '.';
import { Dialog } from './overlay/Dialog';

// Larger than any fixed padding, which would otherwise pass for an inset.
const insets = { top: 300, bottom: 200, left: 0, right: 0 };
const content = <Text>Content</Text>;
const overlayProps = { visible: true, title: 'Title', onClose: jest.fn() };

/** Returns how many times the views around `element` apply the inset of `edge`. */
function countInsets(element, edge) {
  const paddingName = edge === 'top' ? 'paddingTop' : 'paddingBottom';
  const distance = [element, ...listHostAncestors(element)]
    .map(getStyle)
    .reduce((sum, style) => sum + (style[paddingName] ?? 0) + (style[edge] ?? 0), 0);
  return Math.floor(distance / insets[edge]);
}

function renderInTab(element) {
  renderUi(<BottomTabBarHeightContext value={60}>{element}</BottomTabBarHeightContext>);
}

beforeEach(() => useSafeAreaInsets.mockReturnValue(insets));

test.each([
  ['Screen', <Screen key="screen">{content}</Screen>],
  [
    'Sheet',
    <Sheet key="sheet" {...overlayProps}>
      {content}
    </Sheet>,
  ],
  ['Dialog', <Dialog key="dialog" {...overlayProps} footer={content} />],
])('%s clears the status bar', (_name, element) => {
  renderUi(element);
  expect(countInsets(screen.getByText('Content'), 'top')).toBe(1);
});

describe.each([
  ['ScreenContent', () => <ScreenContent>{content}</ScreenContent>],
  ['Footer', () => <Footer>{content}</Footer>],
  ['List', () => <List items={[]} getKey={String} renderItem={() => null} footer={content} />],
  ['FloatingAddButton', () => <FloatingAddButton label="Content" onPress={jest.fn()} />],
])('%s', (_name, Component) => {
  const getContent = () => screen.queryByText('Content') ?? screen.getByLabelText('Content');

  test('clears the home bar on a pushed screen', () => {
    renderUi(<Component />);
    expect(countInsets(getContent(), 'bottom')).toBe(1);
  });

  test('leaves the home bar to the tab bar on a tab', () => {
    renderInTab(<Component />);
    expect(countInsets(getContent(), 'bottom')).toBe(0);
  });
});

test.each([
  ["a sheet's content", () => <Sheet {...overlayProps}>{content}</Sheet>],
  [
    "a sheet's footer",
    () => (
      <Sheet {...overlayProps} layout="fill" footer={content}>
        <View />
      </Sheet>
    ),
  ],
  [
    "a sheet's list",
    () => (
      <Sheet {...overlayProps} layout="fill">
        <List items={[]} getKey={String} renderItem={() => null} footer={content} />
      </Sheet>
    ),
  ],
  ["a dialog's footer", () => <Dialog {...overlayProps} footer={content} />],
])('%s clears the home bar, on a tab too', (_name, Component) => {
  renderInTab(<Component />);
  expect(countInsets(screen.getByText('Content'), 'bottom')).toBe(1);
});

test('the tab bar clears the home bar', () => {
  const state = { index: 0, routes: [{ key: 'time', name: 'Time' }] };
  renderUi(<TabBar state={state} descriptors={{}} insets={insets} />);
  expect(countInsets(screen.getByRole('tab'), 'bottom')).toBe(1);
});

test('a toast clears both bars', () => {
  renderUi(content);
  act(() => showToast({ message: 'Saved' }));
  const { topOffset, bottomOffset } = screen.UNSAFE_getByType(Toast).props;
  expect(topOffset).toBeGreaterThan(insets.top);
  expect(bottomOffset).toBeGreaterThan(insets.bottom);
});
