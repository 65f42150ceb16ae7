import type { Prayer } from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import { CachedMap } from './CachedMap';
import { RemoteList } from './RemoteList';
import type { Shown, TalkSource } from './TalkSource';
import { WordsBox } from './WordsBox';

/** One group's prayer requests. They are fetched with its feed, so they are there offline. */
export class PrayerList {
  readonly list: RemoteList<Prayer>;
  readonly box: WordsBox;
  private readonly seen: CachedMap<number>;

  constructor(
    version: () => string,
    private readonly source: TalkSource,
  ) {
    const { groupId, queue, wordsOf } = source;
    this.list = new RemoteList({
      ...source,
      key: 'prayers',
      version,
      fetch: (service, query) => service.prayers(groupId, query),
    });
    this.box = new WordsBox(source, 'prayer', ({ id, body }) =>
      queue.add({ kind: 'prayer', id, words: wordsOf(body) }),
    );
    this.seen = new CachedMap(source.cache.section('seen'));
    makeObservable(this, { all: computed, unreadCount: computed });
  }

  /** The latest news first. */
  get all(): Shown<Prayer>[] {
    const all = new Map<string, Shown<Prayer>>(this.list.value?.map((one) => [one.id, one]));
    for (const act of this.source.queue.waiting) {
      const { id, createdAt } = act;
      const known = all.get(act.kind === 'update' ? act.prayerId : id);
      if (act.kind === 'prayer' && !known) {
        all.set(id, {
          ...act.words,
          id,
          createdAt,
          author: { id: this.source.userId, displayName: '' },
          updates: [],
          answeredAt: null,
          activity: 2 ** 52 + act.order,
          prayedCount: 0,
          prayed: false,
          suspended: false,
          isWaiting: true,
        });
      }
      if (!known) continue;
      if (act.kind === 'prayerRemoval') all.delete(id);
      if (act.kind === 'update' && !known.updates.some((update) => update.id === id)) {
        const updates = [...known.updates, { ...act.words, id, createdAt }];
        all.set(known.id, { ...known, updates, isWaiting: true });
      }
      if (act.kind === 'answered')
        all.set(id, { ...known, answeredAt: act.on ? createdAt : null, isWaiting: true });
      if (act.kind === 'prayed' && known.prayed !== act.on) {
        all.set(id, {
          ...known,
          prayed: act.on,
          prayedCount: known.prayedCount + (act.on ? 1 : -1),
        });
      }
    }
    return [...all.values()].sort((a, b) => b.activity - a.activity);
  }

  get open(): Shown<Prayer>[] {
    return this.all.filter(({ answeredAt }) => answeredAt === null);
  }

  /** Open requests that are new on this device, and that the reader has not prayed for on another. */
  get unreadCount(): number {
    const seen = this.seen.get('prayers') ?? 0;
    return this.open.filter(
      ({ author, activity, prayed }) =>
        activity > seen && !prayed && author.id !== this.source.userId,
    ).length;
  }

  markRead(): void {
    const latest = (this.list.value ?? []).reduce((most, one) => Math.max(most, one.activity), 0);
    if (this.unreadCount > 0) void this.seen.set('prayers', latest);
  }

  updateBox(prayerId: string): WordsBox {
    const { source } = this;
    return new WordsBox(source, `prayer/${prayerId}`, ({ id, body }) =>
      source.queue.add({ kind: 'update', prayerId, id, words: source.wordsOf(body) }),
    );
  }

  mark(id: string, kind: 'prayed' | 'answered', on: boolean): Promise<void> {
    return this.source.queue.tap({ kind, id, on });
  }

  async confirm(id: string): Promise<void> {
    const { link, groupId } = this.source;
    await link.call((service) => service.markPrayer(groupId, id, 'confirmation', true));
    await this.list.refresh();
  }

  /** As with a reply, one that the group already reads needs the server. */
  async remove(id: string): Promise<void> {
    const { link, groupId, queue } = this.source;
    if (queue.waiting.some((act) => act.kind === 'prayer' && act.id === id)) {
      await queue.add({ kind: 'prayerRemoval', id });
    } else {
      await link.call((service) => service.deletePrayer(groupId, id));
      await this.list.refresh();
    }
    this.updateBox(id).write('');
    for (const act of queue.all)
      if (act.kind === 'update' && act.prayerId === id) void queue.discard(act);
  }
}
