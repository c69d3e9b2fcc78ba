// The app's calls, typed from the backend's OpenAPI document. `npm run types` writes the generated file.
import type { paths } from './openapi.generated';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A pattern such as `/races/{id}`. Values go in `params`, which keeps them out of crash reports. */
export type ApiRoute = keyof paths;

type Operation<M extends Method, R extends ApiRoute> = paths[R][Lowercase<M>];

export type RouteFor<M extends Method> = {
  [R in ApiRoute]: Operation<M, R> extends undefined ? never : R;
}[ApiRoute];

type Json<Content> = { content: { 'application/json': Content } };

type SuccessOf<O> = O extends { responses: { 200: Json<infer Reply> } | { 201: Json<infer Reply> } }
  ? Reply
  : void;

export type ReplyOf<M extends Method, R extends ApiRoute> = SuccessOf<Operation<M, R>>;

type ParamsOf<O> = O extends { parameters: { path: infer Params } } ? { params: Params } : { params?: never };

type QueryOf<O> = O extends { parameters: { query: infer Query } }
  ? { query: Query }
  : O extends { parameters: { query?: infer Query } }
    ? { query?: Query }
    : never;

type BodyOf<O> = O extends { requestBody: Json<infer Body> }
  ? { body: Body }
  : O extends { requestBody?: Json<infer Body> }
    ? { body?: unknown extends Body ? never : Body }
    : never;

export type AddressOf<M extends Method, R extends ApiRoute> = ParamsOf<Operation<M, R>> &
  QueryOf<Operation<M, R>>;

export type InputOf<M extends Method, R extends ApiRoute> = AddressOf<M, R> & BodyOf<Operation<M, R>>;

/** A last argument that may be left out unless the route needs something from it. */
export type LastArgument<Options> = Record<never, never> extends Options ? [Options?] : [Options];

export type ListRoute = {
  [R in RouteFor<'GET'>]: ReplyOf<'GET', R> extends { nextCursor: string | null } ? R : never;
}[RouteFor<'GET'>];

export type ListPage<R extends ListRoute> = ReplyOf<'GET', R> & { nextCursor: string | null };
export type ListItem<R extends ListRoute> =
  ReplyOf<'GET', R> extends { items: (infer Item)[] } ? Item : never;
