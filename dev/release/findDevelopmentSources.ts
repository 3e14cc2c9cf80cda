import { z } from 'zod';

const DEVELOPMENT_SOURCE = /^\/(dev|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

const sourceMapSchema = z.object({
  // Paths start at the project root. Requiring the entry point keeps a change of format from passing the check.
  sources: z
    .array(z.string())
    .refine(
      sources => sources.includes('/index.js'),
      'sources must include /index.js',
    ),
});

/** Returns the modules of a bundle's source map that a release must not contain. */
export function findDevelopmentSources(sourceMap: unknown): string[] {
  return sourceMapSchema
    .parse(sourceMap)
    .sources.filter(source => DEVELOPMENT_SOURCE.test(source));
}
