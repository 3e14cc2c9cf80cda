// The entry point of `npm run dev`.
import path from 'node:path';

import { createServeCommand, prepareDatabase } from './apiServer';
import { DATA_DIRECTORY } from './paths';
import { runPreview } from './runPreview';
import { seedSampleEditions } from './seed';

const storage = {
  databaseUrl:
    process.env.DATABASE_URL ??
    'mysql+pymysql://root@127.0.0.1:3306/meguri_dev',
  directory: path.join(DATA_DIRECTORY, 'dev'),
};

runPreview(async options => {
  await prepareDatabase(storage, 'DATABASE_URL');
  await seedSampleEditions(storage);
  return createServeCommand(storage, options);
});
