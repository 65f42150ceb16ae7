import websocket, { type WebSocket } from '@fastify/websocket';
import { longestLiveMessage } from '@notebook/model';
import type { FastifyInstance } from 'fastify';

const heartbeatMs = 30_000;

export async function acceptSockets(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: longestLiveMessage },
    errorHandler: (_error, socket) => socket.terminate(),
    // Without waiting for a goodbye, which a phone that lost its signal never sends.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close();
    },
  });

  // Pings keep proxies from closing a quiet socket, and find devices that are gone.
  const silent = new WeakSet<WebSocket>();
  app.websocketServer.on('connection', (socket) => socket.on('pong', () => silent.delete(socket)));
  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, heartbeatMs).unref();
  app.addHook('onClose', async () => clearInterval(heartbeat));
}
