import type { IncomingHttpHeaders } from 'node:http';

import type { RequestHandler } from 'express';

export interface LoggedRequest {
  method: string;
  path: string;
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
  /** The parsed JSON body, if there is one. */
  body: unknown;
  /** Null until the reply's headers are sent. */
  readonly status: number | null;
  /** The reply's Content-Length. */
  readonly responseSize: number;
}

/** Returns middleware that appends each request to `requests` on arrival. */
export function createRequestLogger(requests: LoggedRequest[]): RequestHandler {
  return (request, response, next) => {
    requests.push({
      method: request.method,
      path: request.path,
      headers: { ...request.headers },
      body: request.body,
      get status() {
        return response.headersSent ? response.statusCode : null;
      },
      get responseSize() {
        return Number(response.get('Content-Length') ?? 0);
      },
    });
    next();
  };
}
