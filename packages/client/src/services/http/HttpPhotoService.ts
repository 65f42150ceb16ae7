import { jpegSize, photoLimits, type StorageUse } from '@notebook/model';
import { RefusedError, UnreachableError, type PhotoService, type SharedSource } from '../../ports';
import { ours, type HttpApi } from './HttpApi';

/** A transfer cannot be taken up again, so it is given the time that a link of 32 kbit/s needs. */
const timeoutFor = (bytes: number) => 20_000 + bytes / 4;
const usualBytes = 400_000;

export class HttpPhotoService implements PhotoService {
  /** Those whose download ran out of time, which are perhaps unusually large. */
  private readonly slow = new Set<string>();

  constructor(private readonly api: HttpApi) {}

  async put(id: string, jpeg: Uint8Array): Promise<void> {
    const options = { jpeg, timeoutMs: timeoutFor(jpeg.length) };
    const stored = await this.api.request<{ id: string }>('PUT', `/attachments/${id}`, options);
    ours(stored, stored?.id === id);
  }

  async get(id: string, from?: SharedSource): Promise<Uint8Array | undefined> {
    const query = { groupId: from?.groupId, noteId: from?.noteId };
    const timeoutMs = timeoutFor(this.slow.has(id) ? photoLimits.bytes : usualBytes);
    try {
      const bytes = await this.api.download(`/attachments/${id}`, { query, timeoutMs });
      return ours(bytes, jpegSize(bytes) !== undefined);
    } catch (error) {
      if (error instanceof RefusedError && [403, 404].includes(error.status)) return undefined;
      if (error instanceof UnreachableError && error.reason === 'timeout') this.slow.add(id);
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
}
