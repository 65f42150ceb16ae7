import {
  compareTimes,
  findBundledPlan,
  isUnread,
  planOfCustom,
  readMarksPerRequest,
  type Group,
  type GroupNote,
  type Plan,
  type Prayer,
  type Roster,
} from '@notebook/model';
import { action, computed, computedStruct, makeObservable, observableRef } from 'mobx';
import type { Ports } from '../../../ports';
import { coalesce } from '../coalesce';
import { Feed } from './Feed';
import type { JsonCache } from '../../JsonCache';
import { endsAccess, ignoreServiceError, type GroupLink } from '../GroupLink';
import { RemoteView } from './RemoteView';
import { WantedNotes } from './WantedNotes';
import type { Act } from '../talk/Act';
import { ActQueue } from '../talk/ActQueue';
import { CachedMap } from '../talk/CachedMap';
import { PrayerList } from '../talk/PrayerList';
import type { TalkSource } from '../talk/TalkSource';
import { Thread } from '../talk/Thread';
import type { ReplyDraft } from '../talk/WordsBox';

export interface GroupSource {
  userId: string | null;
  link: GroupLink;
  cache: JsonCache;
  ports: Pick<Ports, 'scheduler' | 'clock' | 'newId'>;
  wordsOf: TalkSource['wordsOf'];
  onAccessEnded(): Promise<void>;
}

/** One group, or the notes between two friends, kept in step with the server. */
export class GroupStore {
  readonly id: string;
  readonly feed: Feed;
  readonly roster: RemoteView<Roster>;
  readonly prayers: PrayerList;
  readonly queue: ActQueue;
  readonly whenLoaded: Promise<void>;
  private readonly talk: TalkSource;
  private readonly wanted: WantedNotes;
  private readonly threads = new Map<string, Thread>();

  constructor(
    public details: Group,
    private readonly source: GroupSource,
  ) {
    const { link, cache, ports } = source;
    this.id = details.id;
    this.feed = new Feed(cache);
    this.wanted = new WantedNotes(
      this.feed,
      async (shareId) =>
        (await link.call((service) => service.wholeNote(this.id, shareId))).items[0],
    );
    const reach = { groupId: this.id, link, cache };
    this.queue = new ActQueue({
      ...reach,
      clock: ports.clock,
      showResults: (sent) => this.showResults(sent),
    });
    this.talk = {
      ...reach,
      userId: source.userId!,
      queue: this.queue,
      drafts: new CachedMap(cache.section('draft')),
      newId: () => ports.newId(),
      wordsOf: source.wordsOf,
      catchUp: this.catchUp,
    };
    this.prayers = new PrayerList(() => this.details.prayerVersion, this.talk);
    this.whenLoaded = Promise.all([
      this.feed.load(ports.scheduler.start()).catch(() => this.feed.clear()),
      ...[this.queue, this.talk.drafts, this.prayers.list].map((part) => part.whenLoaded),
    ]).then(() => this.latestStudy()?.replies.whenLoaded);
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
      posts: computed,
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
    const { feed, talk, threads } = this;
    if (!threads.has(shareId))
      threads.set(shareId, new Thread(shareId, () => feed.find(shareId), talk));
    return threads.get(shareId)!;
  }

  /** The pinned note, then notes and prayer requests with the latest news first. */
  get posts(): (GroupNote | Prayer)[] {
    const pinned = this.feed.find(this.details.pinnedShareId ?? '');
    const rest = [...this.feed.notes.filter((note) => note !== pinned), ...this.prayers.all];
    return [...(pinned ? [pinned] : []), ...rest.sort((a, b) => b.activity - a.activity)];
  }

  /** Unread notes, new prayer requests, and words of the user's that were refused. */
  get unreadCount(): number {
    return this.feed.unreadCount + this.prayers.unreadCount + this.queue.refused.length;
  }

  /** Words that may exist only on this device: begun, waiting or refused. */
  async unsentReplies(): Promise<ReplyDraft[]> {
    const { drafts, queue } = this.talk;
    await Promise.all([drafts.whenLoaded, queue.whenLoaded]);
    const queued = queue.all.flatMap((act) => ('words' in act ? { ...act.words, id: act.id } : []));
    return [...drafts.values, ...queued];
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

  /** While a screen shows the note. Returns the way to stop. */
  wantWhole(shareId: string): () => void {
    const stop = this.wanted.add(shareId);
    if (this.feed.find(shareId)?.partial) void this.catchUp();
    return stop;
  }

  get isBehind(): boolean {
    if (this.wanted.missing.length > 0) return true;
    const { cursor, unsentMarks } = this.feed.position;
    return (
      cursor !== this.details.cursor ||
      !this.feed.isWhole ||
      this.prayers.list.isBehind ||
      this.latestStudy()?.replies.isBehind ||
      unsentMarks.length > 0
    );
  }

  readonly catchUp = coalesce(async () => {
    await this.whenLoaded;
    try {
      await this.sendMarks();
      if (this.feed.position.cursor !== null) await this.pullChanges();
      await this.pullWanted();
      while (!this.feed.isWhole && !this.source.cache.isClosed) await this.pullPage();
      for (const list of [this.prayers.list, this.latestStudy()?.replies]) {
        await list?.whenLoaded;
        if (list?.isBehind) await list.refresh();
      }
    } catch (error) {
      if (endsAccess(error)) await this.source.onAccessEnded();
      else ignoreServiceError(error);
    }
  });

  async erase(): Promise<void> {
    this.source.cache.close();
    await this.source.cache.erase();
  }

  /** Its answers are fetched unopened, for a meeting where there is no signal. */
  private latestStudy() {
    const [note] = this.feed.unordered
      .filter(({ asksQuestions }) => asksQuestions)
      .sort((a, b) => compareTimes(b.sharedAt, a.sharedAt));
    return note && this.thread(note.shareId);
  }

  private async clear() {
    const lists = [this.prayers.list, ...[...this.threads.values()].map(({ replies }) => replies)];
    await Promise.all([this.feed, ...lists].map((part) => part.clear()));
  }

  private async showResults(sent: Act[]) {
    const lists = sent.map((act) =>
      'shareId' in act ? this.thread(act.shareId).replies : this.prayers.list,
    );
    await Promise.all([this.catchUp(), ...[...new Set(lists)].map((list) => list.refresh())]);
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
      service.feedChanges(this.id, cursor, this.feed.longestWanted),
    );
    this.setDetails(group);
    const items = await this.wanted.complete(changes.items);
    await (reset ? this.clear() : this.feed.update({ ...changes, items }));
    if (more) await this.pullChanges();
  }

  private async pullPage() {
    const { cursor, next } = this.feed.position;
    const page = await this.source.link.call((service) =>
      service.feed(this.id, next, this.feed.longestWanted),
    );
    await this.feed.update({ items: page.items, next: page.next, cursor: cursor ?? page.cursor });
    await this.pullWanted();
  }

  private async pullWanted() {
    const { missing } = this.wanted;
    if (missing.length > 0) await this.feed.update({ items: await this.wanted.complete(missing) });
  }
}
