import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { BodyOf, Method, ResponseOf, Route } from '@/lib/api/types';
import type { Me } from '@/store/session';
import type { Tokens } from '@/types/services';

import { buildMe } from './fixtures';
import { registerDefaultHandlers } from './handlers';
import { problem, Reply } from './replies';

export type TestRequest<Body = unknown> = {
  method: Method;
  url: string;
  /** The values of the route's `{name}` segments. */
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  headers: Record<string, unknown>;
};

type Handler<Body, Response> = (
  request: TestRequest<Body>,
) => Response | Reply | Promise<Response | Reply>;

type Registration = { method: Method; route: string; handler: Handler<never, unknown> };

function matchRoute(route: string, url: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

function toReply(result: unknown): Reply {
  if (result instanceof Reply) return result;
  if (result === undefined) return new Reply(204, '', '');
  return new Reply(200, 'application/json', JSON.stringify(result));
}

/** An in-memory API for component tests: routes, tokens and recorded requests, no business rules. */
export class TestServer {
  /** The answer of `GET /me`: a profile, or the code of its 404. */
  me: Me | 'firm_setup_required' | 'profile_not_found' = buildMe();

  private readonly requests: TestRequest[] = [];
  private readonly registrations: Registration[] = [];
  private readonly accessTokens = new Set<string>();
  private readonly refreshTokens = new Set<string>();
  private tokenCount = 0;

  /** Registers the handler of a route, in place of any earlier one. */
  on<M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    handler: Handler<BodyOf<M, R>, ResponseOf<M, R>>,
  ): this {
    this.registrations.unshift({ method, route, handler });
    return this;
  }

  getRequests<M extends Method, R extends Route<M>>(
    method: M,
    route: R,
  ): TestRequest<BodyOf<M, R>>[] {
    return this.requests.filter(
      (request) => request.method === method && matchRoute(route, request.url),
    ) as TestRequest<BodyOf<M, R>>[];
  }

  issueTokens(): Tokens {
    this.tokenCount += 1;
    const accessToken = `access-${this.tokenCount}`;
    const refreshToken = `refresh-${this.tokenCount}`;
    this.accessTokens.add(accessToken);
    this.refreshTokens.add(refreshToken);
    return { accessToken, refreshToken };
  }

  hasRefreshToken(refreshToken: string): boolean {
    return this.refreshTokens.has(refreshToken);
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  endSessions(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  /** The axios adapter. */
  async handle(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { status, mediaType, body } = toReply(await this.dispatch(config));
    const data =
      config.responseType === 'arraybuffer' ? new TextEncoder().encode(body).buffer : body;
    return { status, statusText: '', headers: { 'content-type': mediaType }, data, config };
  }

  private dispatch(config: InternalAxiosRequestConfig): unknown {
    const request: TestRequest = {
      method: config.method as Method,
      url: config.url ?? '',
      path: {},
      query: JSON.parse(JSON.stringify(config.params ?? {})),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);

    const token = config.headers.get('Authorization')?.toString().replace('Bearer ', '');
    if (token && !this.accessTokens.has(token)) return problem(401, 'unauthenticated');

    const matches = this.registrations.filter(
      ({ method, route }) => method === request.method && matchRoute(route, request.url),
    );
    // `/tasks/progress` takes precedence over `/tasks/{id}`.
    const registration = matches.find(({ route }) => route === request.url) ?? matches[0];
    if (!registration) return problem(501, 'no_test_handler');
    request.path = matchRoute(registration.route, request.url) ?? {};
    return registration.handler(request as TestRequest<never>);
  }
}

/** Returns a server with each area's default handlers. A route without a handler answers 501. */
export function createServer(): TestServer {
  const server = new TestServer();
  registerDefaultHandlers(server);
  return server;
}
