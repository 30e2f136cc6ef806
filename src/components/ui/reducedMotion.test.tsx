import { act, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { listHostAncestors } from '@dev/testing/hostElements';
import { renderUi } from '@dev/testing/renderUi';

import { Sheet, showToast, SkeletonGroup, Text } from '.';
import { SlidingIndicator } from './layout/SlidingIndicator';

// Reanimated reads the system's setting from this global, once, when it loads.
jest.mock('react-native-reanimated', () => {
  global._REANIMATED_IS_REDUCED_MOTION = true;
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  return reanimated;
});

const TWO_FRAMES_MS = 34;
const content = <Text>Content</Text>;

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function listAnimatedStyles() {
  return listHostAncestors(screen.getByText('Content', { includeHiddenElements: true }))
    .filter(({ props }) => props.jestAnimatedStyle)
    .map((element) => getAnimatedStyle(element));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sheet opens without sliding', () => {
  renderUi(
    <Sheet title="Entry" visible onClose={jest.fn()}>
      {content}
    </Sheet>,
  );
  advanceTime(TWO_FRAMES_MS);
  const transforms = listAnimatedStyles().flatMap(({ transform }) => transform ?? []);
  expect(transforms).toEqual([{ translateY: 0 }, { translateY: 0 }]);
});

test("a tab's indicator moves without a spring", () => {
  const createIndicator = (index) => (
    <SlidingIndicator weights={[1, 1]} index={index}>
      {content}
    </SlidingIndicator>
  );
  renderUi(createIndicator(0));
  screen.rerender(createIndicator(1));
  advanceTime(TWO_FRAMES_MS);
  expect(listAnimatedStyles()).toMatchObject([{ left: '50%' }]);
});

test('a skeleton does not pulse', () => {
  renderUi(<SkeletonGroup>{content}</SkeletonGroup>);
  advanceTime(400);
  expect(listAnimatedStyles()).toMatchObject([{ opacity: 1 }]);
});

test('a toast appears without a spring', () => {
  const startSpring = jest.spyOn(Animated, 'spring');
  renderUi(content);
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(startSpring).not.toHaveBeenCalled();
});
