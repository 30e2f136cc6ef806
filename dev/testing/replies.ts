import { AxiosError } from 'axios';

import type { Page } from '@/lib/api';

/** An answer other than a 200 with JSON. */
export class Reply {
  constructor(
    readonly status: number,
    readonly mediaType: string,
    readonly body: string,
  ) {}
}

export function page<Item>(items: Item[], nextCursor: string | null = null): Required<Page<Item>> {
  return { items, nextCursor };
}

/** `members` holds `errors` and any other member of the problem. */
export function problem(status: number, code: string, members: object = {}): Reply {
  const body = { title: code, status, code, detail: code, ...members };
  return new Reply(status, 'application/problem+json', JSON.stringify(body));
}

export function file(mediaType: string, content: string): Reply {
  return new Reply(200, mediaType, content);
}

export function captivePortalPage(): Reply {
  return new Reply(200, 'text/html', '<html><body>Log in to the site network</body></html>');
}

/** Call it in a handler after any side effect to simulate a lost reply. */
export function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function throwTimeout(): never {
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}

/** A promise that the test resolves, for loading states and races. */
export function createDeferred<Value = void>(): {
  promise: Promise<Value>;
  resolve(value: Value): void;
} {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
