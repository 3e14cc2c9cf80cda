import { z } from 'zod';
import {
  editionSchema,
  type ArchiveKind,
  type Edition,
} from '@/domain/editions';
import { parseReply, type ApiClient, type Schemas } from './client';

const editionsSchema = z.array(editionSchema) satisfies z.ZodType<
  Schemas['EditionResponse'][]
>;

/** Returns the published editions, newest first. */
export async function fetchEditions(
  client: ApiClient,
  signal?: AbortSignal,
): Promise<Edition[]> {
  const response = await client.sendRequest({ url: '/editions', signal });
  return parseReply(editionsSchema, response.data);
}

export function getArchiveUrl(
  apiUrl: string,
  editionId: string,
  kind: ArchiveKind,
): string {
  return `${apiUrl}/editions/${editionId}/${kind}`;
}
