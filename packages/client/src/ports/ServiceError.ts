import type { ApiErrorBody } from '@notebook/model';

/** No answer of ours came: no network, a timeout, or a captive portal's page. */
export class UnreachableError extends Error {
  constructor(readonly reason: 'network' | 'timeout' | 'foreign-reply') {
    super(`The server is unreachable: ${reason}`);
  }
}

/** The service itself answered, and said no. */
export class RefusedError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    { code, message }: ApiErrorBody,
  ) {
    super(message);
    this.code = code;
  }
}
