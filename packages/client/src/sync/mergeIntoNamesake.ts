import { nameKey, type LabelCollection } from '@notebook/model';
import type { Replica } from '../replica';
import type { Outbox } from './Outbox';

/** The server has another tag or speaker with this one's name: the two become one. */
export function mergeIntoNamesake(
  replica: Replica,
  outbox: Outbox,
  collection: LabelCollection,
  id: string,
  holderId: string,
): void {
  const label = replica.get(collection, id)!;
  const merged = { ...label, mergedInto: holderId };
  const holder = replica.records.get(collection, holderId).local;
  const isNameBeingFreed =
    holder !== undefined &&
    !outbox.refusalOf(collection, holderId) &&
    (!holder || holder.mergedInto !== null || nameKey(holder.name) !== nameKey(label.name));
  // If this device is itself renaming or deleting the holder, the two are not the same. The label
  // then only steps aside on the server for one round, which also lets two labels swap names.
  if (isNameBeingFreed) replica.reconciler.freeze(collection, id, merged);
  else replica.save(collection, merged);
}
