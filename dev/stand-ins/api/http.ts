import type { Schemas } from '../../../src/api/types';

export type Method = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

export interface RouteRequest<Body> {
  /** The values of the path's `{placeholders}`. */
  pathParams: Record<string, string>;
  query: Record<string, string>;
  body: Body;
}

export interface AuthenticatedRequest<Body> extends RouteRequest<Body> {
  user: Schemas['UserProfile'];
}

/** Throw it from a route to answer with the API's `{code, message}` error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const SWITCHABLE_ERRORS = {
  404: new HttpError(404, 'not_found', 'This record is not available to you.'),
  409: new HttpError(409, 'stale_version', 'Changed by someone else.'),
  422: new HttpError(422, 'rule_violation', 'This action is not allowed.'),
  500: new HttpError(
    500,
    'internal_error',
    'The server could not complete the request.',
  ),
};

/** The version counter: rejects a write that carries a stale `version`, else increments it. */
export function incrementVersion(
  record: { version: number },
  requestVersion: number,
): void {
  if (requestVersion !== record.version) {
    throw SWITCHABLE_ERRORS[409];
  }
  record.version += 1;
}

/** Returns the placeholder values of `path`, or null when it does not match `template`. */
export function matchPath(
  template: string,
  path: string,
): Record<string, string> | null {
  const pattern = new RegExp(
    `^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  );
  const match = pattern.exec(path);
  return match && { ...match.groups };
}
