import { onlineManager } from '@tanstack/react-query';
import {
  AxiosError,
  create,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { ApiError, type Problem } from '@/lib/errors/ApiError';
import { getLanguage } from '@/lib/i18n';
import type { ServerConnection } from '@/types/services';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

const http = create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
  // Arrays become repeated parameters: status=a&status=b.
  paramsSerializer: { indexes: null },
});

export function configureTransport({ baseUrl, adapter }: ServerConnection): void {
  http.defaults.baseURL = baseUrl;
  if (adapter) http.defaults.adapter = adapter;
}

export function getServerUrl(): string {
  return http.defaults.baseURL ?? '';
}

export function getMediaType(response: AxiosResponse): string {
  const [mediaType = ''] = String(response.headers['content-type'] ?? '').split(';');
  return mediaType.trim().toLowerCase();
}

function readProblem(response: AxiosResponse): Problem | undefined {
  if (getMediaType(response) !== 'application/problem+json') return undefined;
  try {
    const isBinary = response.config.responseType === 'arraybuffer';
    const body = isBinary ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
    return typeof body?.code === 'string' ? body : undefined;
  } catch {
    // A truncated body is not a refusal.
    return undefined;
  }
}

/** False for a 2xx that the API cannot have sent: a captive portal's page or truncated JSON. */
function isApiSuccess(response: AxiosResponse): boolean {
  if (response.status === 204) return true;
  if (response.status < 200 || response.status > 299) return false;
  const mediaType = getMediaType(response);
  if (response.config.responseType === 'arraybuffer') return mediaType !== 'text/html';
  return mediaType === 'application/json' && typeof response.data === 'object';
}

function createResponseError(response: AxiosResponse, label: string): ApiError {
  const { status } = response;
  const problem = readProblem(response);
  const message = `${label} answered ${status} ${problem?.code ?? getMediaType(response)}`;
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return new ApiError('unavailable', message, { status, problem });
  }
  return new ApiError(problem ? 'refused' : 'unreachable', message, { status, problem });
}

function createConnectionError(cause: unknown, label: string): ApiError {
  if (!onlineManager.isOnline()) return new ApiError('offline', `${label} failed while offline`);
  if (isAxiosError(cause) && cause.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', `${label} timed out after ${cause.config?.timeout} ms`);
  }
  return new ApiError('unreachable', `${label} got no answer`, { cause });
}

/**
 * Sends one request and returns the API's successful response, or throws an ApiError. It is sent
 * even when the phone reports no connection: that report can be stale, and without a link the
 * request fails at once.
 */
export async function sendRequest(
  config: AxiosRequestConfig,
  accessToken?: string,
): Promise<AxiosResponse> {
  const label = `${config.method?.toUpperCase()} ${config.url}`;
  const headers = {
    ...config.headers,
    'Accept-Language': getLanguage(),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  const wasOffline = !onlineManager.isOnline();
  const response = await http.request({ ...config, headers }).catch((cause: unknown) => {
    throw isCancel(cause) ? cause : createConnectionError(cause, label);
  });
  if (!isApiSuccess(response)) throw createResponseError(response, label);
  if (wasOffline) onlineManager.setOnline(true);
  return response;
}
