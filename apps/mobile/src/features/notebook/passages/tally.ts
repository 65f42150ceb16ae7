import type { Tally } from '@notebook/client';
import type { TFunction } from 'i18next';

export function totalOf({ notes, listItems }: Tally): number {
  return notes + listItems;
}

/** "12 notes · 1 list item" */
export function describeTally({ notes, listItems }: Tally, t: TFunction): string {
  const parts = [
    (notes > 0 || listItems === 0) && t('common.notes', { count: notes }),
    listItems > 0 && t('notebook.listItems', { count: listItems }),
  ];
  return parts.filter(Boolean).join(' · ');
}
