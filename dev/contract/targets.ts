import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import {
  createServeCommand,
  createServerCommand,
  prepareDatabase,
} from '../run/apiServer';
import { DATA_DIRECTORY } from '../run/paths';
import {
  runCommand,
  startProcess,
  stopProcess,
  waitUntilResponding,
} from '../run/processes';
import { generateSampleEdition, importSampleEdition } from '../run/seed';
import { createFixtureEdition } from '../sampleEditions/fixtureEdition';
import { startStandInServer } from '../standInServer/standInServer';

export const PREVIEW_ORIGIN = 'http://localhost:8080';
export const PASSWORD = 'contract-password';

/** Both servers publish these. */
export const EDITIONS = {
  E100: { editionNumber: 100, circleCount: 20 },
  E101: { editionNumber: 101, circleCount: 160 },
} as const;

/** A running server, and the operator's actions that have no HTTP route. */
export interface ContractTarget {
  url: string;
  /** Creates a paid account whose password is `PASSWORD`. */
  createAccount(email: string): Promise<unknown>;
  revokeMembership(email: string): Promise<unknown>;
  stop(): Promise<void>;
}

export async function startStandInTarget(): Promise<ContractTarget> {
  const server = await startStandInServer({
    previewOrigins: [PREVIEW_ORIGIN],
    editions: Object.values(EDITIONS).map(createFixtureEdition),
  });
  return {
    url: server.url,
    createAccount: async email =>
      server.addAccount({
        email,
        password: PASSWORD,
        displayName: email,
        isPaidMember: true,
      }),
    revokeMembership: async email => server.setMembership(false, email),
    stop: () => server.stop(),
  };
}

const STORAGE = {
  databaseUrl:
    process.env.CONTRACT_DATABASE_URL ??
    'mysql+pymysql://root@127.0.0.1:3306/meguri_contract',
  directory: path.join(DATA_DIRECTORY, 'contract'),
};

function runServerCommand(...args: string[]): Promise<string> {
  return runCommand(createServerCommand(STORAGE, args));
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function startRealTarget(): Promise<ContractTarget> {
  await prepareDatabase(STORAGE, 'CONTRACT_DATABASE_URL');
  for (const { editionNumber, circleCount } of Object.values(EDITIONS)) {
    await generateSampleEdition(STORAGE.directory, editionNumber, [
      `--circle-count=${circleCount}`,
    ]);
    await importSampleEdition(STORAGE, STORAGE.directory, editionNumber);
  }
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  let output = '';
  const child = startProcess(
    createServeCommand(STORAGE, {
      host: '127.0.0.1',
      port,
      previewOrigins: [PREVIEW_ORIGIN],
    }),
    text => (output += text),
  );
  try {
    await waitUntilResponding(`${url}/health`, child);
  } catch (error) {
    await stopProcess(child);
    throw new Error(`The API server printed: ${output}`, { cause: error });
  }
  return {
    url,
    createAccount: email =>
      runServerCommand(
        'create-account',
        `--email=${email}`,
        `--password=${PASSWORD}`,
        '--paid',
      ),
    revokeMembership: email =>
      runServerCommand('cli', 'membership', 'revoke', email),
    stop: () => stopProcess(child),
  };
}
