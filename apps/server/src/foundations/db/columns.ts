import type { ColumnDefinitionBuilder as Column } from 'kysely';

export function required(column: Column): Column {
  return column.notNull();
}

/** A reference, as in `users.id`, whose row takes this one with it when it is deleted. */
export function belongsTo(reference: string): (column: Column) => Column {
  return (column) => column.notNull().references(reference).onDelete('cascade');
}
