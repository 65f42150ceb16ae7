import {
  collections,
  lookupKeyOf,
  surplusHistory,
  type Change,
  type CollectionName,
  type NoteVersion,
  type PersonalDocument,
} from '@notebook/model';
import type { StorageArea, StorageWrite } from '../../ports';

interface StoredChange extends Change {
  seq: number;
}

interface Position {
  seq: number;
  head: string | null;
}

const feedKey = (seq: number) => `feed/${`${seq}`.padStart(12, '0')}`;

/** What the server's tables hold for one account, in a storage area. */
export class LocalDocuments {
  constructor(private readonly area: StorageArea) {}

  async position(): Promise<Position> {
    return (await this.read<Position>('position')) ?? { seq: 0, head: null };
  }

  find(collection: CollectionName, id: string): Promise<StoredChange | undefined> {
    return this.read(`documents/${collection}/${id}`);
  }

  /** Those of the ids that were ever written. */
  async known(kind: 'revs' | 'ops', ids: string[]): Promise<string[]> {
    const found = await this.area.read(ids.map((id) => `${kind}/${id}`));
    return ids.filter((_, index) => found[index] !== undefined);
  }

  async changesAfter(seq: number, limit: number): Promise<StoredChange[]> {
    const entries = await this.area.scan('feed/', { after: feedKey(seq), limit });
    const values = await this.area.read(entries.map(([, documentKey]) => documentKey));
    return values.map((value) => JSON.parse(value!));
  }

  async targetOfOp(opId: string): Promise<string | undefined> {
    return (await this.area.read([`ops/${opId}`]))[0];
  }

  async holdersOfNames(collection: CollectionName): Promise<Map<string | null, string>> {
    const stored = await this.scan<StoredChange>(`documents/${collection}/`);
    return new Map(stored.map(({ doc, docId }) => [doc && lookupKeyOf(collection, doc), docId]));
  }

  async versionsOf(noteId: string): Promise<NoteVersion[]> {
    return (await this.read<NoteVersion[]>(`versions/${noteId}`)) ?? [];
  }

  async write(
    { opId, target }: { opId: string; target: string },
    { collection, docId, rev, doc }: Change,
  ): Promise<void> {
    const seq = (await this.position()).seq + 1;
    const content = collections[collection].history
      ? await this.versionWrites(doc)
      : await this.documentWrites({ collection, docId, rev, doc, seq });
    await this.area.write([
      ['position', JSON.stringify({ seq, head: rev })],
      [`revs/${rev}`, ''],
      ...content,
      [`ops/${opId}`, target],
    ]);
  }

  private async documentWrites(change: StoredChange): Promise<StorageWrite[]> {
    const { collection, docId, doc, seq } = change;
    const key = `documents/${collection}/${docId}`;
    const before = await this.find(collection, docId);
    const writes: StorageWrite[] = [
      [key, JSON.stringify(change)],
      [feedKey(seq), key],
    ];
    if (before) writes.push([feedKey(before.seq), null]);
    if (collection === 'notes' && !doc) writes.push([`versions/${docId}`, null]);
    return writes;
  }

  private async versionWrites(doc: PersonalDocument | null): Promise<StorageWrite[]> {
    const version = doc as NoteVersion | null;
    if (!version) return [];
    const isDeleted = (await this.find('notes', version.noteId))?.doc === null;
    const others = (await this.versionsOf(version.noteId)).filter(({ id }) => id !== version.id);
    const all = [version, ...others];
    const surplus = surplusHistory('noteVersions', all, isDeleted);
    const kept = all.filter((each) => !surplus.includes(each));
    return [[`versions/${version.noteId}`, JSON.stringify(kept)]];
  }

  private async read<T>(key: string): Promise<T | undefined> {
    const [value] = await this.area.read([key]);
    return value === undefined ? undefined : JSON.parse(value);
  }

  private async scan<T>(prefix: string): Promise<T[]> {
    return (await this.area.scan(prefix)).map(([, value]) => JSON.parse(value));
  }
}
