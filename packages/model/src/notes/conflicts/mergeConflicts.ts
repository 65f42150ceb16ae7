import { mergeProse, mergeSetBy, type MergedProse, type Versions } from '../../merge';
import { ConflictFinder } from './ConflictFinder';
import { conflictKey, withConflicts, type MarkedText, type NoteConflict } from './noteConflict';
import { followConflicts, openConflicts } from './openConflicts';

/** Far inside what the server takes for one document. Past them both forms are kept unmarked. */
const conflictLimits = { count: 200, characters: 100_000 };

/** One merge asks twice: for the body, and then for its marks. */
const mergedBodies = new WeakMap<Versions<MarkedText>, MergedProse>();

export function mergeBodies(notes: Versions<MarkedText>): MergedProse {
  if (!mergedBodies.has(notes)) mergedBodies.set(notes, mergeReopening(notes));
  return mergedBodies.get(notes)!;
}

/**
 * Where the devices settled a pair for different forms, each deleted the one that the other kept.
 * Without the pair in the base both forms are new, so they stay and the question is put again.
 */
function mergeReopening({ base, local, remote }: Versions<MarkedText>): MergedProse {
  let body = base?.body;
  const reopened: MergedProse['conflicts'] = [];
  if (base?.conflicts) {
    const [inBase, ...inSides] = [base, local, remote].map((note) => new ConflictFinder(note));
    const cuts = base.conflicts.flatMap((conflict) => {
      const spans = conflict.kind === 'pair' && inBase!.find(conflict);
      if (!spans || inSides.some((side) => side.follow(conflict, () => inBase!))) return [];
      const [ours, theirs] = inSides.map((side) => conflict.forms.filter((form) => side.has(form)));
      if (ours!.length !== 1 || theirs!.length !== 1 || ours![0] === theirs![0]) return [];
      reopened.push({ kind: 'pair', forms: [theirs![0]!, ours![0]!] });
      return { start: spans[0]!.start, end: spans[1]!.end };
    });
    for (const { start, end } of cuts.sort((a, b) => b.start - a.start)) {
      body = body!.slice(0, start) + body!.slice(end);
    }
  }
  const { text, conflicts } = mergeProse({ base: body, local: local.body, remote: remote.body });
  return { text, conflicts: [...reopened, ...conflicts] };
}

/** The merged note, marked with what neither side has settled and what this merge could not. */
export function markConflicts<T extends MarkedText>(merged: T, versions: Versions<MarkedText>): T {
  const { base, local, remote } = versions;
  const unsettled = mergeSetBy(conflictKey)({
    base: base && openConflicts(base),
    local: openConflicts(local),
    remote: openConflicts(remote),
  });
  const carried = [remote, local].flatMap((side) => {
    const keys = new Set(side.conflicts?.map(conflictKey));
    const own = unsettled.filter((conflict) => keys.has(conflictKey(conflict)));
    return followConflicts(side, withConflicts(merged, own)).conflicts ?? [];
  });
  const titles = lostTitles(merged.title, versions, unsettled);
  const found = mergeBodies(versions).conflicts.slice(0, conflictLimits.count);
  const fresh = openConflicts(withConflicts(merged, found));
  const all = new Map([...titles, ...carried, ...fresh].map((it) => [conflictKey(it), it]));
  let room = conflictLimits.characters;
  const fitting = [...all.values()].filter(({ forms }) => (room -= forms.join('').length) >= 0);
  return withConflicts(merged, fitting.slice(0, conflictLimits.count));
}

/** With the one lost now go those that had lost to it, as happens with a third device. */
function lostTitles(
  kept: string,
  { base, local, remote }: Versions<MarkedText>,
  unsettled: NoteConflict[],
) {
  const lost = [local.title, remote.title].find(
    (title) => title && title !== kept && title !== base?.title,
  );
  if (!lost || kept === base?.title) return [];
  const earlier = unsettled.filter(({ kind, forms }) => kind === 'title' && forms[0] === lost);
  return [lost, ...earlier.map(({ forms }) => forms[1])]
    .filter((title) => title !== kept)
    .map((title): NoteConflict => ({ kind: 'title', forms: [kept, title] }));
}
