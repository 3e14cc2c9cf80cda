import { z } from 'zod';
import type { Schemas } from './client';

/** A path that stays inside its archive's directory. */
const relativePathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);

const countSchema = z.int().nonnegative();

/** The fields that the manifest of every format version has. */
export const manifestHeaderSchema = z.object({
  formatVersion: z.int(),
  editionId: z.string(),
});

const areaRowSchema = z.object({
  id: z.int(),
  day: z.int().positive(),
  district: z.string(),
  hall: z.string(),
  mapImagePath: relativePathSchema,
  mapWidth: z.int().positive(),
  mapHeight: z.int().positive(),
}) satisfies z.ZodType<Schemas['AreaRow']>;

const blockRowSchema = z.object({
  id: z.int(),
  areaId: z.int(),
  code: z.string(),
  order: z.int(),
}) satisfies z.ZodType<Schemas['BlockRow']>;

export const dataManifestSchema = manifestHeaderSchema.extend({
  title: z.string(),
  dates: z.array(z.iso.date()).min(1),
  circleCount: countSchema,
  pageCount: countSchema,
  areas: z.array(areaRowSchema).min(1),
  blocks: z.array(blockRowSchema).min(1),
}) satisfies z.ZodType<Schemas['DataManifest']>;

export const circleRowSchema = z.object({
  id: z.int(),
  blockId: z.int(),
  day: z.int(),
  spaceNo: z.int(),
  side: z.enum(['a', 'b']),
  name: z.string(),
  nameReading: z.string(),
  author: z.string(),
  publication: z.string(),
  supplement: z.string(),
  webUrl: z.string().nullable(),
  mapX: z.number(),
  mapY: z.number(),
  mapW: z.number(),
  mapH: z.number(),
  layout: z.literal([1, 2, 3, 4]),
  cutPath: relativePathSchema.nullable(),
}) satisfies z.ZodType<Schemas['CircleRow']>;

export const cutsManifestSchema = manifestHeaderSchema.extend({
  cutCount: countSchema,
}) satisfies z.ZodType<Schemas['CutsManifest']>;

export const itemsManifestSchema = manifestHeaderSchema.extend({
  itemCount: countSchema,
  pageCount: countSchema,
}) satisfies z.ZodType<Schemas['ItemsManifest']>;

export const itemRowSchema = z.object({
  id: z.string(),
  circleId: z.int(),
  title: z.string(),
  isNew: z.boolean(),
  price: countSchema,
  format: z.string().nullable(),
}) satisfies z.ZodType<Schemas['ItemRow']>;
