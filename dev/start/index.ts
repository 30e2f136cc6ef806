// Starts the development server, the phone's bundler and the browser preview, until Ctrl-C.
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently, { type CloseEvent } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';

import { findMissingPrerequisites, findNetworkAddress } from './prerequisites';

const repositoryRoot = path.resolve(__dirname, '../..');

const apiPort = Number(process.env.DEV_PORT ?? 8080);
// The preview calls the API on the port before its own.
const previewPort = apiPort + 1;
const bundlerPort = apiPort + 2;

const host = process.env.DEV_HOST ?? findNetworkAddress() ?? 'localhost';
const apiUrl = `http://${host}:${apiPort}`;
const previewUrl = `http://localhost:${previewPort}`;
const phoneUrl = `exp://${host}:${bundlerPort}`;

async function waitForUrl(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    await sleep(250);
  }
}

async function printInstructionsWhenReady(): Promise<void> {
  await waitForUrl(`http://127.0.0.1:${apiPort}/readyz`);
  await waitForUrl(`http://localhost:${previewPort}/status`);
  await waitForUrl(`http://127.0.0.1:${bundlerPort}/status`);
  console.log(`
${renderUnicodeCompact(phoneUrl, { border: 2 })}

Sitehour is running. Sign in with a demo login listed above.

  Phone    Join this computer's network and scan the code with Expo Go, or open ${phoneUrl}
  Browser  ${previewUrl}
  API      ${apiUrl}

Press Ctrl-C to stop.
`);
}

function startProcesses(): Promise<CloseEvent[]> {
  // Arguments after `npm run dev --`, such as -reset, go to the server.
  const serverFlags = [
    `-listen 0.0.0.0:${apiPort} -origin ${previewUrl}`,
    ...process.argv.slice(2),
  ];
  return concurrently(
    [
      {
        name: 'server',
        command: `go run ./dev ${serverFlags.join(' ')}`,
        cwd: path.join(repositoryRoot, 'server'),
      },
      {
        name: 'phone',
        command: `expo start --go --port ${bundlerPort}`,
        cwd: repositoryRoot,
        env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      },
      {
        name: 'preview',
        command: `expo start --localhost --port ${previewPort}`,
        cwd: path.join(repositoryRoot, 'dev/preview'),
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
  ).result;
}

async function runDevelopment(): Promise<number> {
  const messages = await findMissingPrerequisites([apiPort, previewPort, bundlerPort]);
  if (messages.length > 0) {
    console.error(messages.join('\n'));
    return 1;
  }

  console.log('Starting Sitehour. The first start compiles the server and takes a few minutes.');
  void printInstructionsWhenReady();
  return startProcesses().then(
    () => 0,
    ([firstClose]: CloseEvent[]) => {
      console.error(`\nSitehour stopped: see the [${firstClose?.command.name}] lines above.`);
      return 1;
    },
  );
}

void runDevelopment().then((exitCode) => process.exit(exitCode));
