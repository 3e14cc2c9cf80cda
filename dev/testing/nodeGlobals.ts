import { WebSocket } from 'ws';

/** Node 20 has no global WebSocket. Like the phone's, this one reports an error only by closing. */
class PhoneWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => this.terminate());
  }
}
Object.assign(globalThis, { WebSocket: PhoneWebSocket });

// Under `node --jitless`, reading any of these crashes the process, and axios reads them when it loads.
if (typeof WebAssembly === 'undefined') {
  for (const name of ['fetch', 'FormData', 'Headers', 'Request', 'Response']) {
    Reflect.deleteProperty(globalThis, name);
  }
}
