import { listenToEvents } from './events';

const originalWebSocket = globalThis.WebSocket;

afterEach(() => {
  globalThis.WebSocket = originalWebSocket;
});

it('closes a socket that opens after the abort, as on Android', async () => {
  const socket = { close: jest.fn(), send: jest.fn() };
  globalThis.WebSocket = jest.fn(() => socket);
  const controller = new AbortController();
  const result = listenToEvents('http://localhost', 'token', {
    signal: controller.signal,
    onEvent: jest.fn(),
  });

  controller.abort();
  socket.close.mockImplementation(() => socket.onclose({ code: 1000 }));
  socket.onopen();

  expect(socket.send).not.toHaveBeenCalled();
  await expect(result).resolves.toBeUndefined();
});
