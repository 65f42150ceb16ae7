import { RefusedError, requestTimeoutMs, UnreachableError, type Clock } from '../ports';

interface Load {
  size: number;
  /** False for a single document. */
  canShrink: boolean;
  /** The longest that it may be given, once it cannot shrink. */
  longestMs: number;
}

/** Fits requests to the link, so that weak signal still makes progress. */
export class Pace {
  private timeoutMs = requestTimeoutMs;

  /** `size` is how much the next request should carry, in whatever unit the caller counts. */
  constructor(
    public size: number,
    private readonly largest: number,
    private readonly clock: Clock,
  ) {}

  async run<T>(load: Load, request: (timeoutMs: number) => Promise<T>): Promise<T> {
    const startedAt = this.clock.now();
    const timeoutMs = Math.max(requestTimeoutMs, Math.min(this.timeoutMs, load.longestMs));
    try {
      const reply = await request(timeoutMs);
      if (this.clock.now() - startedAt < requestTimeoutMs / 4) {
        this.size = Math.min(this.size * 2, this.largest);
        this.timeoutMs = requestTimeoutMs;
      }
      return reply;
    } catch (error) {
      const timedOut = error instanceof UnreachableError && error.reason === 'timeout';
      if (load.canShrink && (timedOut || isAboutContent(error))) {
        this.size = Math.ceil(load.size / 2);
      } else if (timedOut) {
        this.timeoutMs = timeoutMs * 2;
      }
      throw error;
    }
  }
}

/** The server will not take what the request holds, and sending it again would not help. */
export function isAboutContent(error: unknown): error is RefusedError {
  return error instanceof RefusedError && [400, 403, 413, 422].includes(error.status);
}
