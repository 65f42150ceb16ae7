import { collectionNames, isLabelCollection, labelCollections } from '@notebook/model';
import { labelIdsOf, timestampOf } from '@notebook/model';
import type { CollectionName, Documents, PersonalDocument } from '@notebook/model';
import type { Preferences, Timestamp } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { SettledPlan } from './settlePlan';

/** What one import added, stored so that it can be undone after a restart too. */
export interface ImportReceipt {
  at: Timestamp;
  /** A folder's ends in a slash. */
  fileNames: string[];
  /** By collection and id, the `stampOf` each document as it came. */
  added: Partial<Record<CollectionName, [id: string, stamp: string][]>>;
  mayBeOnServer: boolean;
  replacedPreferences?: Preferences;
  /** By collection and id, the plans and lists that it added to, as they were before. */
  joined?: Record<string, PersonalDocument>;
  /** It gave texts or photos back to notes that were here, which Undo leaves. */
  recovered?: boolean;
  /** Set until all of `added` is in storage, so it stays if the app is closed halfway. */
  unfinished?: true;
}

export interface UndoResult {
  removed: number;
  /** Changed or shared since. */
  spared: number;
  /** Left alone because the account may have had them before the import. */
  unsure: number;
}

export function receiptFor(
  plan: SettledPlan,
  fileNames: string[],
  { replica, ports }: WorkspaceCore,
): ImportReceipt {
  const added: ImportReceipt['added'] = {
    notes: plan.notes.map((note) => [note.id, stampOf(note)]),
  };
  const joined: ImportReceipt['joined'] = {};
  for (const { collection, doc, joins } of plan.documents) {
    if (joins) joined[`${collection}/${doc.id}`] = joins;
    (added[collection] ??= []).push([doc.id, stampOf(doc)]);
  }
  const [replacedPreferences] = added.preferences ? replica.all('preferences') : [];
  const at = timestampOf(ports.clock.now());
  const recovered = plan.versions.length + plan.lostPhotos.size > 0;
  const { mayBeOnServer } = plan;
  return { at, fileNames, added, joined, recovered, replacedPreferences, mayBeOnServer };
}

/** An import that brings what a stopped one had yet to is its second part, and one Undo covers both. */
export function withStoppedPart(
  receipt: ImportReceipt,
  earlier: ImportReceipt | null,
  { replica }: WorkspaceCore,
): ImportReceipt {
  const coming = new Set(receipt.added.notes?.map(([id]) => id));
  if (!earlier?.unfinished || !earlier.added.notes?.some(([id]) => coming.has(id))) return receipt;
  const added = { ...receipt.added };
  for (const collection of collectionNames) {
    const arrived = earlier.added[collection]?.filter(([id]) => replica.get(collection, id));
    if (arrived) added[collection] = [...new Map([...arrived, ...(added[collection] ?? [])])];
  }
  return {
    ...receipt,
    added,
    joined: { ...receipt.joined, ...earlier.joined },
    fileNames: [...new Set([...earlier.fileNames, ...receipt.fileNames])],
    mayBeOnServer: earlier.mayBeOnServer || receipt.mayBeOnServer,
    replacedPreferences: earlier.replacedPreferences ?? receipt.replacedPreferences,
  };
}

/** Removes what the import added, but for what was edited, shared or put to use since. */
export async function undoImport(
  receipt: ImportReceipt,
  workspace: WorkspaceCore,
): Promise<UndoResult> {
  const { replica, sync, ports } = workspace;
  await replica.whenLoaded();
  replica.flushDrafts();
  const result = { removed: 0, spared: 0, unsure: 0 };

  async function removeUntouched<C extends CollectionName>(
    collection: C,
    isNeeded: (doc: Documents[C]) => boolean,
  ) {
    await ports.scheduler.each(receipt.added[collection] ?? [], ([id, stamp]) => {
      const doc = replica.get(collection, id);
      if (!doc) return;
      const joined = receipt.joined?.[`${collection}/${id}`];
      const isSent = joined ? !replica.isUnsent(collection, id) : replica.wasSent(collection, id);
      const unsure = receipt.mayBeOnServer && isSent;
      const spared = stampOf(doc) !== stamp || isNeeded(doc);
      if (collection === 'notes') result[unsure ? 'unsure' : spared ? 'spared' : 'removed']++;
      if (unsure || spared) return;
      const earlier = collection === 'preferences' ? receipt.replacedPreferences : joined;
      if (earlier) replica.save(collection, earlier as Documents[C]);
      else remove(collection, id);
    });
  }

  function remove(collection: CollectionName, id: string) {
    // Another device may have edited one of its notes, unseen as yet.
    if (isLabelCollection(collection) && replica.wasSent(collection, id)) {
      workspace[collection].trash.add(id, { withdrawn: true });
    } else replica.remove(collection, id);
  }

  await removeUntouched(
    'notes',
    (note) => note.sharedGroupIds.length > 0 || sync.shares.pendingOf(note.id).size > 0,
  );
  await removeUntouched('planProgress', () => false);
  const inUse = idsInUse(workspace);
  for (const collection of collectionNames) {
    if (collection !== 'notes') await removeUntouched(collection, ({ id }) => inUse.has(id));
  }
  return result;
}

/** Every edit changes `updatedAt`, except pinning, which must not move a note. */
function stampOf(doc: PersonalDocument): string {
  return 'pinned' in doc && doc.pinned ? `${doc.updatedAt} pinned` : doc.updatedAt;
}

function idsInUse({ replica }: WorkspaceCore): Set<string> {
  const notes = [...replica.all('notes'), ...replica.trash.entries().map(([, note]) => note)];
  const ids = new Set(replica.all('planProgress').map(({ planId }) => planId));
  for (const kind of labelCollections) {
    for (const note of notes) labelIdsOf(note, kind).forEach((id) => ids.add(id));
    // A set also visits what is added on the way, which follows merged labels to their end.
    for (const id of ids) ids.add(replica.get(kind, id)?.mergedInto ?? id);
  }
  return ids;
}
