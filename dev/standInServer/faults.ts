import { setTimeout } from 'node:timers/promises';

import type { NextFunction, Request, Response } from 'express';

import { HttpError, type ErrorStatus } from './errors';

export type Fault =
  /** Waits, then handles the request. */
  | { type: 'delay'; durationMs: number }
  /** Awaits `run`, then handles the request. For acting at an exact point of an exchange. */
  | { type: 'callback'; run: () => unknown }
  /** Replies with an ErrorResponse and does not handle the request. */
  | { type: 'status'; status: ErrorStatus }
  /** Replies 200 with an HTML page and does not handle the request. */
  | { type: 'captivePortal' }
  /** Closes the connection and does not handle the request. */
  | { type: 'lostRequest' }
  /** Handles the request, then closes the connection without a reply. */
  | { type: 'lostReply' }
  /** Sends the headers and the start of the body, then closes the connection. */
  | { type: 'dropConnection'; afterBytes: number }
  /** Sends the headers and the start of the body, then nothing. */
  | { type: 'stall'; afterBytes: number }
  | { type: 'throttle'; bytesPerSecond: number }
  /** Inverts one byte in the middle of the body. */
  | { type: 'corruptBody' }
  /** Ignores the Range header, so the reply is 200 with the whole archive. */
  | { type: 'noRange' };

export interface FaultTarget {
  method?: 'GET' | 'HEAD' | 'POST' | 'PUT';
  /** The end of the path, such as `/checklist`, or a pattern. */
  path?: string | RegExp;
  /** The number of matching requests to let through first. Defaults to 0. */
  skipCount?: number;
  /** The number of requests that get the fault. Defaults to 1, and can be Infinity. */
  count?: number;
}

const CAPTIVE_PORTAL_PAGE =
  '<!doctype html><title>Free Wi-Fi</title><h1>Accept the terms to connect</h1>';
const THROTTLE_INTERVAL_MS = 100;

interface FaultRule {
  fault: Fault;
  target: FaultTarget;
  matchCount: number;
}

export class FaultInjector {
  private readonly rules = new Set<FaultRule>();

  /** Returns a function that removes the fault. */
  addFault(fault: Fault, target: FaultTarget = {}): () => void {
    const rule = { fault, target, matchCount: 0 };
    this.rules.add(rule);
    return () => this.rules.delete(rule);
  }

  clearFaults(): void {
    this.rules.clear();
  }

  /** Express middleware. Applies the request's faults in the order in which they were added. */
  handleRequest = async (
    request: Request,
    response: Response,
    next: NextFunction,
  ) => {
    for (const fault of this.takeFaults(request)) {
      await applyFault(fault, request, response);
      if (response.writableEnded || request.socket.destroyed) {
        return;
      }
    }
    next();
  };

  private takeFaults(request: Request): Fault[] {
    const faults = [];
    for (const rule of this.rules) {
      if (matchesTarget(request, rule.target)) {
        const { skipCount = 0, count = 1 } = rule.target;
        const index = rule.matchCount++ - skipCount;
        if (index >= 0 && index < count) {
          faults.push(rule.fault);
        }
      }
    }
    return faults;
  }
}

function matchesTarget(
  request: Request,
  { method, path = '' }: FaultTarget,
): boolean {
  const matchesPath =
    typeof path === 'string'
      ? request.path.endsWith(path)
      : path.test(request.path);
  return matchesPath && (method === undefined || method === request.method);
}

async function applyFault(
  fault: Fault,
  request: Request,
  response: Response,
): Promise<unknown> {
  switch (fault.type) {
    case 'delay':
      return setTimeout(fault.durationMs, undefined, { ref: false });
    case 'callback':
      return fault.run();
    case 'status':
      throw new HttpError(fault.status, 'Injected fault');
    case 'captivePortal':
      return response.send(CAPTIVE_PORTAL_PAGE);
    case 'lostRequest':
      return request.socket.destroy();
    case 'lostReply':
      return interceptBody(response, () => request.socket.destroy());
    case 'dropConnection':
      return interceptBody(response, body => {
        response.write(body.subarray(0, fault.afterBytes), () =>
          request.socket.end(),
        );
      });
    case 'stall':
      return interceptBody(response, body =>
        response.write(body.subarray(0, fault.afterBytes)),
      );
    case 'throttle':
      return interceptBody(response, body =>
        sendSlowly(response, body, fault.bytesPerSecond),
      );
    case 'corruptBody':
      return interceptBody(response, body =>
        response.end(invertMiddleByte(body)),
      );
    case 'noRange':
      return delete request.headers.range;
  }
}

/** Passes the body to `sendBody` instead of sending it. Every route ends its reply in one call. */
function interceptBody(
  response: Response,
  sendBody: (body: Buffer) => unknown,
): void {
  const { end } = response;
  response.end = (body?: unknown) => {
    response.end = end;
    sendBody(Buffer.from((body as string | Buffer | undefined) ?? ''));
    return response;
  };
}

async function sendSlowly(
  response: Response,
  body: Buffer,
  bytesPerSecond: number,
) {
  const chunkSize = Math.ceil((bytesPerSecond * THROTTLE_INTERVAL_MS) / 1000);
  for (
    let offset = 0;
    offset < body.length && !response.destroyed;
    offset += chunkSize
  ) {
    await setTimeout(THROTTLE_INTERVAL_MS);
    response.write(body.subarray(offset, offset + chunkSize));
  }
  response.end();
}

function invertMiddleByte(body: Buffer): Uint8Array {
  const middleIndex = Math.floor(body.length / 2);
  return body.map((byte, index) => (index === middleIndex ? ~byte : byte));
}
