import type { LinkTarget, Note } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';

/** A link needs words, also to a note without a title. */
export function useLinkTarget(): (note: Note) => LinkTarget {
  const { t } = useTranslation();
  return ({ id, title }) => ({ id, title: title.trim() || t('common.untitled') });
}
