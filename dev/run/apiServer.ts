import { existsSync } from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH } from './paths';
import { type Command, runCommand, SetupError } from './processes';

const DATABASE_UNREACHABLE_EXIT_CODE = 3;

/** Where one instance of the API server keeps its state. */
export interface ServerStorage {
  databaseUrl: string;
  /** Holds the published archives and the record of the last seeding. */
  directory: string;
}

export function createServerCommand(
  storage: ServerStorage,
  args: string[],
): Command {
  return {
    file: PYTHON_PATH,
    args: ['-m', 'dev.server', ...args],
    env: {
      DATABASE_URL: storage.databaseUrl,
      ARCHIVE_DIRECTORY: path.join(storage.directory, 'archives'),
    },
  };
}

export interface ListenOptions {
  host: string;
  port: number;
  previewOrigins: string[];
}

/** The real server and the stand-in server take the same arguments. */
export function formatListenOptions(options: ListenOptions): string[] {
  return [
    `--host=${options.host}`,
    `--port=${options.port}`,
    ...options.previewOrigins.map(origin => `--preview-origin=${origin}`),
  ];
}

export function createServeCommand(
  storage: ServerStorage,
  options: ListenOptions,
): Command {
  return createServerCommand(storage, [
    'serve',
    ...formatListenOptions(options),
  ]);
}

function createMissingPackagesError(cause?: unknown): SetupError {
  return new SetupError(
    "The server's Python packages are missing. Run `poetry -P server install --compile`.",
    { cause },
  );
}

/** Creates and migrates the database, and adds the test logins. */
export async function prepareDatabase(
  storage: ServerStorage,
  variableName: string,
): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw createMissingPackagesError();
  }
  try {
    await runCommand(createServerCommand(storage, ['prepare']));
  } catch (error) {
    const { code, stderr } = error as { code?: number; stderr?: string };
    if (code === DATABASE_UNREACHABLE_EXIT_CODE) {
      throw new SetupError(
        `Cannot connect to MySQL at ${new URL(storage.databaseUrl).host}. Start MySQL or MariaDB, or set ${variableName} to mysql+pymysql://user:password@host:port/database. \`npm run dev:stand-in\` needs no database.`,
        { cause: error },
      );
    }
    throw stderr?.includes('ModuleNotFoundError')
      ? createMissingPackagesError(error)
      : error;
  }
}
