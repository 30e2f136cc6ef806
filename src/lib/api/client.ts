import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError } from '@/lib/errors/ApiError';
import { useSessionStore } from '@/store/session';
import type { DownloadedFile } from '@/types/services';

import { translateAnonymizedNames } from './anonymizedNames';
import { sendAuthenticatedRequest } from './credentials';
import { getMediaType, sendRequest } from './transport';
import type {
  CommonOptions,
  ItemOf,
  ListRoute,
  Method,
  OptionsArgument,
  Page,
  ParameterOptions,
  RequestOptions,
  ResponseOf,
  Route,
} from './types';

const TRANSFER_TIMEOUT_MS = 120_000;
const MAX_PAGE_SIZE = 200;

const PUBLIC_ROUTES: string[] = [
  '/auth/login',
  '/auth/accept-invite',
  '/auth/password-reset',
  '/auth/password-reset/confirm',
] satisfies Route<'post'>[];

/** The options of any route, after the exported signatures have checked them. */
export type UntypedOptions = CommonOptions & { path?: unknown; query?: unknown; body?: unknown };

function buildUrl(route: string, path: unknown): string {
  return route.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String((path as Record<string, unknown>)[name])),
  );
}

async function sendApiRequest(
  method: Method,
  route: string,
  { path, query, body, signal, accountId }: UntypedOptions = {},
  overrides: AxiosRequestConfig = {},
): Promise<AxiosResponse> {
  if (accountId && accountId !== useSessionStore.getState().me?.id) {
    throw new ApiError('sessionEnded', `accountId ${accountId} is not the signed-in account`);
  }
  const url = buildUrl(route, path);
  const config = { method, url, params: query, data: body, signal, ...overrides };
  if (PUBLIC_ROUTES.includes(route)) return sendRequest(config);
  const response = await sendAuthenticatedRequest(config);
  if (config.responseType !== 'arraybuffer') translateAnonymizedNames(response.data);
  return response;
}

type JsonCall<M extends Method> = <R extends Route<M>>(
  route: R,
  ...options: OptionsArgument<RequestOptions<M, R>>
) => Promise<ResponseOf<M, R>>;

function createJsonCall<M extends Method>(method: M): JsonCall<M> {
  return async (route, ...[options]) => {
    const response = await sendApiRequest(method, route, options as UntypedOptions);
    return response.status === 204 ? undefined : response.data;
  };
}

/** Fetches the page at `cursor`, or the first page. */
export async function getPage<R extends ListRoute>(
  route: R,
  options: UntypedOptions,
  cursor?: string,
): Promise<Page<ItemOf<R>>> {
  const query = { ...(options.query as object), cursor };
  return (await sendApiRequest('get', route, { ...options, query })).data;
}

/** Fetches every page. For lists that are small by nature, such as one employee's week. */
async function getAll<R extends ListRoute>(
  route: R,
  ...[options]: OptionsArgument<ParameterOptions<'get', R>>
): Promise<ItemOf<R>[]> {
  const untypedOptions: UntypedOptions = options ?? {};
  const query = { limit: MAX_PAGE_SIZE, ...(untypedOptions.query as object) };
  const items: ItemOf<R>[] = [];
  let cursor: string | undefined;
  do {
    const page = await getPage(route, { ...untypedOptions, query }, cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

type UploadOptions = {
  /** From `useServices().files.createFormData`. */
  form: FormData;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
};

async function upload<R extends Route<'post'>>(
  route: R,
  { form, onProgress, ...options }: ParameterOptions<'post', R> & UploadOptions,
): Promise<ResponseOf<'post', R>> {
  const response = await sendApiRequest('post', route, options as UntypedOptions, {
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}

/** Returns a file for `useServices().files.share`, named `fileName`. */
async function download<R extends Route<'get'>>(
  route: R,
  { fileName, ...options }: ParameterOptions<'get', R> & { fileName: string },
): Promise<DownloadedFile> {
  const response = await sendApiRequest('get', route, options as UntypedOptions, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const bytes = new Uint8Array(response.data as ArrayBuffer);
  return { name: fileName, mimeType: getMediaType(response), bytes };
}

/** The API, typed by the OpenAPI file. Every call rejects with an ApiError. */
export const api = {
  get: createJsonCall('get'),
  post: createJsonCall('post'),
  put: createJsonCall('put'),
  patch: createJsonCall('patch'),
  delete: createJsonCall('delete'),
  getAll,
  upload,
  download,
};
