import { referenceKey, type Reference } from '../scripture';
import { listLimits, type List, type ListItem } from './list';

export function orderedItems(list: List): ListItem[] {
  return [...list.items].sort((a, b) => a.position - b.position);
}

/** Numbers the items as they come. An item that stays in its place stays the same object. */
export function withItems(list: List, items: readonly ListItem[]): List {
  return {
    ...list,
    items: items.map((item, position) =>
      item.position === position ? item : { ...item, position },
    ),
  };
}

export interface Admission {
  fresh: Reference[];
  /** How many the list already has. */
  present: number;
  /** How many there is no room for. */
  overflow: number;
}

/** Sorts out what adding these references to a list's items would do. Repeats count once. */
export function admitReferences(
  items: readonly ListItem[],
  references: readonly Reference[],
): Admission {
  const held = new Set(items.map((item) => referenceKey(item.reference)));
  const distinct = new Map(references.map((reference) => [referenceKey(reference), reference]));
  const absent = [...distinct].filter(([key]) => !held.has(key)).map(([, reference]) => reference);
  const fresh = absent.slice(0, Math.max(0, listLimits.items - items.length));
  return { fresh, present: distinct.size - absent.length, overflow: absent.length - fresh.length };
}
