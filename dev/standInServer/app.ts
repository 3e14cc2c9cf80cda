import cors from 'cors';
import express, { type Express } from 'express';

import type { components } from '@/api/generated';

import type { AccountStore } from './accountStore';
import type { CatalogStore } from './catalogStore';
import { handleError, HttpError } from './errors';
import type { FaultInjector } from './faults';
import { createRequestLogger, type LoggedRequest } from './requestLog';
import { createAuthRouter } from './routes/auth';
import { createChecklistRouter } from './routes/checklists';
import { createEditionRouter } from './routes/editions';

const PHONE_REDIRECT_URI = 'meguri://auth/callback';

interface AppDependencies {
  accounts: AccountStore;
  catalog: CatalogStore;
  faults: FaultInjector;
  requests: LoggedRequest[];
  previewOrigins: string[];
}

export function createApp({
  accounts,
  catalog,
  faults,
  requests,
  previewOrigins,
}: AppDependencies): Express {
  const redirectUris = [
    PHONE_REDIRECT_URI,
    ...previewOrigins.map(origin => `${origin}/auth-callback.html`),
  ];
  return express()
    .disable('etag')
    .use(
      cors({
        origin: previewOrigins,
        exposedHeaders: ['ETag', 'X-Export-Id', 'Content-Range'],
      }),
    )
    .use((_, response, next) => {
      // A client that reused connections could find one closed by an earlier fault.
      response.set({ 'Cache-Control': 'no-store', Connection: 'close' });
      next();
    })
    .use(express.json({ limit: '32mb' }))
    .use(createRequestLogger(requests))
    .use(faults.handleRequest)
    .get('/health', (_, response) => {
      response.json({
        status: 'ok',
      } satisfies components['schemas']['HealthResponse']);
    })
    .use(createAuthRouter(accounts, redirectUris))
    .use(createEditionRouter(accounts, catalog))
    .use(createChecklistRouter(accounts, catalog))
    .use(request => {
      throw new HttpError(
        404,
        `No route matches ${request.method} ${request.path}`,
      );
    })
    .use(handleError);
}
