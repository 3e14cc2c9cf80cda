import path from 'node:path';

import type { ServerStorage } from '@dev/run/apiServer';
import { DATA_DIRECTORY } from '@dev/run/paths';

/** Holds the sample editions between runs. Tests share it, each with its own accounts. */
export const E2E_STORAGE: ServerStorage = {
  databaseUrl:
    process.env.E2E_DATABASE_URL ??
    'mysql+pymysql://root@127.0.0.1:3306/meguri_e2e',
  directory: path.join(DATA_DIRECTORY, 'e2e'),
};
