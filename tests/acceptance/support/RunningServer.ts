import getPort from 'get-port';
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const command = fileURLToPath(new URL('../../../dist/cli.js', import.meta.url));

export const password = 'a quiet morning walk';

/** The built product, started as an operator would start it, on an empty database. */
export class RunningServer {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'notebook-'));
  private process?: ChildProcess;

  private constructor(
    readonly port: number,
    private readonly settings: Record<string, string>,
  ) {}

  static async start(settings: Record<string, string> = {}) {
    const server = new RunningServer(await getPort(), settings);
    await server.start();
    return server;
  }

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  async start() {
    const env = {
      PATH: process.env.PATH,
      PORT: `${this.port}`,
      DATA_DIR: this.dataDir,
      ...this.settings,
    };
    const child = spawn(process.execPath, [command], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    this.process = child;
    await new Promise<void>((resolve, reject) => {
      child.stdout.on('data', (output) => `${output}`.includes(`:${this.port}`) && resolve());
      child.on('exit', (code) => reject(new Error(`The server exited with ${code}`)));
    });
  }

  /** One of the operator's commands, on this server's data. */
  run(...args: string[]) {
    const env = { DATA_DIR: this.dataDir, PUBLIC_URL: this.url, ...this.settings };
    return execFileSync(process.execPath, [command, ...args], { env, encoding: 'utf8' });
  }

  async stop() {
    if (this.process?.kill('SIGKILL')) await once(this.process, 'exit');
  }

  async dispose() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  /** Calls the API and returns its reply. Anything but success throws. */
  async call(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ) {
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  /** An account as the API sees it, for preparing and checking what the screens do. */
  async account(email = 'reader@example.org', route: 'sign-up' | 'sign-in' = 'sign-up') {
    const { token, user } = await this.call('POST', `/auth/${route}`, {
      body: { email, password },
    });
    const call = (method: string, path: string, body?: unknown) =>
      this.call(method, path, { token, body });
    return {
      email,
      user,
      call,
      list: async (collection: string) => (await call('GET', `/${collection}`)).items,
      async create(collection: string, documents: { id: string; [field: string]: unknown }[]) {
        for (let at = 0; at < documents.length; at += 100) {
          const ops = documents.slice(at, at + 100).map((payload) => ({
            opId: crypto.randomUUID(),
            collection,
            docId: payload.id,
            op: 'upsert',
            baseRev: null,
            payload,
          }));
          const { results } = await call('POST', '/changes', { head: null, ops });
          const refused = results.find((result) => !result.applied);
          if (refused) throw new Error(`Not created: ${JSON.stringify(refused)}`);
        }
      },
    };
  }
}
