import type { ApiErrorBody } from '@notebook/model';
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
    const { status, text } = await this.exchange(method, path, options);
    if (status === 204) return undefined as T;
    // A proxy in front of the server says this with a page of its own.
    if (status === 413) throw new RefusedError(status, { code: 'too-large', message: 'Too large' });
    const reply = parseReply(text);
    if (status < 300) return ours(reply as T, reply !== undefined);
    if (isErrorBody(reply)) throw new RefusedError(status, reply);
    throw new UnreachableError(speaksForServer(status) ? 'server' : 'foreign-reply');
  }

  private async exchange(method: Method, path: string, options: RequestOptions) {
    const { body, query, timeoutMs = requestTimeoutMs } = options;
    const { serverUrl, fetch, clock } = this.network;
    const token = this.token();
    const abort = new AbortController();
    const cancelTimeout = clock.after(timeoutMs, () => abort.abort());
    try {
      const response = await fetch(`${serverUrl}/api${path}${queryString(query)}`, {
        method,
        headers: {
          ...(token !== null && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
        signal: abort.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch {
      throw new UnreachableError(abort.signal.aborted ? 'timeout' : 'network');
    } finally {
      cancelTimeout();
    }
  }
}

/** A captive portal can answer 200 with JSON of its own. */
export function ours<T>(reply: T, hasOurShape: boolean): T {
  if (!hasOurShape) throw new UnreachableError('foreign-reply');
  return reply;
}

function queryString(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function parseReply(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** As a proxy does when the server behind it is busy or down. 511 is a captive portal's own status. */
function speaksForServer(status: number): boolean {
  return status === 429 || (status >= 500 && status !== 511);
}

function isErrorBody(reply: unknown): reply is ApiErrorBody {
  const { code, message } = (reply ?? {}) as Partial<ApiErrorBody>;
  return typeof code === 'string' && typeof message === 'string';
}
