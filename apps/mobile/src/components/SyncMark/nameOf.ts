import type { UnsentDocument } from '@notebook/client';
import type { TFunction } from 'i18next';

/** Undefined for a kind of document that has no name. */
export function nameOf(
  { collection, doc }: Pick<UnsentDocument, 'collection' | 'doc'>,
  t: TFunction,
): string | undefined {
  const { title, name } = (doc ?? {}) as { title?: string; name?: string };
  return collection === 'notes' ? title || t('common.untitled') : (title ?? name);
}
