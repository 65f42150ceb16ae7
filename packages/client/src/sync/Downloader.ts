import { collections, type Documents, type CollectionName } from '@notebook/model';
import type { Ports, SyncService } from '../ports';
import type { Replica } from '../replica';
import type { Task } from '../scheduler';
import { Pace } from './Pace';

const pageSizes = { first: 100, largest: 500 };
const mostRecent = 25;
const longestPageMs = 160_000;

export class Downloader {
  private readonly pace: Pace;
  private readonly task: Task;

  constructor(
    private readonly replica: Replica,
    { clock, scheduler }: Pick<Ports, 'clock' | 'scheduler'>,
  ) {
    this.pace = new Pace(pageSizes.first, pageSizes.largest, clock);
    this.task = scheduler.start();
  }

  /** Says whether there is more. */
  async pullPage(service: SyncService): Promise<boolean> {
    const { position, reconciler, records } = this.replica;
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
    if (page.more) await this.task.pause();
    await this.task.each(page.changes, ({ collection, docId, rev, doc }) => {
      // A newer server may have collections that this app has not.
      if (!Object.hasOwn(collections, collection)) return;
      reconciler.pulled(collection, docId, { rev, doc: doc as Documents[CollectionName] | null });
    });
    position.advance(page.cursor, records.agreedCount, !page.more);
    if (!page.more) this.task.finish();
    return page.more;
  }
}
