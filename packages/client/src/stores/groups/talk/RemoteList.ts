import type { ListChanges, ListQuery } from '@notebook/model';
import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { GroupService } from '../../../ports';
import type { JsonCache } from '../../JsonCache';
import { coalesce } from '../coalesce';
import { ignoreServiceError, type GroupLink } from '../GroupLink';

interface Source<T> {
  link: GroupLink;
  cache: JsonCache;
  key: string;
  /** Observable. It changes whenever the server's list may have. */
  version(): string;
  fetch(service: GroupService, query: ListQuery): Promise<ListChanges<T>>;
}

interface Held<T> {
  items: T[];
  cursor?: string;
  version?: string;
}

/** A list on the server, of which only the changes are fetched. Offline, its last view stays. */
export class RemoteList<T extends { id: string }> {
  readonly whenLoaded: Promise<void>;
  private held: Held<T> | null = null;

  constructor(private readonly source: Source<T>) {
    makeObservable<this, 'held' | 'hold'>(this, { held: observableRef, hold: action });
    this.whenLoaded = source.cache
      .read<Held<T> | T[]>(source.key)
      // Release 0.1.0 stored the bare items.
      .then((stored) => this.hold(Array.isArray(stored) ? { items: stored } : stored));
  }

  /** In no order. Null until the cache or the server has answered. */
  get value(): readonly T[] | null {
    return this.held?.items ?? null;
  }

  get isBehind(): boolean {
    return this.held?.version !== this.source.version();
  }

  /** Returns the way to stop. */
  watch(): () => void {
    const { version, link } = this.source;
    return reaction(() => `${version()} ${link.state}`, this.refresh, { fireImmediately: true });
  }

  readonly refresh = coalesce(async () => {
    await this.whenLoaded;
    await this.pull().catch(ignoreServiceError);
  });

  async clear(): Promise<void> {
    await this.whenLoaded;
    await this.store(null);
  }

  private async pull() {
    const { link, fetch } = this.source;
    const version = this.source.version();
    const items = new Map(this.value?.map((item) => [item.id, item]));
    let query: ListQuery = { after: this.held?.cursor };
    for (let isDone = false; !isDone;) {
      const page = await link.call((service) => fetch(service, query));
      if (page.reset) items.clear();
      for (const item of page.items) items.set(item.id, item);
      const kept = page.ids && new Set(page.ids);
      if (kept) for (const id of items.keys()) if (!kept.has(id)) items.delete(id);
      const hasRemovals = !page.more && !kept && items.size !== page.count;
      query = { after: page.cursor, ...(hasRemovals && { ids: true }) };
      isDone = !page.more && !hasRemovals;
    }
    await this.store({ items: [...items.values()], cursor: query.after, version });
  }

  private async store(held: Held<T> | null) {
    this.hold(held);
    await this.source.cache.write([[this.source.key, held]]);
  }

  private hold(held: Held<T> | null) {
    this.held = held;
  }
}
