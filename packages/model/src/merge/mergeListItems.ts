import isEqual from 'fast-deep-equal';
import type { ListItem } from '../lists';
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
  return (localLeads ? weave(local, remote) : weave(remote, local))
    .flatMap((id) => mergeItem(base.get(id), local.get(id), remote.get(id), localIsLater) ?? [])
    .map((item, position) => ({ ...item, position }));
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
