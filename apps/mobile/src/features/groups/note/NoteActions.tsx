import type { GroupStore } from '@notebook/client';
import { questionsIn, type GroupNote } from '@notebook/model';
import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pin from 'lucide-react-native/icons/pin';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { useClient, useWorkspace } from '@/components/client';
import { goTo } from '@/components/navigation';
import { photoProblem } from '@/components/photos';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, useToast } from '@/ui';
import { photoSourceOf } from '../photoSourceOf';
import { PersonMenu } from '../safety/PersonMenu';
import { useCommand } from '../useCommand';
import { useSendText } from '../useSendText';

interface NoteActionsProps {
  group: GroupStore;
  note: GroupNote;
}

export const NoteActions = observer(function NoteActions({
  group,
  note,
}: NoteActionsProps): ReactNode {
  const { t } = useTranslation();
  const { communityCommands, notes, photos, sharing, userId } = useWorkspace();
  const { server } = useClient().ports;
  const toast = useToast();
  const sendText = useSendText();
  const { groupId, shareId } = note;
  const isOwn = note.author.id === userId;
  const { run } = useCommand('toast');
  const isPinned = group.details.pinnedShareId === shareId;
  const canAsk = useMemo(() => isOwn && questionsIn(note.body).length > 0, [isOwn, note.body]);

  const [isCopying, setCopying] = useState(false);

  async function copy() {
    setCopying(true);
    try {
      const body = await photos.copy(note.body, photoSourceOf(note));
      const id = sharing.copyToNotebook({ ...note, body });
      const action = { label: t('common.open'), onPress: () => goTo(`/notes/${id}`) };
      toast({ message: t('groups.note.copied'), action });
    } catch (error) {
      toast({ message: `${t('photos.notCopied')} ${t(photoProblem(error))}`, durationMs: 8000 });
    }
    setCopying(false);
  }

  const main = isOwn
    ? { icon: PenLine, label: t('groups.note.edit'), onPress: () => goTo(`/notes/${note.id}`) }
    : { icon: CopyPlus, label: t('groups.note.copy'), disabled: isCopying, onPress: copy };

  const removal = {
    title: t('groups.note.removeTitle'),
    message: t('groups.note.removeWhy'),
    label: t(isOwn ? 'groups.note.unshare' : 'groups.note.remove'),
    async command() {
      if (isOwn) sharing.set(note.id, groupId, false);
      else await communityCommands.removeNote(note);
      router.dismissTo(`/groups/${groupId}`);
    },
  };

  return (
    <>
      <IconButton {...main} />
      <PersonMenu
        person={note.author}
        subject={{ kind: 'note', groupId, shareId }}
        title={note.title || t('common.untitled')}
        label={t('common.more')}
        items={(confirm) => [
          main,
          {
            label: t('groups.note.sendLink'),
            icon: Share,
            onPress: () => sendText(`${server.url}/groups/${groupId}/notes/${shareId}`),
          },
          group.isOwner && {
            label: t(isPinned ? 'study.post.unpin' : 'study.post.pin'),
            icon: Pin,
            onPress: () => run(() => communityCommands.pin(groupId, isPinned ? null : shareId)),
          },
          canAsk && {
            label: t(note.asksQuestions ? 'study.questions.stop' : 'study.questions.start'),
            icon: ListOrdered,
            onPress: () => notes.fileAll([note.id], () => ({ asksQuestions: !note.asksQuestions })),
          },
          (isOwn || group.isOwner) && {
            label: removal.label,
            icon: EyeOff,
            onPress: () => confirm(removal),
          },
        ]}
      />
    </>
  );
});
