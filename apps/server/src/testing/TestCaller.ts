import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Calls the API over real HTTP. Paths start after `/api`. */
export class TestCaller {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async request(method: string, path: string, body?: unknown) {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': isFile ? 'image/jpeg' : 'application/json' }),
      },
      body: isFile ? Buffer.from(body) : JSON.stringify(body),
    });
    const { status, headers } = response;
    const isPhoto = headers.get('content-type') === 'image/jpeg';
    const read = isPhoto ? new Uint8Array(await response.arrayBuffer()) : await response.text();
    const parsed: any = typeof read === 'string' ? read && JSON.parse(read) : read;
    return { status, headers, body: parsed };
  }

  get = (path: string) => this.request('GET', path);
  post = (path: string, body?: unknown) => this.request('POST', path, body);
  put = (path: string, body?: unknown) => this.request('PUT', path, body);
  patch = (path: string, body?: unknown) => this.request('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.request('DELETE', path, body);

  /** Writes a document, or deletes it with a null `payload`. */
  write(path: string, payload: object | null, baseRev: string | null = null) {
    const body = { opId: randomUUID(), baseRev, head: null, payload };
    return this.request(payload ? 'PUT' : 'DELETE', path, body);
  }

  /** Resolves once the server has said `ready`. `messages` collects what it says afterwards. */
  async listen() {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/api/live`);
    const messages: any[] = [];
    const closed = once(socket, 'close').then(([code]) => code as number);
    socket.on('message', (data) => {
      const message = JSON.parse(String(data));
      if (message.type !== 'ready') messages.push(message);
    });
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: this.token }));
    await Promise.race([once(socket, 'message'), closed]);
    return { socket, messages, closed };
  }

  async signUp(fields: { email?: string; password?: string; displayName?: string } = {}) {
    const { email = `${randomUUID()}@example.org`, password = 'a long test password' } = fields;
    const { status, body } = await this.post('/auth/sign-up', { ...fields, email, password });
    if (status >= 300) throw new Error(`Sign-up was refused: ${body.code}`);
    const { token, user } = body;
    return Object.assign(new TestCaller(this.url, token), {
      id: user.id as string,
      user,
      email,
      password,
    });
  }
}

export type TestUser = Awaited<ReturnType<TestCaller['signUp']>>;
