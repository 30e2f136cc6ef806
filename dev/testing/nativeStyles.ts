import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';

/** Returns the app's Tailwind CSS for the current platform. */
export function compileTailwindCss(): string {
  const command = [
    require.resolve('tailwindcss/lib/cli'),
    '--input',
    'global.css',
    '--no-autoprefixer',
  ];
  return execFileSync(process.execPath, command, {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'ignore'],
  });
}
