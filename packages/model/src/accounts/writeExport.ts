import type { Timestamp } from '../calendar';
import { collectionNames, collections } from '../documents';
import type { CollectionName, Documents, PersonalDocument } from '../documents';
import type { User } from './user';

export const exportFormat = { format: 'bible-study-notebook', version: 1 } as const;

const leavesOut = 'The files of photos. The Markdown export holds them.';

export type ExportedCollection = Exclude<CollectionName, 'noteVersions'>;

export const exportedCollections = collectionNames.filter(
  (name): name is ExportedCollection => !collections[name].history,
);

export type NotebookExport = typeof exportFormat & { exportedAt: Timestamp; user: User | null } & {
  [C in ExportedCollection]: (Documents[C] & { ownerId: string | null })[];
};

type Pages<T = PersonalDocument> = Iterable<readonly T[]> | AsyncIterable<readonly T[]>;

export interface ExportSource {
  /** Null for work done without an account. */
  user: User | null;
  exportedAt: Timestamp;
  pagesOf(collection: ExportedCollection): Pages;
  /** The user's own replies and prayer requests, which only the server holds whole. */
  replies?: Pages<object>;
  prayers?: Pages<object>;
}

/** The JSON text of a `NotebookExport`, a page at a time, so that nobody has to hold it whole. */
export async function* writeExport(source: ExportSource): AsyncGenerator<string> {
  const { user, exportedAt } = source;
  const ownerId = user?.id ?? null;
  yield JSON.stringify({ ...exportFormat, exportedAt, leavesOut, user }).slice(0, -1);
  for (const collection of exportedCollections) {
    yield* writeList(collection, source.pagesOf(collection), ownerId);
  }
  if (source.replies) yield* writeList('replies', source.replies, ownerId);
  if (source.prayers) yield* writeList('prayers', source.prayers, ownerId);
  yield '}\n';
}

async function* writeList(name: string, pages: Pages<object>, ownerId: string | null) {
  yield `,\n"${name}":[`;
  let separator = '\n';
  for await (const page of pages) {
    const lines = page.filter(isKept).map((doc) => JSON.stringify({ ...doc, ownerId }));
    if (lines.length === 0) continue;
    yield separator + lines.join(',\n');
    separator = ',\n';
  }
  yield ']';
}

export function exportFileName(date: string): string {
  return `${exportFormat.format}-${date}.json`;
}

function isKept(doc: object): boolean {
  return !('deletedAt' in doc && doc.deletedAt);
}
