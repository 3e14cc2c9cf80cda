import { parseArgs } from 'node:util';

import { z } from 'zod';

import { writeCatalogFiles } from './catalogFiles';
import {
  createSampleEdition,
  MAX_CIRCLE_COUNT,
  REAL_CIRCLE_COUNT,
} from './edition';

const USAGE =
  'Usage: tsx dev/sampleEditions/cli.ts --output-directory PATH --edition 101|100 ' +
  `[--circle-count 1..${MAX_CIRCLE_COUNT}|real] [--seed INTEGER]`;

const argumentsSchema = z.object({
  'output-directory': z.string().min(1),
  edition: z.coerce.number().pipe(z.literal([101, 100])),
  'circle-count': z
    .preprocess(
      value => (value === 'real' ? REAL_CIRCLE_COUNT : value),
      z.coerce.number().int().min(1).max(MAX_CIRCLE_COUNT),
    )
    .optional(),
  seed: z.coerce.number().int().optional(),
});

async function runCli(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'output-directory': { type: 'string' },
      edition: { type: 'string' },
      'circle-count': { type: 'string' },
      seed: { type: 'string' },
    },
  });
  const { data: options, error } = argumentsSchema.safeParse(values);
  if (error) {
    throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  }
  const edition = createSampleEdition({
    editionNumber: options.edition,
    circleCount: options['circle-count'],
    seed: options.seed,
  });
  await writeCatalogFiles(edition, options['output-directory']);
  console.log(
    `Wrote ${edition.title} (${edition.circles.length} circles) to ${options['output-directory']}`,
  );
}

runCli().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
