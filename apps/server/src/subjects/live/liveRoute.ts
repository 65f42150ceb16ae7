import type { WebSocket } from '@fastify/websocket';
import { liveCloseCodes } from '@notebook/model';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../auth';
import type { Context } from '../../foundations/Context';
import { ApiError } from '../../foundations/http';
import { networkOf, Tally } from '../../foundations/limits';
import type { Signal } from '../../foundations/live/LiveHub';
import { LiveConversation } from './LiveConversation';

const greetingTimeoutMs = 10_000;
/** A device that is turned away polls instead. A whole church can share one network. */
const mostSockets = { ofAccount: 32, ungreetedFromNetwork: 500 };

export function liveRoute(api: FastifyInstance, context: Context): void {
  const ungreeted = new Tally(mostSockets.ungreetedFromNetwork);
  const signedIn = new Tally(mostSockets.ofAccount);
  api.route({
    method: 'GET',
    url: '/live',
    config: { public: true },
    schema: { summary: 'A WebSocket that says when to ask again. Send { token } first' },
    handler() {
      throw new ApiError(426, 'upgrade-required', 'This address is a WebSocket');
    },
    wsHandler(socket, request) {
      const release = ungreeted.take(networkOf(request));
      if (!release) return socket.terminate();
      socket.once('close', release);
      const timeout = setTimeout(() => socket.terminate(), greetingTimeoutMs);
      socket.once('close', () => clearTimeout(timeout));
      socket.once('message', async (greeting) => {
        if (!(await serve(api, context, signedIn, socket, String(greeting)))) return;
        clearTimeout(timeout);
        release();
      });
    },
  });
}

/** Says whether the socket was taken. */
async function serve(
  api: FastifyInstance,
  context: Context,
  signedIn: Tally,
  socket: WebSocket,
  greeting: string,
): Promise<boolean> {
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
  if (!session || socket.readyState !== socket.OPEN) return false;
  const release = signedIn.take(session.userId);
  if (!release) {
    socket.close(liveCloseCodes.tryAgain);
    return false;
  }
  socket.once('close', release);
  socket.once('close', context.live.subscribe(session.userId, forward));
  socket.on('message', (message) => void conversation.hear(String(message)));
  conversation.begin(greeting);
  return true;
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
