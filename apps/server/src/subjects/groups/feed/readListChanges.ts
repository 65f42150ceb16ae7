import type { ListChanges, ListQuery } from '@notebook/model';
import Joi from 'joi';
import type { Seat } from '../access';
import { readCursor, writeCursor } from './feedCursor';

const pageSize = 200;

export const listQuerySchema = Joi.object<ListQuery>({
  after: Joi.string().max(200),
  ids: Joi.boolean(),
});

interface ListSource<Row, T> {
  /** In order of `changed_seq` and id, past this pair and no further than the seat's `seq`. */
  changed(seq: number, id: string, limit: number): Promise<Row[]>;
  count(): Promise<{ count: number }>;
  ids(): Promise<{ id: string }[]>;
  present(row: Row): T;
}

/** A removal leaves no row behind, however it came about: the device notices it by the count. */
export async function readListChanges<Row extends { id: string; changed_seq: number }, T>(
  seat: Seat,
  query: ListQuery,
  list: ListSource<Row, T>,
): Promise<ListChanges<T>> {
  const from = readCursor(seat, query.after ?? '');
  const { seq, shareId: id } = from ?? { seq: 0 };
  const rows = await list.changed(id === undefined ? seq + 1 : seq, id ?? '', pageSize + 1);
  const stop = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    reset: from === null,
    items: rows.slice(0, pageSize).map(list.present),
    ...(await list.count()),
    ...(query.ids && { ids: (await list.ids()).map((row) => row.id) }),
    cursor: writeCursor(seat, stop && { seq: stop.changed_seq, id: stop.id }),
    more: stop !== undefined,
  };
}
