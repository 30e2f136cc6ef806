import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

/** Returns one message for each unmet prerequisite. The server itself checks PostgreSQL. */
export async function findMissingPrerequisites(ports: number[]): Promise<string[]> {
  const messages: string[] = [];
  if (spawnSync('go', ['version']).error) {
    messages.push('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl/.');
  }
  for (const port of ports) {
    if (!(await isPortFree(port))) {
      messages.push(
        `Port ${port} is in use. Stop the program that listens on it, or set DEV_PORT to the first of ${ports.length} free ports.`,
      );
    }
  }
  return messages;
}

/** Returns this computer's IPv4 address on the local network, if it has one. */
export function findNetworkAddress(): string | undefined {
  const virtualInterfacePattern = /^(docker|br-|veth|virbr|vmnet|bridge|utun|tun)/;
  return Object.entries(networkInterfaces())
    .filter(([name]) => !virtualInterfacePattern.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
