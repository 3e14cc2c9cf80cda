import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { createProxyMiddleware } from 'http-proxy-middleware';

import { startPreviewServer } from '../preview/server';
import testLogins from '../testLogins.json';
import type { ListenOptions } from './apiServer';
import { createExpoCommand } from './expo';
import {
  assertPortFree,
  type Command,
  SetupError,
  startProcess,
  stopProcess,
  waitUntilResponding,
} from './processes';

const DEFAULT_PORTS = { API_PORT: 8000, METRO_PORT: 8081, PREVIEW_PORT: 8080 };

/** Prepares the data of an API server, and returns the command that starts it. */
type PrepareApi = (options: ListenOptions) => Command | Promise<Command>;

const children: ChildProcess[] = [];

async function exitWithCode(exitCode: number): Promise<never> {
  for (const child of children) {
    child.removeAllListeners('exit');
  }
  await Promise.all(children.map(child => stopProcess(child)));
  process.exit(exitCode);
}

async function startServer(name: string, command: Command, healthUrl: string) {
  const child = startProcess(command, text => process.stdout.write(text));
  children.push(child);
  await waitUntilResponding(healthUrl, child);
  child.on('exit', () => {
    console.error(`${name} stopped.`);
    void exitWithCode(1);
  });
}

async function getFreePort(variableName: keyof typeof DEFAULT_PORTS) {
  const port = Number(process.env[variableName] ?? DEFAULT_PORTS[variableName]);
  await assertPortFree(port, variableName);
  return port;
}

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(info => info?.family === 'IPv4' && !info.internal);
  return address?.address ?? 'localhost';
}

async function startServers(prepareApi: PrepareApi): Promise<void> {
  const apiPort = await getFreePort('API_PORT');
  const metroPort = await getFreePort('METRO_PORT');
  const previewPort = await getFreePort('PREVIEW_PORT');
  const apiUrl = `http://localhost:${apiPort}`;
  const metroUrl = `http://localhost:${metroPort}`;
  const previewUrl = `http://localhost:${previewPort}`;

  const apiCommand = await prepareApi({
    host: '0.0.0.0',
    port: apiPort,
    previewOrigins: [previewUrl, `http://127.0.0.1:${previewPort}`],
  });
  await Promise.all([
    startServer('The API server', apiCommand, `${apiUrl}/health`),
    startServer(
      'Metro',
      createExpoCommand(['start', '--dev-client', `--port=${metroPort}`]),
      `${metroUrl}/status`,
    ),
    startPreviewServer({
      port: previewPort,
      apiUrl,
      // Fast Refresh uses a WebSocket on the page's origin.
      bundleHandler: createProxyMiddleware({ target: metroUrl, ws: true }),
    }),
  ]);

  const lanAddress = getLanAddress();
  const loginLines = testLogins.map(
    ({ email, password, isPaidMember }) =>
      `    ${email} / ${password} (${isPaidMember ? 'paid' : 'unpaid'})`,
  );
  console.log(`
  Browser preview  ${previewUrl}
  API server       ${apiUrl}, from a phone http://${lanAddress}:${apiPort}
  Metro            ${metroUrl}, from a phone http://${lanAddress}:${metroPort}

  Test logins
${loginLines.join('\n')}

  Press Ctrl-C to stop.
`);
}

/** Runs an API server, Metro and the browser preview until one stops or a signal arrives. */
export function runPreview(prepareApi: PrepareApi): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitWithCode(0));
  }
  startServers(prepareApi).catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    return exitWithCode(1);
  });
}
