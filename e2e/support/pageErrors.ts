import type { BrowserContext } from '@playwright/test';

// Chromium itself logs these for every refused request and for every request while offline.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Appends the console errors, uncaught exceptions and 500 responses of `context` to `errors`. */
export function recordPageErrors(context: BrowserContext, errors: string[]): void {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(`console.error: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => {
    const error = webError.error();
    errors.push(`uncaught exception: ${error.stack ?? error.message}`);
  });
  context.on('response', (response) => {
    if (response.status() === 500) {
      errors.push(`${response.request().method()} ${response.url()} answered 500`);
    }
  });
}
