import { allPages, parseJson, type ApiErrorBody, type Page } from '@notebook/model';
import { RefusedError, requestTimeoutMs, UnreachableError } from '../../ports';
import type { Clock, TokenSource } from '../../ports';

export interface Network {
  /** Without `/api` and without a trailing slash. */
  serverUrl: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  clock: Clock;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  body?: unknown;
  /** Sent as it is, in place of a body. */
  jpeg?: Uint8Array;
  query?: Record<string, string | number | null | undefined>;
  timeoutMs?: number;
}

/** Every request to the backend goes through here. Throws `RefusedError` or `UnreachableError`. */
export class HttpApi {
  constructor(
    readonly network: Network,
    readonly token: TokenSource = () => null,
  ) {}

  async request<T>(method: Method, path: string, options: RequestOptions = {}): Promise<T> {
    const { reply, isEmpty } = await this.exchange(method, path, options, readJson);
    return ours(reply as T, isEmpty || reply !== undefined);
  }

  /** For a request that is answered with nothing. */
  async command(method: Method, path: string, options?: RequestOptions): Promise<void> {
    ours(undefined, (await this.request(method, path, options)) === undefined);
  }

  /** The items of every page, or with a `limit` of the first. */
  list<T>(path: string, { query, timeoutMs }: RequestOptions = {}): Promise<T[]> {
    return allPages(async (after) => {
      const options = { query: { after, ...query }, timeoutMs };
      const page = await this.request<Page<T>>('GET', path, options);
      return ours(query?.limit ? { ...page, next: null } : page, Array.isArray(page?.items));
    });
  }

  download(path: string, options: RequestOptions): Promise<Uint8Array> {
    return this.exchange('GET', path, options, readBytes);
  }

  private async exchange<T>(
    method: Method,
    path: string,
    options: RequestOptions,
    read: (response: Response) => Promise<T>,
  ): Promise<T> {
    const { body, jpeg, query, timeoutMs = requestTimeoutMs } = options;
    const { serverUrl, fetch, clock } = this.network;
    const token = this.token();
    const abort = new AbortController();
    const cancelTimeout = clock.after(timeoutMs, () => abort.abort());
    let failure: Error;
    try {
      const response = await fetch(`${serverUrl}/api${path}${queryString(query)}`, {
        method,
        headers: {
          ...(token !== null && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(jpeg && { 'content-type': 'image/jpeg' }),
        },
        body: (jpeg as Uint8Array<ArrayBuffer> | undefined) ?? JSON.stringify(body),
        signal: abort.signal,
      });
      if (response.status < 300) return await read(response);
      failure = failureOf(response.status, parseJson(await response.text()));
    } catch {
      failure = new UnreachableError(abort.signal.aborted ? 'timeout' : 'network');
    } finally {
      cancelTimeout();
    }
    throw failure;
  }
}

// Android's `fetch` gives a body that was cut off as if it were whole, so both readers check.
async function readJson(response: Response): Promise<{ reply?: unknown; isEmpty: boolean }> {
  if (response.status === 204) return { isEmpty: true };
  const reply = parseJson(await response.text());
  if (reply === undefined && response.headers.get('content-type')?.includes('json')) {
    throw new UnreachableError('network');
  }
  return { reply, isEmpty: false };
}

async function readBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length < Number(response.headers.get('content-length'))) {
    throw new UnreachableError('network');
  }
  return bytes;
}

/** A captive portal can answer 200 with JSON of its own. */
export function ours<T>(reply: T, hasOurShape: boolean): T {
  if (!hasOurShape) throw new UnreachableError('foreign-reply');
  return reply;
}

function failureOf(status: number, reply: unknown): Error {
  if (isErrorBody(reply)) return new RefusedError(status, reply);
  // A proxy in front of the server says this with a page of its own.
  if (status === 413) return new RefusedError(status, { code: 'too-large', message: 'Too large' });
  return new UnreachableError(speaksForServer(status) ? 'server' : 'foreign-reply');
}

/** Ids can come from a link, so each is escaped to stay one segment of the path. */
export function path(...segments: string[]): string {
  return `/${segments.map(encodeURIComponent).join('/')}`;
}

function queryString(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** As a proxy does when the server behind it is busy or down. 511 is a captive portal's own status. */
function speaksForServer(status: number): boolean {
  return status === 429 || (status >= 500 && status !== 511);
}

function isErrorBody(reply: unknown): reply is ApiErrorBody {
  const { code, message } = (reply ?? {}) as Partial<ApiErrorBody>;
  return typeof code === 'string' && typeof message === 'string';
}
