import { AxiosError, isAxiosError } from 'axios';
import { t } from 'i18next';

import type { Schemas } from './types';

/** The serializable fields of an ApiError. `message` is written for the user. */
export interface ApiFailure extends Readonly<Schemas['ErrorResponse']> {
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
}

export class ApiError extends Error implements ApiFailure {
  readonly status: number | null;
  readonly code: string;

  constructor({ status, code, message }: ApiFailure) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}

export function describeFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) {
    return { status: error.status, code: error.code, message: error.message };
  }
  if (!isAxiosError(error)) {
    return {
      status: null,
      code: 'unexpected',
      message: t('errors.unexpected'),
    };
  }
  if (error.response === undefined) {
    const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
    return { status: null, code, message: t(`errors.${code}`) };
  }
  const { status, data } = error.response;
  // A proxy in front of the API can answer with its own error page.
  return isErrorResponse(data)
    ? { status, code: data.code, message: data.message }
    : { status, code: 'server', message: t('errors.server') };
}

export function isConnectionFailure({ code }: ApiFailure): boolean {
  return code === 'network' || code === 'timeout';
}
