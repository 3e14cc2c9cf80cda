import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { createApiClient } from './client';

async function getError(handleRequest, config = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createApiClient(`http://127.0.0.1:${server.address().port}`);
  const error = await client
    .sendRequest({ url: '/', ...config })
    .catch(reason => reason);
  server.closeAllConnections();
  server.close();
  return error;
}

it.each([
  [401, 'unauthorized'],
  [403, 'membershipRequired'],
  [404, 'notFound'],
  [412, 'preconditionFailed'],
  [429, 'serverError'],
  [500, 'serverError'],
])("classifies the API's status %i as %s", async (status, reason) => {
  const error = await getError((_, response) =>
    response.writeHead(status).end('{"code":"code","message":"message"}'),
  );

  expect(error.reason).toBe(reason);
});

it.each([
  [401, 'invalidReply'],
  [403, 'invalidReply'],
  [502, 'serverError'],
])("classifies a proxy's page with status %i as %s", async (status, reason) => {
  const error = await getError((_, response) =>
    response.writeHead(status).end('<h1>Proxy</h1>'),
  );

  expect(error.reason).toBe(reason);
});

it('classifies a timeout as offline', async () => {
  const error = await getError(() => undefined, { timeout: 20 });

  expect(error.reason).toBe('offline');
});

it('keeps tokens out of its errors', async () => {
  const error = await getError(request => request.socket.destroy(), {
    headers: { Authorization: 'Bearer secret-token' },
  });

  expect(inspect(error, { depth: null })).not.toContain('secret-token');
});
