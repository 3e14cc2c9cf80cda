import { once } from 'node:events';
import type { Server } from 'node:http';
import path from 'node:path';

import { build } from 'esbuild';
import express, { type RequestHandler } from 'express';

import { ROOT_DIRECTORY } from '../run/paths';

/** The URL path from which app.html loads the app. */
export const BUNDLE_PATH = '/dev/preview/main.bundle';

const FILE_PATH_BY_ROUTE = {
  '/fonts/RobotoCondensed-Bold.ttf':
    'src/assets/fonts/RobotoCondensed-Bold.ttf',
  '/fonts/MaterialDesignIcons.ttf':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  '/sqlite3.wasm':
    'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
};

async function bundleWorker(name: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'storage', `${name}.ts`)],
    bundle: true,
    format: 'esm',
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  /** Serves BUNDLE_PATH and the bundle's assets. */
  bundleHandler: RequestHandler;
}

export async function startPreviewServer({
  port,
  apiUrl,
  bundleHandler,
}: PreviewServerOptions): Promise<Server> {
  const app = express();
  app.get('/api-url', (_request, response) => {
    response.type('text').send(apiUrl);
  });
  for (const name of ['sqliteWorker', 'serviceWorker']) {
    const script = await bundleWorker(name);
    app.get(`/${name}.js`, (_request, response) => {
      response.type('js').send(script);
    });
  }
  for (const [route, filePath] of Object.entries(FILE_PATH_BY_ROUTE)) {
    app.get(route, (_request, response) => {
      response.sendFile(filePath, { root: ROOT_DIRECTORY });
    });
  }
  app.use(express.static(path.join(__dirname, 'public')), bundleHandler);
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
