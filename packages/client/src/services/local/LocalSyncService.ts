import { checkOp, collections, decideWrite, versionedBy } from '@notebook/model';
import type {
  ChangesPage,
  KnownReply,
  KnownRequest,
  NoteVersion,
  Op,
  OpResult,
  PushReply,
  PushRequest,
} from '@notebook/model';
import { RefusedError } from '../../ports';
import type {
  LiveListener,
  Ports,
  PullRequest,
  StorageArea,
  SyncService,
  VersionsRequest,
} from '../../ports';
import { LocalDocuments } from './LocalDocuments';

/** Plays the server's part on the device itself, for development and tests. */
export class LocalSyncService implements SyncService {
  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'newId'>,
    private readonly openArea: () => Promise<StorageArea>,
  ) {}

  async push({ head, ops }: PushRequest): Promise<PushReply> {
    const documents = await this.open(head);
    const results: OpResult[] = [];
    for (const op of ops) results.push(await this.decide(documents, op));
    return { results, head: (await documents.position()).head };
  }

  async pull({ after, head, limit }: PullRequest): Promise<ChangesPage> {
    const documents = await this.open(head);
    const position = await documents.position();
    const found = await documents.changesAfter(Number(after), limit + 1);
    const more = found.length > limit;
    return {
      changes: found.slice(0, limit).map(({ seq: _, ...change }) => change),
      cursor: `${more ? found[limit - 1]!.seq : position.seq}`,
      more,
      head: position.head,
    };
  }

  async known({ revs, opIds }: KnownRequest): Promise<KnownReply> {
    const documents = await this.open();
    return {
      revs: await documents.known('revs', revs),
      opIds: await documents.known('ops', opIds),
      head: (await documents.position()).head,
    };
  }

  async versions(noteId: string, { limit }: VersionsRequest = {}): Promise<NoteVersion[]> {
    return (await (await this.open()).versionsOf(noteId)).slice(0, limit);
  }

  async share(): Promise<void> {
    throw new RefusedError(403, { code: 'no-access', message: 'Groups need a server' });
  }

  unshare(): Promise<void> {
    return this.share();
  }

  // Nothing is shared here, so there is nothing to withdraw or erase.
  async withdraw(): Promise<void> {}
  async undoWithdrawal(): Promise<void> {}
  async eraseReplies(): Promise<void> {}

  /** No other device can write here, so there is never more to say. */
  listen(listener: LiveListener): () => void {
    return this.ports.clock.after(0, () => listener.onMessage({ type: 'ready' }));
  }

  private async open(head: string | null = null) {
    const documents = new LocalDocuments(await this.openArea());
    if (head !== null && (await documents.known('revs', [head])).length === 0) {
      throw new RefusedError(409, { code: 'unknown-head', message: 'That revision is unknown' });
    }
    return documents;
  }

  private async decide(documents: LocalDocuments, op: Op): Promise<OpResult> {
    const checked = checkOp(op);
    const { opId, collection, docId, target } = checked;
    const { uniqueNames, serverFields } = collections[collection];
    const { rev = null, doc: current = null } = (await documents.find(collection, docId)) ?? {};
    const names = uniqueNames && (await documents.holdersOfNames(collection));
    const versioned = versionedBy(checked);
    const decision = decideWrite(checked, {
      appliedTo: await documents.targetOfOp(opId),
      rev,
      isStray: versioned !== null && !(await documents.find(...versioned)),
      holderOfName: (key) => names?.get(key),
    });
    if (!decision.store) return { opId, ...decision, rev, doc: current };

    const doc = decision.store.doc && { ...decision.store.doc, ...serverFields };
    const change = { collection, docId, rev: this.ports.newId(), doc };
    await documents.write({ opId, target }, change);
    return { opId, applied: true, rev: change.rev, doc };
  }
}
