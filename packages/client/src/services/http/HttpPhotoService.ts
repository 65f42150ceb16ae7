import { jpegSize, type StorageUse } from '@notebook/model';
import {
  RefusedError,
  requestTimeoutMs,
  UnreachableError,
  type PhotoService,
  type SharedSource,
} from '../../ports';
import { ours, type HttpApi } from './HttpApi';

const usualBytes = 250_000;
const bytesPerMs = 16;
const mostDoublings = 7;

export class HttpPhotoService implements PhotoService {
  /** By id, how often a transfer has run out of time. */
  private readonly timeouts = new Map<string, number>();

  constructor(private readonly api: HttpApi) {}

  async put(id: string, jpeg: Uint8Array): Promise<void> {
    const stored = await this.transfer(id, jpeg.length, (path, timeoutMs) =>
      this.api.request<{ id: string }>('PUT', path, { jpeg, timeoutMs }),
    );
    ours(stored, stored?.id === id);
  }

  async get(id: string, from?: SharedSource): Promise<Uint8Array | undefined> {
    const query = { groupId: from?.groupId, noteId: from?.noteId };
    try {
      const bytes = await this.transfer(id, usualBytes, (path, timeoutMs) =>
        this.api.download(path, { query, timeoutMs }),
      );
      return ours(bytes, jpegSize(bytes) !== undefined);
    } catch (error) {
      if (error instanceof RefusedError && error.status === 404) return undefined;
      throw error;
    }
  }

  missing(): Promise<string[]> {
    return this.api.list('/storage/missing');
  }

  async usage(): Promise<StorageUse> {
    const usage = await this.api.request<StorageUse>('GET', '/storage');
    return ours(usage, typeof usage?.quota === 'number');
  }

  /** A lost request is given up soon. A slow link or a large file gets twice the time at each try. */
  private async transfer<T>(
    id: string,
    bytes: number,
    run: (path: string, ms: number) => Promise<T>,
  ) {
    const doublings = this.timeouts.get(id) ?? 0;
    try {
      return await run(
        `/attachments/${id}`,
        (requestTimeoutMs + bytes / bytesPerMs) * 2 ** doublings,
      );
    } catch (error) {
      if (error instanceof UnreachableError && error.reason === 'timeout') {
        this.timeouts.set(id, Math.min(doublings + 1, mostDoublings));
      }
      throw error;
    }
  }
}
