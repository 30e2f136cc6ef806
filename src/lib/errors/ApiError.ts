export type ApiErrorKind =
  /** The server answered a 4xx problem: the same request would be refused again. */
  | 'refused'
  /** The request failed while the phone reported no connection. */
  | 'offline'
  | 'timeout'
  /** No answer, or an answer that is not the API's, such as a captive portal's page. */
  | 'unreachable'
  /** A 5xx or a 429. */
  | 'unavailable'
  /** The session ended or another account signed in; the request may or may not have applied. */
  | 'sessionEnded';

export type FieldError = { field: string; code: string };

/** An RFC 9457 body. Operations may add members of their own. */
export type Problem = { code: string; detail?: string; errors?: FieldError[] } & Record<
  string,
  unknown
>;

type Details = { status?: number; problem?: Problem; cause?: unknown };

/** The error of every failed API call. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly problem?: Problem;

  constructor(kind: ApiErrorKind, message: string, { status, problem, cause }: Details = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.problem = problem;
  }

  get code(): string | undefined {
    return this.problem?.code;
  }

  get fieldErrors(): FieldError[] {
    return this.problem?.errors ?? [];
  }
}

/** True when the server refused the request, with `code` if given. Any other error is retryable. */
export function isRefusal(error: unknown, code?: string): error is ApiError & { code: string } {
  return error instanceof ApiError && error.kind === 'refused' && (!code || error.code === code);
}

export function isForbidden(error: unknown): boolean {
  return isRefusal(error) && error.status === 403;
}

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'offline';
}
