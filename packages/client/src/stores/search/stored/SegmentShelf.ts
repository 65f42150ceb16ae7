import { checksum, parseJson } from '@notebook/model';
import type { StorageArea } from '../../../ports';
import type { Task } from '../../../scheduler';
import { derivationVersion } from './derivationVersion';
import { Segment, type Slot } from './Segment';
import type { StoredSegment } from './segmentFormat';

const prefix = 'index/';
const pageSize = 10;

/** The segments in storage. All can be derived again, so a failing store costs only time. */
export class SegmentShelf {
  isRead = false;
  readonly segments = new Set<Segment>();
  /** Damaged, or derived by other code than this. */
  private readonly uselessKeys: string[] = [];
  private readonly slots = new Map<string, Slot>();
  private lastNumber = 0;

  constructor(
    private readonly area: StorageArea,
    private readonly newId: () => string,
  ) {}

  /** The same at another launch only if that finds these very segments. */
  get name(): string {
    return checksum([...this.segments].map(({ key }) => key).join());
  }

  slotOf(noteId: string): Slot | undefined {
    return this.isRead ? this.slots.get(noteId) : undefined;
  }

  async read(task: Task): Promise<void> {
    for (let after: string | undefined; !this.isRead;) {
      await task.pause();
      const page = await this.area.scan(prefix, { after, limit: pageSize }).catch(() => []);
      await task.each(page, ([key, value]) => this.load(key, value));
      this.isRead = page.length < pageSize;
      after = page.at(-1)?.[0];
    }
  }

  /** Has the newest slot of every other note answer, before the note itself is loaded. */
  believeAllBut(noteIds: readonly string[]): void {
    this.slots.forEach((slot) => slot.setCurrent(true, slot.note));
    for (const id of noteIds) this.slots.get(id)?.setCurrent(false);
  }

  /** In memory only. Its slots take the place of older ones for the same notes. */
  add(stored: StoredSegment, key = this.newKey()): Segment {
    const segment = new Segment(key, stored);
    this.segments.add(segment);
    for (const slot of segment.slots) {
      this.slots.get(slot.id)?.setCurrent(false);
      this.slots.set(slot.id, slot);
    }
    return segment;
  }

  async store({ key, stored }: Segment): Promise<void> {
    const value = JSON.stringify({ version: derivationVersion, ...stored });
    await this.area.write([[key, value]]).catch(() => {});
  }

  /** Whatever is useless goes with them. */
  async remove(segments: readonly Segment[]): Promise<void> {
    for (const segment of segments) {
      this.segments.delete(segment);
      for (const slot of segment.slots) {
        if (this.slotOf(slot.id) === slot) this.slots.delete(slot.id);
      }
    }
    const keys = [...this.uselessKeys.splice(0), ...segments.map(({ key }) => key)];
    if (keys.length > 0) await this.area.write(keys.map((key) => [key, null])).catch(() => {});
  }

  private newKey() {
    return `${prefix}${`${++this.lastNumber}`.padStart(9, '0')}-${this.newId()}`;
  }

  private load(key: string, value: string) {
    this.lastNumber = parseInt(key.slice(prefix.length)) || this.lastNumber;
    const stored = parseJson<StoredSegment & { version: string }>(value);
    if (stored?.version === derivationVersion && isWhole(stored)) this.add(stored, key);
    else this.uselessKeys.push(key);
  }
}

function isWhole({ ids, editions, spans, books, labels, words }: StoredSegment): boolean {
  const lists = [ids, editions, spans];
  const areAligned = lists.every((list) => Array.isArray(list) && list.length === ids.length);
  return areAligned && !!books && Array.isArray(labels) && typeof words === 'string';
}
