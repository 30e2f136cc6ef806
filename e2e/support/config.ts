import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { apiPort, apiUrl, previewPort, previewUrl } from './addresses';

export const repositoryRoot = path.resolve(__dirname, '../..');

// The headless shell draws no browser window, which saves over a second for each test.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

/** Returns the settings that flows and screenshots share. Each run recreates its database. */
export function createBaseConfig({ hasDemoFirm }: { hasDemoFirm: boolean }): PlaywrightTestConfig {
  const serverFlags = [
    `-listen 127.0.0.1:${apiPort}`,
    `-origin ${previewUrl}`,
    `-database sitehour_e2e_${apiPort}`,
    '-reset',
    ...(hasDemoFirm ? [] : ['-empty']),
  ];
  return {
    outputDir: path.join(repositoryRoot, 'test-results'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: previewUrl,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'en-GB',
      colorScheme: 'light',
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
      },
    },
    webServer: [
      {
        name: 'server',
        command: `go run ./dev ${serverFlags.join(' ')}`,
        cwd: path.join(repositoryRoot, 'server'),
        url: `${apiUrl}/readyz`,
        // The first run compiles the server and its dependencies.
        timeout: 600_000,
      },
      {
        name: 'preview',
        command: `npx sirv dev/preview/dist --single --quiet --maxage 3600 --host 127.0.0.1 --port ${previewPort}`,
        cwd: repositoryRoot,
        url: previewUrl,
      },
    ],
  };
}
