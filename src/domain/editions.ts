import { z } from 'zod';

export const ARCHIVE_KINDS = ['data', 'cuts', 'items'] as const;

export type ArchiveKind = (typeof ARCHIVE_KINDS)[number];

export const TESTED_FORMAT_VERSION = 1;

// An edition ID and a hash become part of file names.
const archiveInfoSchema = z.object({
  size: z.int().positive(),
  unpackedSize: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  version: z.string(),
});

export type ArchiveInfo = z.infer<typeof archiveInfoSchema>;

export const editionSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  title: z.string(),
  days: z.int().positive(),
  dates: z.array(z.iso.date()).min(1),
  circleCount: z.int().nonnegative(),
  archives: z.record(z.enum(ARCHIVE_KINDS), archiveInfoSchema),
});

export type Edition = z.infer<typeof editionSchema>;

/** The record that makes one unpacked archive current. */
export const installationSchema = z.object({
  /** The edition as listed at download time. It is the fallback once the server stops listing it. */
  edition: editionSchema,
  kind: z.enum(ARCHIVE_KINDS),
  directory: z.string(),
  formatVersion: z.int(),
  downloadedAt: z.iso.datetime(),
});

export type Installation = z.infer<typeof installationSchema>;

export function findInstallation(
  installations: Installation[],
  editionId: string | null,
  kind: ArchiveKind,
): Installation | undefined {
  return installations.find(
    installation =>
      installation.edition.id === editionId && installation.kind === kind,
  );
}

export function getInstalledArchive(installation: Installation): ArchiveInfo {
  return installation.edition.archives[installation.kind];
}

/** Returns the listed editions, then the installed ones that the server no longer lists. */
export function mergeEditions(
  listedEditions: Edition[],
  installations: Installation[],
): Edition[] {
  const editions = new Map(listedEditions.map(listed => [listed.id, listed]));
  for (const { edition } of installations) {
    if (!editions.has(edition.id)) {
      editions.set(edition.id, edition);
    }
  }
  return [...editions.values()];
}

/** Returns the edition for a user who has chosen none: the newest installed one, or else the newest. */
export function findDefaultEdition(
  editions: Edition[],
  installations: Installation[],
): Edition | undefined {
  return (
    editions.find(({ id }) => findInstallation(installations, id, 'data')) ??
    editions[0]
  );
}
