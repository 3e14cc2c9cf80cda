import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import type { components } from '@/api/generated';

const ERROR_CODES = {
  400: 'invalid_sign_in_link',
  401: 'unauthorized',
  403: 'membership_required',
  404: 'not_found',
  412: 'checklist_changed',
  413: 'payload_too_large',
  416: 'requested_range_not_satisfiable',
  422: 'invalid_request',
  428: 'precondition_required',
  429: 'rate_limited',
  500: 'internal_error',
  502: 'bad_gateway',
  503: 'service_unavailable',
  504: 'gateway_timeout',
};

export type ErrorStatus = keyof typeof ERROR_CODES;

export class HttpError extends Error {
  constructor(
    readonly status: ErrorStatus,
    message: string,
  ) {
    super(message);
  }
}

/** The statuses that the real server has for the failures of Express's body parser. */
const BODY_PARSER_STATUSES: Record<string, ErrorStatus> = {
  'entity.too.large': 413,
  'entity.parse.failed': 422,
};

function convertToHttpError(error: Error & { type?: string }): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return new HttpError(422, z.prettifyError(error));
  }
  return new HttpError(
    BODY_PARSER_STATUSES[error.type ?? ''] ?? 500,
    error.message,
  );
}

export const handleError: ErrorRequestHandler = (
  error: Error,
  _,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, message } = convertToHttpError(error);
  const body: components['schemas']['ErrorResponse'] = {
    code: ERROR_CODES[status],
    message,
  };
  response.status(status).json(body);
};
