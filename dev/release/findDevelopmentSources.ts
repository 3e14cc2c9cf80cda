import { z } from 'zod';

const DEVELOPMENT_SOURCE = /^\/(dev|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

const indexSourceMapSchema = z.object({
  sections: z.array(
    z.object({ map: z.object({ sources: z.array(z.string()) }) }),
  ),
});

/** Returns the modules of a bundle's source map that a release must not contain. */
export function findDevelopmentSources(sourceMap: unknown): string[] {
  const { sections } = indexSourceMapSchema.parse(sourceMap);
  const sources = sections.flatMap(section => section.map.sources);
  // DEVELOPMENT_SOURCE matches only paths that start at the project root.
  if (!sources.includes('/index.js')) {
    throw new Error('The sources of the source map must include /index.js');
  }
  return sources.filter(source => DEVELOPMENT_SOURCE.test(source));
}
