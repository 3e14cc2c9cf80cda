// Serves both sample editions, with rendered images, from the stand-in server.
import { parseArgs } from 'node:util';

import { convertToRows } from '../sampleEditions/archiveRows';
import { createArchives } from '../sampleEditions/archives';
import {
  createSampleEdition,
  type SampleEditionNumber,
} from '../sampleEditions/edition';
import type { FixtureEdition } from '../sampleEditions/fixtureEdition';
import { renderEditionImages } from '../sampleEditions/images/editionImages';
import type { Fault, FaultTarget } from './faults';
import { startStandInServer } from './standInServer';

const ALL_EDITION_REQUESTS = { path: /^\/editions/, count: Infinity };
const ALL_ARCHIVE_REQUESTS = { path: /\/(data|cuts|items)$/, count: Infinity };

/** The values of `--fault`. */
const NAMED_FAULTS: Record<string, [Fault, FaultTarget]> = {
  slow: [{ type: 'delay', durationMs: 3000 }, ALL_EDITION_REQUESTS],
  throttle: [
    { type: 'throttle', bytesPerSecond: 1_000_000 },
    ALL_ARCHIVE_REQUESTS,
  ],
  '401': [
    { type: 'status', status: 401 },
    { path: /^\/editions|\/refresh$/, count: Infinity },
  ],
  '403': [{ type: 'status', status: 403 }, ALL_EDITION_REQUESTS],
  '503': [{ type: 'status', status: 503 }, ALL_EDITION_REQUESTS],
  drop: [
    { type: 'dropConnection', afterBytes: 1000 },
    { path: '/cuts', skipCount: 1 },
  ],
  'lost-reply': [{ type: 'lostReply' }, { method: 'PUT' }],
  'captive-portal': [{ type: 'captivePortal' }, ALL_EDITION_REQUESTS],
  'no-range': [{ type: 'noRange' }, ALL_ARCHIVE_REQUESTS],
};

function getNamedFault(name: string): [Fault, FaultTarget] {
  const fault = NAMED_FAULTS[name];
  if (!fault) {
    throw new Error(
      `--fault is ${name}, expected one of ${Object.keys(NAMED_FAULTS).join(', ')}`,
    );
  }
  return fault;
}

async function renderEdition(
  editionNumber: SampleEditionNumber,
): Promise<FixtureEdition> {
  const edition = createSampleEdition({ editionNumber });
  const rows = convertToRows(edition);
  const images = await renderEditionImages(edition);
  return { ...rows, archives: createArchives(rows, { images }) };
}

async function runCli(): Promise<void> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string' },
      port: { type: 'string', default: '8000' },
      'preview-origin': { type: 'string', multiple: true },
      fault: { type: 'string', multiple: true, default: [] },
    },
  });
  const faults = values.fault.map(getNamedFault);
  console.log('Generating the sample editions...');
  const server = await startStandInServer({
    host: values.host,
    port: Number(values.port),
    previewOrigins: values['preview-origin'],
    editions: [await renderEdition(100), await renderEdition(101)],
  });
  faults.forEach(([fault, target]) => server.injectFault(fault, target));
  console.log(`The stand-in server listens on ${server.url}`);
}

runCli().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
