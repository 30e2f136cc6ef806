import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError, isRefusal } from '@/lib/errors/ApiError';
import type { Tokens } from '@/types/services';

import { sendRequest } from './transport';

type CredentialListeners = {
  /** Awaited before the new tokens are used, since using them invalidates the stored ones. */
  onRotated(tokens: Tokens): Promise<void>;
  onRefreshRefused(): Promise<void>;
};

/** One sign-in. Its identity ties a request to the account that began it. */
type Credentials = CredentialListeners & { tokens: Tokens; pendingRefresh?: Promise<void> };

let activeCredentials: Credentials | null = null;

export function setCredentials(tokens: Tokens, listeners: CredentialListeners): void {
  activeCredentials = { ...listeners, tokens };
}

/** Fails every request in flight and returns the tokens that were in use. */
export function clearCredentials(): Tokens | undefined {
  const tokens = activeCredentials?.tokens;
  activeCredentials = null;
  return tokens;
}

function assertActive(credentials: Credentials | null): asserts credentials is Credentials {
  if (!credentials || credentials !== activeCredentials) {
    throw new ApiError('sessionEnded', 'The session that began the request has ended');
  }
}

async function requestTokens({ refreshToken }: Tokens): Promise<Tokens> {
  const response = await sendRequest({
    method: 'post',
    url: '/auth/refresh',
    data: { refreshToken },
  });
  return response.data;
}

async function rotateTokens(credentials: Credentials): Promise<void> {
  try {
    const tokens = await requestTokens(credentials.tokens);
    assertActive(credentials);
    await credentials.onRotated(tokens);
    credentials.tokens = tokens;
  } catch (error) {
    assertActive(credentials);
    if (!isRefusal(error)) throw error;
    await credentials.onRefreshRefused();
    throw new ApiError('sessionEnded', `POST /auth/refresh was refused with ${error.code}`);
  }
}

/** Replaces `rejectedToken`. Concurrent callers share one refresh, and late ones reuse its result. */
async function replaceAccessToken(credentials: Credentials, rejectedToken: string): Promise<void> {
  if (credentials.tokens.accessToken !== rejectedToken) return;
  credentials.pendingRefresh ??= rotateTokens(credentials).finally(() => {
    credentials.pendingRefresh = undefined;
  });
  await credentials.pendingRefresh;
}

/** Returns null for a 401. */
async function sendOnce(
  credentials: Credentials,
  config: AxiosRequestConfig,
): Promise<AxiosResponse | null> {
  assertActive(credentials);
  try {
    const response = await sendRequest(config, credentials.tokens.accessToken);
    assertActive(credentials);
    return response;
  } catch (error) {
    assertActive(credentials);
    if (isRefusal(error) && error.status === 401) return null;
    throw error;
  }
}

/** Sends a request as the signed-in account, with one refresh and one repeat after a 401. */
export async function sendAuthenticatedRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const credentials = activeCredentials;
  assertActive(credentials);
  const { accessToken } = credentials.tokens;
  const response = await sendOnce(credentials, config);
  if (response) return response;

  await replaceAccessToken(credentials, accessToken);
  const repeatedResponse = await sendOnce(credentials, config);
  if (repeatedResponse) return repeatedResponse;
  throw new ApiError('sessionEnded', `${config.url} answered 401 after a refresh`, { status: 401 });
}

/** For connections that do not use the API client, such as the WebSocket. */
export function getAccessToken(): string | null {
  return activeCredentials?.tokens.accessToken ?? null;
}

/** Renews the access token after the server rejected `rejectedToken` on such a connection. */
export async function refreshAccessToken(rejectedToken: string): Promise<void> {
  const credentials = activeCredentials;
  assertActive(credentials);
  await replaceAccessToken(credentials, rejectedToken);
}

/** Ends the server session of `tokens`, which are no longer the active credentials. */
export async function revokeTokens(tokens: Tokens): Promise<void> {
  const config = { method: 'post', url: '/auth/logout' };
  try {
    await sendRequest(config, tokens.accessToken);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await sendRequest(config, (await requestTokens(tokens)).accessToken);
  }
}
