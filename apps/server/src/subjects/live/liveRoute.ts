import type { WebSocket } from '@fastify/websocket';
import { liveCloseCodes } from '@notebook/model';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../auth';
import type { Context } from '../../foundations/Context';
import { ApiError } from '../../foundations/http';
import type { Signal } from '../../foundations/live/LiveHub';
import { LiveConversation } from './LiveConversation';

const greetingTimeoutMs = 10_000;

export function liveRoute(api: FastifyInstance, context: Context): void {
  api.route({
    method: 'GET',
    url: '/live',
    config: { public: true },
    schema: { summary: 'A WebSocket that says when to ask again. Send { token } first' },
    handler() {
      throw new ApiError(426, 'upgrade-required', 'This address is a WebSocket');
    },
    wsHandler(socket) {
      const timeout = setTimeout(() => socket.terminate(), greetingTimeoutMs);
      socket.once('close', () => clearTimeout(timeout));
      socket.once('message', (greeting) => {
        clearTimeout(timeout);
        void serve(api, context, socket, String(greeting));
      });
    },
  });
}

async function serve(
  api: FastifyInstance,
  context: Context,
  socket: WebSocket,
  greeting: string,
): Promise<void> {
  const token = tokenIn(greeting);
  const conversation = new LiveConversation(api, token, (said) =>
    socket.send(JSON.stringify(said)),
  );
  const checkSession = async () => {
    try {
      const session = await authenticate(context, token);
      if (session) return session;
      socket.close(liveCloseCodes.unauthorized);
    } catch {
      socket.close(liveCloseCodes.tryAgain);
    }
  };
  const forward = (signal: Signal) => {
    if (signal.type === 'sessions') void checkSession();
    // A device asks for everything again when it reconnects.
    else if (signal.type === 'missed') socket.close(liveCloseCodes.tryAgain);
    else conversation.tell(signal);
  };

  const session = await checkSession();
  if (!session || socket.readyState !== socket.OPEN) return;
  socket.once('close', context.live.subscribe(session.userId, forward));
  socket.on('message', (message) => void conversation.hear(String(message)));
  conversation.begin(greeting);
}

/** The greeting is `{ token }`, or the token alone. */
function tokenIn(greeting: string): string {
  try {
    const parsed = JSON.parse(greeting);
    return typeof parsed === 'string' ? parsed : String(parsed.token);
  } catch {
    return greeting;
  }
}
