import {
  findBundledPlan,
  isUnread,
  planOfCustom,
  readMarksPerRequest,
  type Group,
  type GroupNote,
  type Plan,
  type Roster,
} from '@notebook/model';
import { action, computed, computedStruct, makeObservable, observableRef } from 'mobx';
import type { Ports } from '../../../ports';
import { coalesce } from '../coalesce';
import { Feed } from './Feed';
import type { JsonCache } from '../../JsonCache';
import { endsAccess, ignoreServiceError, type GroupLink } from '../GroupLink';
import { RemoteView } from './RemoteView';
import { Thread, type ReplyDraft } from './Thread';

export interface GroupSource {
  userId: string | null;
  link: GroupLink;
  cache: JsonCache;
  ports: Pick<Ports, 'scheduler' | 'clock' | 'newId'>;
  onAccessEnded(): Promise<void>;
}

/** One group, or the notes between two friends, kept in step with the server. */
export class GroupStore {
  readonly id: string;
  readonly feed: Feed;
  readonly roster: RemoteView<Roster>;
  readonly whenLoaded: Promise<void>;
  private readonly threads = new Map<string, Thread>();

  constructor(
    public details: Group,
    private readonly source: GroupSource,
  ) {
    const { link, cache, ports } = source;
    this.id = details.id;
    this.feed = new Feed(cache);
    this.whenLoaded = this.feed.load(ports.scheduler.start()).catch(() => this.feed.clear());
    this.roster = new RemoteView({
      link,
      cache,
      key: 'roster',
      version: () => this.details.rosterVersion,
      fetch: () => link.call((service) => service.roster(this.id)),
    });
    makeObservable<this, 'planChoice'>(this, {
      details: observableRef,
      plan: computed,
      planChoice: computedStruct,
      setDetails: action,
    });
  }

  get isOwner(): boolean {
    return this.details.ownerId === this.source.userId;
  }

  /** The days of the group's plan. Undefined too for a bundled plan that only a newer app has. */
  get plan(): Plan | undefined {
    const choice = this.planChoice;
    if (!choice) return undefined;
    return choice.custom ? planOfCustom(choice.custom) : findBundledPlan(choice.planId);
  }

  // Compared by value, so that the days are not balanced again with every change to the group.
  private get planChoice() {
    return this.details.plan;
  }

  setDetails(details: Group): void {
    this.details = details;
  }

  thread(shareId: string): Thread {
    const { source, feed, catchUp, threads } = this;
    if (!threads.has(shareId)) {
      const parts = { ...source, feed, catchUp, newId: () => source.ports.newId() };
      threads.set(shareId, new Thread({ groupId: this.id, shareId }, parts));
    }
    return threads.get(shareId)!;
  }

  /** A full device holds the newest only in memory. */
  async unsentReplies(): Promise<ReplyDraft[]> {
    const stored = await this.source.cache.all<ReplyDraft>('draft/');
    const open = [...this.threads.values()].flatMap(({ draft }) => draft ?? []);
    return [...open, ...stored.filter(({ id }) => !open.some((draft) => draft.id === id))];
  }

  /** Shows at once, also offline. The reader's other devices hear of it from the server. */
  async markRead(notes: readonly GroupNote[]): Promise<void> {
    const reads = notes
      .filter(isUnread)
      .map(({ shareId, activity }) => ({ shareId, seen: activity }));
    if (reads.length === 0) return;
    await this.whenLoaded;
    await this.feed.update({ reads, unsentMarks: [...this.feed.position.unsentMarks, ...reads] });
    await this.catchUp();
  }

  get isBehind(): boolean {
    const { cursor, unsentMarks } = this.feed.position;
    return cursor !== this.details.cursor || !this.feed.isWhole || unsentMarks.length > 0;
  }

  readonly catchUp = coalesce(async () => {
    await this.whenLoaded;
    try {
      await this.sendMarks();
      if (this.feed.position.cursor !== null) await this.pullChanges();
      while (!this.feed.isWhole && !this.source.cache.isClosed) await this.pullPage();
    } catch (error) {
      if (endsAccess(error)) await this.source.onAccessEnded();
      else ignoreServiceError(error);
    }
  });

  async erase(): Promise<void> {
    this.source.cache.close();
    await this.source.cache.erase();
  }

  private async sendMarks() {
    while (this.feed.position.unsentMarks.length > 0) {
      const marks = this.feed.position.unsentMarks.slice(0, readMarksPerRequest);
      await this.source.link.call((service) => service.markRead(this.id, marks));
      await this.feed.update({ unsentMarks: this.feed.position.unsentMarks.slice(marks.length) });
    }
  }

  private async pullChanges(): Promise<void> {
    const cursor = this.feed.position.cursor!;
    const { group, reset, more, ...changes } = await this.source.link.call((service) =>
      service.feedChanges(this.id, cursor),
    );
    this.setDetails(group);
    await (reset ? this.feed.clear() : this.feed.update(changes));
    if (more) await this.pullChanges();
  }

  private async pullPage() {
    const { cursor, next } = this.feed.position;
    const page = await this.source.link.call((service) => service.feed(this.id, next));
    await this.feed.update({ items: page.items, next: page.next, cursor: cursor ?? page.cursor });
  }
}
