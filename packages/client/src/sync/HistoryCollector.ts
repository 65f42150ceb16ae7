import { RefusedError, type Clock, type SyncService } from '../ports';
import type { Replica } from '../replica';
import { isAboutContent, Pace } from './Pace';

const longestMs = 160_000;

/** The server drops a note's versions with the note, so they are fetched before it is deleted. */
export class HistoryCollector {
  private readonly pace: Pace;

  constructor(
    private readonly replica: Replica,
    clock: Clock,
  ) {
    this.pace = new Pace(1, 1, clock);
  }

  /** Says whether there was anything to fetch. */
  async fetchNext(service: SyncService): Promise<boolean> {
    const { records, shelf } = this.replica;
    const id = [...records.tables.notes.waiting].find((id) =>
      this.replica.awaitsHistory('notes', id),
    );
    if (id === undefined) return false;
    const versions = await this.pace
      .run({ size: 1, canShrink: false, longestMs }, (timeoutMs) =>
        service.versions(id, { timeoutMs }),
      )
      .catch((error) => {
        // Asking again would get the same answer, and the note would never leave the server.
        if (isAboutContent(error) || (error instanceof RefusedError && error.status === 404)) {
          return [];
        }
        throw error;
      });
    // It may have been erased or restored meanwhile.
    if (this.replica.awaitsHistory('notes', id)) shelf.collect(id, versions);
    return true;
  }
}
