import { collections, type Documents, type CollectionName } from '@notebook/model';
import { yieldToScreen, type Clock, type SyncService } from '../ports';
import type { Replica } from '../replica';
import { Pace } from './Pace';

const pageSizes = { first: 100, largest: 500 };
const mostRecent = 25;
const longestPageMs = 160_000;

export class Downloader {
  private readonly pace: Pace;

  constructor(
    private readonly replica: Replica,
    private readonly clock: Clock,
  ) {
    this.pace = new Pace(pageSizes.first, pageSizes.largest, clock);
  }

  /** Says whether there is more. */
  async pullPage(service: SyncService): Promise<boolean> {
    const { position, reconciler, records, bulk } = this.replica;
    const { after, head } = position;
    const limit = this.pace.size;
    // The feed runs from the oldest change, but a new device should open on the newest notes.
    const recent = after === null ? Math.min(mostRecent, Math.floor(limit / 4)) : undefined;
    const load = { size: limit, canShrink: limit > 1, longestMs: longestPageMs };
    const page = await this.pace.run(load, (timeoutMs) =>
      service.pull({ after, head, limit, recent }, timeoutMs),
    );
    position.setHead(page.head);
    // Parsing a full page was a task's worth already.
    if (page.more) await yieldToScreen(this.clock);
    await bulk.runPart(page.changes, ({ collection, docId, rev, doc }) => {
      // A newer server may have collections that this app has not.
      if (!Object.hasOwn(collections, collection)) return;
      reconciler.pulled(collection, docId, { rev, doc: doc as Documents[CollectionName] | null });
    });
    position.advance(page.cursor, records.agreedCount, !page.more);
    if (!page.more) bulk.finish();
    return page.more;
  }
}
