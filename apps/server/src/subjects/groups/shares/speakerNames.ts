import { followMerges, type Speaker } from '@notebook/model';
import type { Db } from '../../../foundations/db';
import { readDocuments } from '../../documents';

/** What a note's `speakerIds` stand for today: merged speakers are followed, deleted ones dropped. */
export async function speakerNames(db: Db, ownerId: string, ids: string[]): Promise<string[]> {
  const speakers = new Map<string, Speaker>();
  for (let wanted = ids; wanted.length > 0;) {
    const found = await readDocuments(db, ownerId, 'speakers', wanted);
    for (const speaker of found) speakers.set(speaker.id, speaker);
    wanted = found.flatMap(({ mergedInto }) => mergedInto ?? []).filter((id) => !speakers.has(id));
  }
  const names = ids.flatMap((id) => followMerges(id, (next) => speakers.get(next))?.name ?? []);
  return [...new Set(names)];
}
