import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Animated, NativeModules } from 'react-native';

import { PICKER_TEST_ID } from './DateTimePicker';

// TanStack Query notifies components from a timer. A real one fires only while Testing Library
// waits, possibly in an asynchronous act(), which a second act() would end before it has flushed.
notifyManager.setNotifyFunction((notify) => {
  const hasFakeTimers = 'clock' in setTimeout;
  if (hasFakeTimers) void act(notify);
  else notify();
});

// The preset ends native animations from a timer too, and the tab view then sets state.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(() => undefined);

// On Android the toast's spring runs in JavaScript and would set state on every frame.
jest.spyOn(Animated, 'spring').mockImplementation((value, { toValue }) => ({
  start: () => (value as Animated.Value).setValue(toValue as number),
  stop: () => undefined,
  reset: () => undefined,
}));

/** React Native throws on text outside `Text`, which the test renderer and browsers accept. */
function assertNoBareText(node: ReturnType<typeof screen.toJSON>): void {
  for (const element of [node ?? []].flat()) {
    if (element.type === 'Text') continue;
    for (const child of element.children ?? []) {
      if (typeof child !== 'string') assertNoBareText(child);
      else if (child) throw new Error(`The text "${child}" is a child of <${element.type}>`);
    }
  }
}

async function runAction(action: () => void): Promise<void> {
  await act(async () => action());
  assertNoBareText(screen.toJSON());
}

/** Lets storage reads and immediate answers of the test server reach the screen. */
export async function flushUpdates(): Promise<void> {
  await runAction(() => undefined);
}

/** Presses the button with this accessible name, once it is on screen. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
}

/** Opens the date or time field with this label and confirms `value`. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  await runAction(() => fireEvent.changeText(screen.getByTestId(PICKER_TEST_ID), value));
}
