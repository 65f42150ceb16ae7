import { LiveConversation } from '../../../apps/server/src/subjects/live/LiveConversation';
import type { Surroundings } from './Surroundings';

export interface Call {
  method: string;
  path: string;
  body?: any;
  bytes: number;
  at: number;
}

export type Fate =
  | 'delivered'
  | 'no-network'
  | 'request-lost'
  | 'reply-lost'
  /** Reaches the server long after the device gave up on it. */
  | 'late'
  /** An answer from something in between. The server hears nothing. */
  | { status: number; text: string };

export function refusal(status: number, code: string): Fate {
  return { status, text: JSON.stringify({ code, message: code }) };
}

const lateMs = 25_000;

/** One device's way to the real server's routes, on the world's clock and without a socket. */
export class Link {
  isUp = true;
  allowsSockets = true;
  /** Off, every upload is a request, which is how a story follows and upsets it. */
  allowsLiveEdits = false;
  /** What came down, as text. */
  readonly received: string[] = [];
  latencyMs = 20;
  bytesPerSecond = Infinity;
  fateOf: (call: Call) => Fate = () => 'delivered';
  readonly calls: Call[] = [];
  private readonly sockets = new Set<() => void>();

  constructor(private readonly world: Surroundings) {}

  /** Deals `fate` to the next call that matches, and to no other. */
  once(fate: Fate, matches = (call: Call) => call.method === 'POST') {
    const usual = this.fateOf;
    this.fateOf = (call) => (matches(call) ? ((this.fateOf = usual), fate) : usual(call));
  }

  dropSockets() {
    for (const drop of this.sockets) drop();
  }

  fetch(url: string, { method, headers, body, signal }: any) {
    const { clock, server } = this.world;
    const path = url.replace('http://server', '');
    const bytes = body?.length ?? 0;
    const isFile = body instanceof Uint8Array;
    const payload = isFile ? Buffer.from(body) : body;
    const json = isFile ? undefined : body && JSON.parse(body);
    const call = { method, path, body: json, bytes, at: clock.now() };
    this.calls.push(call);
    const fate = this.isUp ? this.fateOf(call) : 'no-network';
    const restores = this.world.restores;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      const answer = (status: number, raw: Buffer, fields = {}) => {
        this.received.push(String(raw));
        clock.after(this.timeFor(raw.length), () =>
          resolve({
            status,
            headers: new Map(Object.entries(fields)),
            text: async () => String(raw),
            arrayBuffer: async () => raw,
          }),
        );
      };
      if (fate === 'no-network') return reject(new TypeError('Failed to fetch'));
      if (typeof fate === 'object') return answer(fate.status, Buffer.from(fate.text));
      if (fate === 'request-lost') return;
      clock.after(fate === 'late' ? lateMs : this.timeFor(bytes), async () => {
        // No connection outlives a restore, and an upload that was cut off never arrives whole.
        if (restores !== this.world.restores || (signal.aborted && fate !== 'late')) return;
        const reply = await server.app.inject({ method, url: path, headers, payload });
        if (reply.statusCode >= 500) throw new Error(`${method} ${path} failed: ${reply.body}`);
        if (fate === 'delivered' && this.isUp)
          answer(reply.statusCode, reply.rawPayload, reply.headers);
      });
    });
  }

  /** Stands in for the WebSocket, with the server's own code at its other end. */
  openSocket(isAlive: () => boolean) {
    const { clock, server, userId, token, restores } = this.world;
    const later = (run: () => void) => clock.after(this.latencyMs, () => isAlive() && run());
    let isAnswerLost = false;
    const conversation = new LiveConversation(server.app, token, (message: any) => {
      if (isAnswerLost && message.type.endsWith('saved')) return;
      const data = JSON.stringify(message);
      this.received.push(data);
      later(() => socket.onmessage?.({ data }));
    });
    const unsubscribe = server.context.live.subscribe(userId, (news: any) =>
      conversation.tell(news),
    );
    const drop = () => {
      socket.close();
      later(() => socket.onclose?.());
    };
    const socket: any = {
      send: (text: string) => {
        const body = JSON.parse(text);
        const edits = body.edits && this.allowsLiveEdits;
        if ('token' in body) return conversation.begin(JSON.stringify({ ...body, edits }));
        if (!body.patch) return void conversation.hear(text);
        const call = {
          method: 'SEND',
          path: '/api/live',
          body,
          bytes: text.length,
          at: clock.now(),
        };
        this.calls.push(call);
        const fate = this.isUp ? this.fateOf(call) : 'no-network';
        if (fate === 'no-network' || typeof fate === 'object') return drop();
        if (fate === 'request-lost') return;
        isAnswerLost = fate === 'reply-lost';
        const arrive = () => restores === this.world.restores && conversation.hear(text);
        clock.after(fate === 'late' ? lateMs : this.timeFor(text.length), arrive);
      },
      close: () => {
        unsubscribe();
        this.sockets.delete(drop);
      },
    };
    this.sockets.add(drop);
    if (this.isUp && this.allowsSockets) queueMicrotask(() => socket.onopen?.());
    else drop();
    return socket;
  }

  private timeFor(bytes: number) {
    return this.latencyMs + (1000 * bytes) / this.bytesPerSecond;
  }
}
