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
      const answer = (status: number, raw: Buffer) =>
        clock.after(this.timeFor(raw.length), () =>
          resolve({ status, text: async () => String(raw), arrayBuffer: async () => raw }),
        );
      if (fate === 'no-network') return reject(new TypeError('Failed to fetch'));
      if (typeof fate === 'object') return answer(fate.status, Buffer.from(fate.text));
      if (fate === 'request-lost') return;
      clock.after(fate === 'late' ? lateMs : this.timeFor(bytes), async () => {
        // No connection outlives a restore, and an upload that was cut off never arrives whole.
        if (restores !== this.world.restores || (signal.aborted && fate !== 'late')) return;
        const reply = await server.app.inject({ method, url: path, headers, payload });
        if (reply.statusCode >= 500) throw new Error(`${method} ${path} failed: ${reply.body}`);
        if (fate === 'delivered' && this.isUp) answer(reply.statusCode, reply.rawPayload);
      });
    });
  }

  /** Stands in for the WebSocket, fed by the server's own hub. */
  openSocket(isAlive: () => boolean) {
    const { clock, server, userId } = this.world;
    const later = (run: () => void) => clock.after(this.latencyMs, () => isAlive() && run());
    const say = (message: object) =>
      later(() => socket.onmessage?.({ data: JSON.stringify(message) }));
    const unsubscribe = server.context.live.subscribe(userId, say);
    const drop = () => {
      socket.close();
      later(() => socket.onclose?.());
    };
    const socket: any = {
      close: () => {
        unsubscribe();
        this.sockets.delete(drop);
      },
    };
    this.sockets.add(drop);
    if (this.isUp && this.allowsSockets) say({ type: 'ready' });
    else drop();
    return socket;
  }

  private timeFor(bytes: number) {
    return this.latencyMs + (1000 * bytes) / this.bytesPerSecond;
  }
}
