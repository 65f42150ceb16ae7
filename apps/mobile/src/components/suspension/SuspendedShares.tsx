import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';
import { useWorkspace } from '../client';
import { useNames } from '../community';
import { useModerationNotice } from '../community/useModerationNotice';
import { useDeclining } from './useDeclining';

/** Says where a note was shared until a deletion or a restore, and offers to share it again. */
export const SuspendedShares = observer(function SuspendedShares({
  noteId,
}: {
  noteId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useWorkspace();
  const { ofGroup } = useNames();
  const { decline, declineDialog } = useDeclining();
  const moderation = useModerationNotice(noteId);
  return (
    <>
      {sharing.suspendedOf(noteId).map((share) => {
        const { groupId, cause, replyCount: count } = share;
        const sentences = [
          t(`suspension.was.${cause}`, { name: ofGroup(groupId) }),
          count > 0 && t('suspension.repliesReturn', { count }),
        ];
        return (
          <Banner
            key={groupId}
            tone="accent"
            message={sentences.filter(Boolean).join(' ')}
            action={{
              label: t('suspension.shareAgain'),
              onPress: () => sharing.answer([share], true),
            }}
            onDismiss={() => decline([share])}
            style={styles.banner}
          />
        );
      })}
      {moderation && <Banner tone="danger" message={moderation} style={styles.banner} />}
      {declineDialog}
    </>
  );
});

const styles = StyleSheet.create({ banner: { marginBottom: 16 } });
