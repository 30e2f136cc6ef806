import { act, renderHook } from '@testing-library/react-native';

import { setAppState } from '@dev/testing/nativeEvents';

import { useCurrentTime } from './useCurrentTime';

const toSeconds = (now) => Math.floor(now / 1000);

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('only a changed value renders again', () => {
  const recordRender = jest.fn();
  renderHook(() => recordRender(useCurrentTime(toSeconds, 100)));
  act(() => jest.advanceTimersByTime(900));
  act(() => jest.advanceTimersByTime(100));
  expect(recordRender.mock.calls).toEqual([[0], [1]]);
});

test('the value is current on foreground, although timers were suspended', async () => {
  const { result } = renderHook(() => useCurrentTime(toSeconds, null));
  jest.setSystemTime(5000);
  await setAppState('active');
  expect(result.current).toBe(5);
});

test('a clock that advances during a render causes no further render', () => {
  const recordRender = jest.fn();
  function selectAndAdvance(now) {
    jest.setSystemTime(now + 1000);
    return toSeconds(now);
  }
  renderHook(() => recordRender(useCurrentTime(selectAndAdvance, null)));
  expect(recordRender.mock.calls).toEqual([[0]]);
});
