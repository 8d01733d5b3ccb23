/** Derives a route's request and response types from the generated OpenAPI schema. */
import type { paths } from '../../../src/api/schema';
import type { Method } from './http';

export type Path = keyof paths;

type Operation<M extends Method, P extends Path> = paths[P][Lowercase<M>];

type JsonContent<Message, Fallback> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : Fallback;

/** The JSON body, or `unknown` for a route without one, such as a multipart upload. */
export type RequestBody<M extends Method, P extends Path> =
  Operation<M, P> extends { requestBody: infer Message }
    ? JsonContent<Message, unknown>
    : unknown;

export type ResponseBody<M extends Method, P extends Path> =
  Operation<M, P> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)], void>
    : never;
