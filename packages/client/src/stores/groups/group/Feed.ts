import {
  cachedSizeOf,
  isUnread,
  longestWanted,
  type GroupNote,
  type ReadMark,
} from '@notebook/model';
import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Task } from '../../../scheduler';
import type { JsonCache } from '../../JsonCache';

export interface FeedPosition {
  /** Where changes carry on. Null until the first page has come. */
  cursor: string | null;
  /** The next page of older notes. Null once the device holds them all. */
  next: string | null;
  unsentMarks: ReadMark[];
}

interface FeedUpdate extends Partial<FeedPosition> {
  items?: GroupNote[];
  removedShareIds?: string[];
  reads?: ReadMark[];
}

const start: FeedPosition = { cursor: null, next: null, unsentMarks: [] };

/** One group's notes on this device: all of them, so that search and Passages work offline. */
export class Feed {
  position = start;
  /** Once a write has failed, the stored position stays behind, so a relaunch fetches the rest. */
  private hasGap = false;
  private size = 0;
  private readonly byShareId = observable.map<string, GroupNote>([], { deep: false });

  constructor(private readonly cache: JsonCache) {
    makeObservable(this, {
      position: observableRef,
      notes: computed,
      unordered: computed,
      unreadCount: computed,
      partialCount: computed,
    });
  }

  /** The latest share or reply first. */
  get notes(): GroupNote[] {
    return [...this.unordered].sort((a, b) => b.activity - a.activity);
  }

  /** For counts and indexes, which need not pay for sorting. */
  get unordered(): GroupNote[] {
    return [...this.byShareId.values()];
  }

  get unreadCount(): number {
    return this.unordered.filter(isUnread).length;
  }

  /** How many are held only by their opening. */
  get partialCount(): number {
    return this.unordered.filter((note) => note.partial).length;
  }

  get longestWanted(): number | null {
    return longestWanted(this.size);
  }

  /** False while notes that exist may still be missing here. */
  get isWhole(): boolean {
    return this.position.cursor !== null && this.position.next === null;
  }

  find(shareId: string): GroupNote | undefined {
    return this.byShareId.get(shareId);
  }

  async load(task: Task): Promise<void> {
    const position = await this.cache.read<FeedPosition>('position');
    if (!position) return this.clear();
    const stored: GroupNote[] = [];
    for await (const page of this.cache.pages<GroupNote>('note/')) {
      if (page.includes(null)) return this.clear();
      stored.push(...(page as GroupNote[]));
      await task.pause();
    }
    runInAction(() => {
      for (const note of stored) this.put(note.shareId, note);
      this.position = position;
    });
  }

  /** The position is stored last, so an interrupted update is fetched again. */
  async update({
    items = [],
    removedShareIds = [],
    reads = [],
    ...moved
  }: FeedUpdate): Promise<void> {
    const writes: [string, unknown][] = [];
    const keep = (note: GroupNote | undefined, seen: number) => {
      if (!note) return;
      const kept = { ...note, seen: Math.max(note.seen, seen) };
      this.put(note.shareId, kept);
      writes.push([`note/${note.shareId}`, kept]);
    };
    runInAction(() => {
      for (const shareId of removedShareIds) {
        this.put(shareId, null);
        writes.push([`note/${shareId}`, null], [`replies/${shareId}`, null]);
      }
      for (const note of items) keep(note, this.find(note.shareId)?.seen ?? 0);
      for (const { shareId, seen } of reads) {
        if (seen > (this.find(shareId)?.seen ?? seen)) keep(this.find(shareId), seen);
      }
      this.position = { ...this.position, ...moved };
    });
    if (!this.hasGap) writes.push(['position', this.position]);
    if (!(await this.cache.write(writes))) this.hasGap = true;
  }

  async clear(): Promise<void> {
    runInAction(() => {
      this.byShareId.clear();
      this.size = 0;
      this.position = { ...start, unsentMarks: this.position.unsentMarks };
    });
    await this.cache.write([['position', null]]);
    await this.cache.erase('note/');
    await this.cache.erase('replies/');
  }

  private put(shareId: string, note: GroupNote | null) {
    const old = this.find(shareId);
    this.size += (note ? cachedSizeOf(note) : 0) - (old ? cachedSizeOf(old) : 0);
    if (note) this.byShareId.set(shareId, note);
    else this.byShareId.delete(shareId);
  }
}
