import isEqual from 'fast-deep-equal';
import { listLimits, type ListItem } from '../lists';
import { referenceKey } from '../scripture';
import { mergeFields } from './mergeFields';
import { mergeText } from './mergeText';
import type { Versions } from './Versions';

type Items = Map<string, ListItem>;

/** By id. The side that reordered gives the order; the other's new items follow their predecessor. */
export function mergeListItems(versions: Versions<ListItem[]>, localIsLater: boolean): ListItem[] {
  const base = inOrder(versions.base ?? []);
  const local = inOrder(versions.local);
  const remote = inOrder(versions.remote);
  const localLeads = isReordered(base, local) && (localIsLater || !isReordered(base, remote));
  const order = localLeads ? weave(local, remote) : weave(remote, local);
  const ids = new Set([...base.keys(), ...order]);
  const merged = order.flatMap((id) => {
    const [ours, theirs] = [local.get(id), remote.get(id)];
    const item = mergeItem(base.get(id), ours, theirs, localIsLater);
    if (!item || !ours || !theirs || fits(item.note)) return item ?? [];
    // Nothing is cut: comments that are too long together get a row each.
    return [
      { ...item, note: theirs.note },
      { ...ours, id: takeIdLike(id, ids) },
    ];
  });
  return withoutRepeats(merged, remote).map((item, position) => ({ ...item, position }));
}

function fits(note: string): boolean {
  return note.length <= listLimits.itemNote;
}

function takeIdLike(id: string, taken: Set<string>): string {
  for (let count = 2; ; count++) {
    const candidate = `${id.slice(0, 90)}-${count}`;
    if (taken.has(candidate)) continue;
    taken.add(candidate);
    return candidate;
  }
}

/** A passage that both sides added is kept once, under the id that other devices may know. */
function withoutRepeats(items: ListItem[], remote: Items): ListItem[] {
  const kept: ListItem[] = [];
  const places = new Map<string, number>();
  for (const item of items) {
    const key = referenceKey(item.reference);
    const place = places.get(key) ?? kept.length;
    const first = kept[place];
    const note = first ? bothComments(first.note, item.note) : item.note;
    if (first && fits(note)) kept[place] = { ...(remote.has(first.id) ? first : item), note };
    else places.set(key, kept.push(item) - 1);
  }
  return kept;
}

function bothComments(first: string, second: string): string {
  if (first.includes(second)) return first;
  return second.includes(first) ? second : `${first}\n${second}`;
}

function mergeItem(
  base: ListItem | undefined,
  local: ListItem | undefined,
  remote: ListItem | undefined,
  localIsLater: boolean,
): ListItem | undefined {
  if (local && remote) {
    return mergeFields({ base, local, remote }, localIsLater, { note: mergeText });
  }
  const item = (local ?? remote)!;
  // An edit that the deleter never saw beats the delete. Moving is no edit.
  return base && isEqual({ ...item, position: base.position }, base) ? undefined : item;
}

function inOrder(items: ListItem[]): Items {
  const sorted = [...items].sort((a, b) => a.position - b.position);
  return new Map(sorted.map((item) => [item.id, item]));
}

function isReordered(base: Items, side: Items): boolean {
  const alsoIn = (items: Items, other: Items) => [...items.keys()].filter((id) => other.has(id));
  return !isEqual(alsoIn(base, side), alsoIn(side, base));
}

function weave(leading: Items, other: Items): string[] {
  const followers = new Map<string | null, string[]>([[null, []]]);
  let predecessor: string | null = null;
  for (const id of other.keys()) {
    if (leading.has(id)) followers.set((predecessor = id), []);
    else followers.get(predecessor)!.push(id);
  }
  return [
    ...followers.get(null)!,
    ...[...leading.keys()].flatMap((id) => [id, ...(followers.get(id) ?? [])]),
  ];
}
