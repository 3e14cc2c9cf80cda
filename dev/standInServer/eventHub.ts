import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';
import { z } from 'zod';

import type { components } from '@/api/generated';

import type { Account, AccountStore } from './accountStore';

type Schemas = components['schemas'];
type ServerEvent =
  Schemas['EditionPublishedEvent'] | Schemas['ChecklistChangedEvent'];

const UNAUTHORIZED_CLOSE_CODE = 4401;

const authenticationSchema = z.object({
  accessToken: z.string(),
}) satisfies z.ZodType<Schemas['AuthenticationMessage']>;

/** The `/events` WebSocket. */
export class EventHub {
  private readonly accessTokens = new Map<WebSocket, string>();

  constructor(
    server: Server,
    private readonly accounts: AccountStore,
  ) {
    new WebSocketServer({ server, path: '/events' }).on(
      'connection',
      socket => {
        socket.once('message', (data: Buffer) =>
          this.subscribeSocket(socket, data.toString()),
        );
        socket.on('error', () => socket.terminate());
        socket.on('close', () => this.accessTokens.delete(socket));
      },
    );
  }

  get subscriberCount(): number {
    return this.accessTokens.size;
  }

  /** Sends `event` to the sockets of `recipient`, or to all of them. */
  publishEvent(event: ServerEvent, recipient?: Account): void {
    this.closeUnauthorizedSockets();
    for (const [socket, accessToken] of this.accessTokens) {
      if (
        !recipient ||
        this.accounts.findAccountByAccessToken(accessToken) === recipient
      ) {
        socket.send(JSON.stringify(event));
      }
    }
  }

  closeUnauthorizedSockets(): void {
    for (const [socket, accessToken] of this.accessTokens) {
      if (!this.accounts.findAccountByAccessToken(accessToken)) {
        this.accessTokens.delete(socket);
        socket.close(UNAUTHORIZED_CLOSE_CODE);
      }
    }
  }

  private subscribeSocket(socket: WebSocket, message: string): void {
    const accessToken = parseAccessToken(message);
    if (
      accessToken === null ||
      !this.accounts.findAccountByAccessToken(accessToken)
    ) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
      return;
    }
    this.accessTokens.set(socket, accessToken);
    socket.send(
      JSON.stringify({ type: 'ready' } satisfies Schemas['ReadyEvent']),
    );
  }
}

function parseAccessToken(message: string): string | null {
  try {
    return authenticationSchema.parse(JSON.parse(message)).accessToken;
  } catch {
    return null;
  }
}
