import { daysRepliesAreKept } from '@notebook/model';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';
import { useWorkspace } from '../client';
import { useNames } from '../community';

/** What deleting a note means for those who read it. Nothing, for a private note. */
export const SharedWarning = observer(function SharedWarning({
  noteId,
}: {
  noteId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useWorkspace();
  const { ofGroup } = useNames();
  const groupIds = [...sharing.audienceOf(noteId)].flatMap(([id, state]) =>
    state === 'shared' ? id : [],
  );
  if (groupIds.length === 0) return null;
  const count = groupIds.reduce((sum, id) => sum + sharing.repliesTo(noteId, id), 0);
  const sentences = [
    t('suspension.deleting', { names: groupIds.map(ofGroup).join(', ') }),
    count > 0 && t('suspension.deletingReplies', { count, days: daysRepliesAreKept }),
  ];
  return <Banner icon={Users} message={sentences.filter(Boolean).join(' ')} />;
});
