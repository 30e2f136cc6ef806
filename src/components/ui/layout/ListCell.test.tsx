import { screen } from '@testing-library/react-native';

import { listHostAncestors } from '@dev/testing/hostElements';
import { renderUi } from '@dev/testing/renderUi';

import { List, Text } from '..';
import { ListCell } from './ListCell';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 75 } } };

function createList(names) {
  return <List items={names} getKey={String} renderItem={(name) => <Text>{name}</Text>} />;
}

/** Returns the handler that a native layout event for the row of `text` would call. */
function getLayoutHandler(text) {
  return listHostAncestors(screen.getByText(text)).find(({ props }) => props.onLayout).props
    .onLayout;
}

test('a layout event of a removed row does not throw', () => {
  renderUi(createList(['Ana', 'Jonas']));
  const reportLayout = getLayoutHandler('Jonas');
  screen.rerender(createList(['Ana']));
  expect(() => reportLayout(layoutEvent)).not.toThrow();
});

test('a layout event of a recycled cell reaches its current row', () => {
  const [onPreviousLayout, onCurrentLayout] = [jest.fn(), jest.fn()];
  const createCell = (onLayout) => (
    <ListCell onLayout={onLayout}>
      <Text>Row</Text>
    </ListCell>
  );
  renderUi(createCell(onPreviousLayout));
  const reportLayout = getLayoutHandler('Row');
  screen.rerender(createCell(onCurrentLayout));
  reportLayout(layoutEvent);
  expect([onPreviousLayout.mock.calls, onCurrentLayout.mock.calls]).toEqual([[], [[layoutEvent]]]);
});
