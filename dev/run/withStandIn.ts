// The entry point of `npm run dev:stand-in`. Its arguments go to the stand-in server.
import { formatListenOptions } from './apiServer';
import { createTsxCommand } from './processes';
import { runPreview } from './runPreview';

runPreview(options =>
  createTsxCommand('dev/standInServer/cli.ts', [
    ...formatListenOptions(options),
    ...process.argv.slice(2),
  ]),
);
