import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';

// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

const consoleErrors: string[] = [];

// Errors are recorded, not thrown, because React and promise chains would swallow an exception.
// A test that expects an error replaces this function with jest.spyOn(console, 'error').
function recordConsoleError(...messageParts: unknown[]): void {
  consoleErrors.push(format(...messageParts));
}

function setActWarnings(isEnabled: boolean): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: isEnabled });
}

beforeEach(async () => {
  setActWarnings(true);
  console.error = recordConsoleError;
  await AsyncStorage.clear();
});

afterEach(() => {
  // A timer can still update the tree before Testing Library unmounts it.
  setActWarnings(false);
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`console.error was called:\n\n${messages.join('\n\n')}`);
  }
});
