import { Router, type Request } from 'express';
import { z } from 'zod';

import type { components } from '@/api/generated';

import type { AccountStore } from '../accountStore';
import type { CatalogStore } from '../catalogStore';
import { HttpError } from '../errors';
import { getPaidMember } from './auth';

const CHECKLIST_PATH = '/editions/:editionId/checklist';
const MAX_ENTRY_COUNT = 40_000;
const MAX_MEMO_LENGTH = 500;

const entrySchema = z.object({
  circleId: z.int32().min(1),
  colorIndex: z.int().min(1).max(9),
  memo: z
    .string()
    .refine(memo => memo.isWellFormed(), 'memo has a lone surrogate')
    .refine(
      memo => [...memo].length <= MAX_MEMO_LENGTH,
      `memo exceeds ${MAX_MEMO_LENGTH} code points`,
    ),
  updatedAt: z.iso.datetime({ offset: true }).transform(formatAsServer),
}) satisfies z.ZodType<components['schemas']['ChecklistEntryRequest']>;

const entriesSchema = z
  .array(entrySchema)
  .max(MAX_ENTRY_COUNT)
  .refine(
    entries =>
      new Set(entries.map(entry => entry.circleId)).size === entries.length,
    'A circleId occurs more than once',
  );

const exportIdSchema = z.string().min(1).max(64).optional();
const ifMatchSchema = z
  .string()
  .regex(/^(W\/)?"\d{1,9}"$/)
  .optional();

export function createChecklistRouter(
  accounts: AccountStore,
  catalog: CatalogStore,
): Router {
  function parseRequest(request: Request<{ editionId: string }>) {
    const account = getPaidMember(accounts, request);
    const { editionId } = catalog.getEdition(request.params.editionId);
    const exportId = exportIdSchema.parse(request.get('X-Export-Id'));
    return {
      account,
      editionId,
      exportId,
      checklist: catalog.getChecklist(account, editionId),
    };
  }

  return Router()
    .get(CHECKLIST_PATH, (request, response) => {
      const { checklist, exportId } = parseRequest(request);
      if (exportId && checklist.exportIds.includes(exportId)) {
        response.set('X-Export-Id', exportId);
      }
      response.set('ETag', `"${checklist.revision}"`).json(checklist.entries);
    })
    .put(CHECKLIST_PATH, (request, response) => {
      const { account, editionId, exportId, checklist } = parseRequest(request);
      const entries = entriesSchema.parse(request.body);
      const ifMatch = ifMatchSchema.parse(request.get('If-Match'));
      if (ifMatch === undefined) {
        throw new HttpError(
          428,
          'If-Match must hold the ETag of the last fetched checklist',
        );
      }
      if (!ifMatch.endsWith(`"${checklist.revision}"`)) {
        throw new HttpError(
          412,
          `The checklist is at revision ${checklist.revision}`,
        );
      }
      const revision = catalog.replaceChecklist(
        account,
        editionId,
        entries,
        exportId,
      );
      response.status(204).set('ETag', `"${revision}"`).end();
    });
}

/** The real server replies in UTC, with six fractional digits or none. */
function formatAsServer(timestamp: string): string {
  return new Date(timestamp)
    .toISOString()
    .replace('Z', '000Z')
    .replace('.000000', '');
}
