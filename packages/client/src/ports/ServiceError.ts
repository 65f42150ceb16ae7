import type { ApiErrorBody } from '@notebook/model';

/** No answer of ours came: no network, a timeout, a captive portal's page, or a proxy's for the server. */
export class UnreachableError extends Error {
  constructor(readonly reason: 'network' | 'timeout' | 'foreign-reply' | 'server') {
    super(`The server is unreachable: ${reason}`);
  }
}

/** The service itself answered, and said no. */
export class RefusedError extends Error {
  readonly code: string;
  /** With `blocked-word`: the one to change. */
  readonly word?: string;
  /** With `edited-since`: the reply's own. */
  readonly revision?: number;

  constructor(
    readonly status: number,
    { code, message, word, revision }: ApiErrorBody & { word?: string; revision?: number },
  ) {
    super(message);
    this.code = code;
    this.word = word;
    this.revision = revision;
  }
}

/** The connection works, and the fault lies at its other end. */
export function isServerDown(error: unknown): boolean {
  if (error instanceof UnreachableError) return error.reason === 'server';
  return error instanceof RefusedError && error.status >= 500;
}
