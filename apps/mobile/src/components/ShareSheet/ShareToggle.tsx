import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Dialog, Row, type RowProps } from '@/ui';
import { useWorkspace } from '../client';
import { useNames, useRules } from '../community';
import { moderationWords } from '../community/useModerationNotice';

interface ShareToggleProps extends Pick<RowProps, 'label' | 'detail' | 'leading'> {
  noteId: string;
  groupId: string;
}

/** A row that shares one note with one group, or stops. */
export const ShareToggle = observer(function ShareToggle({
  noteId,
  groupId,
  detail,
  ...row
}: ShareToggleProps): ReactNode {
  const { t } = useTranslation();
  const { sharing, sync } = useWorkspace();
  const names = useNames();
  const { underRules, rulesDialog } = useRules();
  const [repliesAtStake, setRepliesAtStake] = useState(0);
  const state = sharing.audienceOf(noteId).get(groupId);
  const selected = state === 'shared' || state === 'sharing';
  const refused = sync.shares.refused.find(
    (share) => share.noteId === noteId && share.groupId === groupId,
  );
  const objection = refused && moderationWords(refused.refusal, t);

  function stop() {
    setRepliesAtStake(0);
    sharing.set(noteId, groupId, false);
  }

  function toggle() {
    const replies = sharing.repliesTo(noteId, groupId);
    if (!selected) underRules(() => sharing.set(noteId, groupId, true));
    else if (replies > 0) setRepliesAtStake(replies);
    else stop();
  }

  return (
    <>
      <Row
        {...row}
        role="checkbox"
        selected={selected}
        detail={state && state !== 'shared' ? t(`groups.share.row.${state}`) : detail}
        onPress={toggle}
      />
      {objection && <Banner tone="danger" message={objection} />}
      {rulesDialog}
      {repliesAtStake > 0 && (
        <Dialog
          title={t('groups.share.stopTitle', { name: names.ofGroup(groupId) })}
          message={t('groups.share.stopWhy', { count: repliesAtStake })}
          actions={[{ label: t('groups.share.stop'), variant: 'danger', onPress: stop }]}
          onClose={() => setRepliesAtStake(0)}
        />
      )}
    </>
  );
});
