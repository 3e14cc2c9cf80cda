import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { text } from 'node:stream/consumers';

import type { components } from '@/api/generated';

import type { FixtureEdition } from '../sampleEditions/fixtureEdition';
import { AccountStore, type Login } from './accountStore';
import { createApp } from './app';
import {
  CatalogStore,
  type Checklist,
  type ChecklistEntry,
} from './catalogStore';
import { EventHub } from './eventHub';
import { FaultInjector, type Fault, type FaultTarget } from './faults';
import type { LoggedRequest } from './requestLog';

const DEFAULT_EMAIL = 'paid@example.com';

export interface StandInServerOptions {
  /** Defaults to the loopback address. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Origins that get CORS headers, and whose callback page may receive a sign-in code. */
  previewOrigins?: string[];
  editions?: FixtureEdition[];
}

/** The in-memory API server. Every `email` parameter defaults to the paid test login. */
export class StandInServer {
  /** Every request that arrived, oldest first. Preflight requests are left out. */
  readonly requests: LoggedRequest[] = [];
  url = '';

  private readonly server = createServer();
  private readonly accounts = new AccountStore();
  private readonly events = new EventHub(this.server, this.accounts);
  private readonly catalog = new CatalogStore(this.events);
  private readonly faults = new FaultInjector();
  private readonly sockets = new Set<Socket>();
  private isOffline = false;

  async start({
    host = '127.0.0.1',
    port = 0,
    previewOrigins = [],
    editions = [],
  }: StandInServerOptions): Promise<void> {
    const { server, accounts, catalog, faults, requests } = this;
    editions.forEach(edition => this.publishEdition(edition));
    server.on(
      'request',
      createApp({ accounts, catalog, faults, requests, previewOrigins }),
    );
    server.on('connection', socket => this.acceptSocket(socket));
    await once(server.listen(port, host), 'listening');
    this.url = `http://${host}:${(server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.setOffline(true);
    if (this.server.listening) {
      await once(this.server.close(), 'close');
    }
  }

  /** Going offline resets every open connection, and each new one. */
  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) {
      this.sockets.forEach(socket => socket.destroy());
    }
  }

  /** By default, only the next request gets the fault. Returns a function that removes it. */
  injectFault(fault: Fault, target?: FaultTarget): () => void {
    return this.faults.addFault(fault, target);
  }

  clearFaults(): void {
    this.faults.clearFaults();
  }

  /** Adds or replaces an edition, and announces it on `/events`. */
  publishEdition(edition: FixtureEdition): void {
    this.catalog.publishEdition(edition);
  }

  removeEdition(editionId: string): void {
    this.catalog.removeEdition(editionId);
  }

  addAccount(login: Login): void {
    this.accounts.addAccount(login);
  }

  setMembership(isPaidMember: boolean, email = DEFAULT_EMAIL): void {
    this.accounts.getAccount(email).isPaidMember = isPaidMember;
  }

  /** Signs in without the sign-in page. */
  issueTokens(email = DEFAULT_EMAIL): components['schemas']['TokenResponse'] {
    return this.accounts.startSession(this.accounts.getAccount(email));
  }

  /** Submits the sign-in page at `startUrl` as a browser would. Returns the redirect's URL. */
  async submitSignIn(startUrl: string, email = DEFAULT_EMAIL): Promise<string> {
    const { password } = this.accounts.getAccount(email);
    // fetch needs WebAssembly, which the benchmarks' `node --jitless` lacks.
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    const form = new URLSearchParams({ email, password }).toString();
    const [response] = (await once(
      request(startUrl, { method: 'POST', headers }).end(form),
      'response',
    )) as [IncomingMessage];
    const body = await text(response);
    const { location } = response.headers;
    if (location === undefined) {
      throw new Error(`${startUrl} returned ${response.statusCode}: ${body}`);
    }
    return location;
  }

  /** Every access token gets 401 from now on. Refresh tokens stay valid. */
  expireAccessTokens(): void {
    this.accounts.expireAccessTokens();
    this.events.closeUnauthorizedSockets();
  }

  /** Every access token and refresh token gets 401 from now on. */
  revokeTokens(): void {
    this.accounts.revokeAllSessions();
    this.events.closeUnauthorizedSockets();
  }

  /** The number of authenticated `/events` sockets. */
  getSubscriberCount(): number {
    return this.events.subscriberCount;
  }

  getChecklist(editionId: string, email = DEFAULT_EMAIL): Checklist {
    return this.catalog.getChecklist(
      this.accounts.getAccount(email),
      editionId,
    );
  }

  /** Replaces the checklist as another phone would. Returns the new revision. */
  setChecklist(
    editionId: string,
    entries: (Partial<ChecklistEntry> & Pick<ChecklistEntry, 'circleId'>)[],
    email = DEFAULT_EMAIL,
  ): number {
    const defaults = {
      colorIndex: 1,
      memo: '',
      updatedAt: '2026-12-01T00:00:00Z',
    };
    return this.catalog.replaceChecklist(
      this.accounts.getAccount(email),
      editionId,
      entries.map(entry => ({ ...defaults, ...entry })),
    );
  }

  /** Puts back an earlier result of `getChecklist`, as a database restore would. */
  restoreChecklist(
    editionId: string,
    backup: Checklist,
    email = DEFAULT_EMAIL,
  ): void {
    this.catalog.restoreChecklist(
      this.accounts.getAccount(email),
      editionId,
      backup,
    );
  }

  private acceptSocket(socket: Socket): void {
    if (this.isOffline) {
      socket.resetAndDestroy();
      return;
    }
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
  }
}

export async function startStandInServer(
  options: StandInServerOptions = {},
): Promise<StandInServer> {
  const server = new StandInServer();
  await server.start(options);
  return server;
}
