import NodeSocket from 'ws';
import { subscribe, system } from './system';

function onLoopback(url) {
  const { host, pathname, search } = new URL(url);
  if (host !== new URL(process.env.EXPO_PUBLIC_SERVER_URL).host) throw new Error('Unknown host');
  return server.url + pathname + search;
}

// Expo's own `fetch` runs. These are the two classes that it expects from the native side.
class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return [...this.reply.headers];
  }
  get status() {
    return this.reply.status;
  }
  text() {
    return this.reply.text();
  }
  arrayBuffer() {
    return this.reply.arrayBuffer();
  }
}

class NativeRequest {
  private readonly abort = new AbortController();

  constructor(private readonly response) {}

  async start(url, { method, headers }, body) {
    if (!system.online) throw new Error('No connection');
    const { signal } = this.abort;
    this.response.reply = await nodeFetch(onLoopback(url), { method, headers, body, signal });
  }

  cancel() {
    this.abort.abort();
  }
}

globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };

globalThis.WebSocket = function WebSocket(url) {
  const socket = new NodeSocket(onLoopback(url)).on('error', () => {});
  const dropIfOffline = () => system.online || socket.terminate();
  socket.on('close', subscribe('network', dropIfOffline).remove);
  dropIfOffline();
  return socket;
};
