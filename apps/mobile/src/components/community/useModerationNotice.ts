import type { TFunction } from 'i18next';
import { useTranslation } from '@/i18n/useTranslation';
import { useWorkspace } from '../client';

/** Why the server keeps one of the user's notes from groups, if it does. Observable. */
export function useModerationNotice(noteId: string): string | null {
  const { t } = useTranslation();
  const { sync, community } = useWorkspace();
  // A view that an earlier version cached has no such list.
  const held = community.overview?.heldNotes?.find((note) => note.noteId === noteId);
  if (held) return t('suspension.held', { word: held.word });
  const refused = sync.shares.refused.find((share) => share.noteId === noteId);
  return refused ? moderationWords(refused.refusal, t) : null;
}

export function moderationWords(
  { code, word }: { code: string; word?: string },
  t: TFunction,
): string | null {
  const isExplained =
    code === 'blocked-word' || code === 'taken-down' || code === 'too-many-shares';
  return isExplained ? t(`groups.problems.${code}`, { word }) : null;
}
