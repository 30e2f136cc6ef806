import type { components, paths } from '@/types/api';

/** A schema of the OpenAPI file: `Schema<'Project'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes that have an operation for method `M`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends keyof paths> = NonNullable<paths[R][M]>;

type Json<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type ParametersOf<M extends Method, R extends keyof paths> =
  Operation<M, R> extends { parameters: infer P extends { path?: unknown; query?: unknown } }
    ? Pick<P, 'path' | 'query'>
    : never;

export type QueryOf<R extends Route<'get'>> = NonNullable<ParametersOf<'get', R>['query']>;

export type BodyOf<M extends Method, R extends keyof paths> =
  Operation<M, R> extends { requestBody?: infer Body } ? Json<Body> : never;

export type ResponseOf<M extends Method, R extends keyof paths> =
  Operation<M, R> extends { responses: infer Responses }
    ? Json<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type CommonOptions = {
  signal?: AbortSignal;
  /** Sends the request only while this employee is signed in. For stored work, like the queue. */
  accountId?: string;
};

export type ParameterOptions<M extends Method, R extends keyof paths> = ParametersOf<M, R> &
  CommonOptions;

export type RequestOptions<M extends Method, R extends keyof paths> = ParameterOptions<M, R> &
  (undefined extends BodyOf<M, R> ? { body?: BodyOf<M, R> } : { body: BodyOf<M, R> });

/** Makes the options argument optional when it has no required member. */
export type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

export type Page<Item> = { items: Item[]; nextCursor?: string | null };

/** The GET routes that answer a page. */
export type ListRoute = {
  [R in Route<'get'>]: ResponseOf<'get', R> extends Page<unknown> ? R : never;
}[Route<'get'>];

export type ItemOf<R extends ListRoute> =
  ResponseOf<'get', R> extends Page<infer Item> ? Item : never;
