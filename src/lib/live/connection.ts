// The app's side of the protocol in docs/live-updates.md.

import { getAccessToken, refreshAccessToken } from '@/lib/api/credentials';
import { getServerUrl } from '@/lib/api/transport';
import type { Services, Socket, Unsubscribe } from '@/types/services';

const PING_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const CLOSE_UNAUTHENTICATED = 4401;

type ServerMessage = { type: 'ready' | 'pong' } | { type: 'changed'; topics: string[] };

export type LiveListeners = {
  /** Changes before this call may have been missed. */
  onReady(): void;
  onChanged(topics: string[]): void;
};

/** The jitter spreads the reconnections of every phone after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket to the server open, reconnecting with backoff, until the result is called. */
export function connectLiveUpdates(
  openSocket: Services['openSocket'],
  listeners: LiveListeners,
): Unsubscribe {
  /** Null between connections. Events of any other socket are ignored. */
  let activeSocket: Socket | null = null;
  /** Fires the next ping, reply timeout or reconnection. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    const socket = activeSocket;
    activeSocket = null;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(): void {
    disconnect();
    replaceTimer(connect, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function sendPing(): void {
    activeSocket?.send(JSON.stringify({ type: 'ping' }));
    replaceTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'changed') listeners.onChanged(message.topics);
    if (message.type === 'ready') listeners.onReady();
    if (message.type === 'ready' || message.type === 'pong') {
      failureCount = 0;
      replaceTimer(sendPing, PING_INTERVAL_MS);
    }
  }

  function connect(): void {
    const accessToken = getAccessToken();
    if (!accessToken) return;
    const socket = openSocket(`${getServerUrl().replace(/^http/, 'ws')}/live`, {
      onOpen() {
        if (socket === activeSocket)
          socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
      },
      onMessage(text) {
        if (socket === activeSocket) handleMessage(JSON.parse(text));
      },
      onClose(code) {
        if (socket !== activeSocket) return;
        scheduleReconnect();
        // A refused refresh signs the user out; after any other failure the next attempt repeats it.
        if (code === CLOSE_UNAUTHENTICATED) refreshAccessToken(accessToken).catch(() => undefined);
      },
    });
    activeSocket = socket;
    replaceTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}
