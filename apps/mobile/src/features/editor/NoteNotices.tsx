import type { NoteDraft } from '@notebook/client';
import { router } from 'expo-router';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useCopy } from '@/components/useCopy';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, centeredColumn } from '@/ui';
import { ConflictNotice } from './conflicts/ConflictNotice';

/** What happened to the note while nobody was typing, and a device that cannot store it. */
export const NoteNotices = observer(function NoteNotices({
  draft,
}: {
  draft: NoteDraft;
}): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopy();
  const { notes } = useWorkspace();
  const notice = notes.noticeOf(draft.id);
  const notStored = notes.statusOf(draft.id).kind === 'storage-failing';
  if (!notStored && draft.conflicts.length > 0) {
    return <ConflictNotice draft={draft} style={[centeredColumn, styles.notices]} />;
  }
  if (!notice && !notStored) return null;

  const copy = () => copyText([draft.title, draft.body].filter(Boolean).join('\n\n'));

  function action() {
    if (notice?.kind === 'split') {
      const onPress = () => router.replace(`/notes/${notice.otherId}`);
      return { label: t('editor.notice.openOther'), onPress };
    }
    const onPress = () => router.push(`/notes/${draft.id}/history`);
    return notice?.kind === 'combined' ? { label: t('editor.menu.history'), onPress } : undefined;
  }

  return (
    <View style={[centeredColumn, styles.notices]}>
      {notStored ? (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={t('editor.notice.notStored')}
          action={{ label: t('editor.notice.copy'), onPress: copy }}
        />
      ) : (
        <Banner
          tone="accent"
          icon={notice!.kind === 'combined' ? GitMerge : Info}
          message={t(`editor.notice.${notice!.kind}`)}
          action={action()}
          onDismiss={() => notes.dismissNotice(draft.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ notices: { paddingVertical: 8 } });
