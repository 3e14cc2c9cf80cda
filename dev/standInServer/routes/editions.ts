import { Router, type Request, type Response } from 'express';

import type { components } from '@/api/generated';

import type { Archive } from '../../sampleEditions/archives';
import type { FixtureEdition } from '../../sampleEditions/fixtureEdition';
import type { AccountStore } from '../accountStore';
import type { CatalogStore } from '../catalogStore';
import { HttpError } from '../errors';
import { getPaidMember } from './auth';

export function createEditionRouter(
  accounts: AccountStore,
  catalog: CatalogStore,
): Router {
  const router = Router().get('/editions', (request, response) => {
    getPaidMember(accounts, request);
    response.json(catalog.listEditions().map(describeEdition));
  });
  for (const kind of ['data', 'cuts', 'items'] as const) {
    router.get(`/editions/:editionId/${kind}`, (request, response) => {
      getPaidMember(accounts, request);
      const { archives } = catalog.getEdition(request.params.editionId);
      sendArchive(request, response, archives[kind]);
    });
  }
  return router;
}

function describeEdition({
  editionId,
  title,
  dates,
  circles,
  archives: { data, cuts, items },
}: FixtureEdition): components['schemas']['EditionResponse'] {
  return {
    id: editionId,
    title,
    days: dates.length,
    dates,
    circleCount: circles.length,
    archives: { data: data.info, cuts: cuts.info, items: items.info },
  };
}

function sendArchive(
  request: Request,
  response: Response,
  { content, info }: Archive,
): void {
  const etag = `"${info.sha256}"`;
  const isUnchanged = (request.get('If-Range') ?? etag) === etag;
  const ranges = isUnchanged ? request.range(info.size) : undefined;
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${info.size}`);
    throw new HttpError(416, `Range starts beyond size=${info.size}`);
  }
  response.type('zip').set({ ETag: etag, 'Accept-Ranges': 'bytes' });
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (!range) {
    response.send(content);
    return;
  }
  response
    .status(206)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${info.size}`)
    .send(content.subarray(range.start, range.end + 1));
}
