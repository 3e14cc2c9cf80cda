import { z } from 'zod';
import { COLOR_INDEXES } from '@/domain/checklist';
import type { RemoteChecklist, RemoteEntry } from '@/domain/mergeBase';
import { parseReply, type ApiClient, type Schemas } from './client';

const entriesSchema = z.array(
  z.object({
    circleId: z.int(),
    colorIndex: z.literal(COLOR_INDEXES),
    memo: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
  }),
) satisfies z.ZodType<Schemas['ChecklistEntryResponse'][]>;

// A compressing proxy turns the ETag "3" into W/"3".
const revisionSchema = z
  .string()
  .regex(/^(W\/)?"\d+"$/)
  .transform(etag => Number(etag.replace(/\D/g, '')));

const getChecklistPath = (editionId: string) =>
  `/editions/${editionId}/checklist`;

/** Also asks whether the server has recorded the export `exportId`. */
export async function fetchChecklist(
  client: ApiClient,
  editionId: string,
  exportId: string | null,
): Promise<RemoteChecklist> {
  const { data, headers } = await client.sendRequest({
    url: getChecklistPath(editionId),
    headers: exportId === null ? {} : { 'X-Export-Id': exportId },
  });
  const entries = parseReply(entriesSchema, data);
  return {
    revision: parseReply(revisionSchema, headers.etag),
    entries: new Map(entries.map(entry => [entry.circleId, entry])),
    recordedExportId: headers['x-export-id'] === exportId ? exportId : null,
  };
}

export interface ExportRequest {
  exportId: string;
  expectedRevision: number;
  entries: RemoteEntry[];
}

/** Returns the new revision. Rejects with 'preconditionFailed' unless the server is at `expectedRevision`. */
export async function replaceChecklist(
  client: ApiClient,
  editionId: string,
  { exportId, expectedRevision, entries }: ExportRequest,
): Promise<number> {
  const { status, headers } = await client.sendRequest({
    method: 'PUT',
    url: getChecklistPath(editionId),
    headers: { 'If-Match': `"${expectedRevision}"`, 'X-Export-Id': exportId },
    data: entries satisfies Schemas['ChecklistEntryRequest'][],
  });
  parseReply(z.literal(204), status);
  return parseReply(revisionSchema, headers.etag);
}
