import type { ShareCommand, UnsentDocument } from '@notebook/client';
import { quotaExceeded, serverFull, type Refusal } from '@notebook/model';
import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Row, Section } from '@/ui';
import { useWorkspace } from '../client';
import { moderationWords } from '../community/useModerationNotice';
import { goTo } from '../navigation';
import { nameOf } from './nameOf';

const mostShown = 20;

/** What the server turned down, with the reasons, and what is still waiting. */
export const UnsentWork = observer(function UnsentWork({
  onLeave,
}: {
  onLeave(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { sync, photos, notebook } = useWorkspace();
  const waiting = sync.outbox.documents.filter(({ refusal }) => !refusal);

  function documentRow(unsent: UnsentDocument) {
    const { collection, id, isDeletion, refusal } = unsent;
    const kind = t(`sync.kinds.${collection}`);
    const opens = !isDeletion && (collection === 'notes' || collection === 'lists');
    const open = () => {
      onLeave();
      goTo(`/${collection}/${id}`);
    };
    const detail = refusal
      ? reasonOf(refusal, t)
      : isDeletion
        ? t('sync.deletion', { kind })
        : kind;
    const label = nameOf(unsent, t) ?? kind;
    return (
      <Row
        key={`${collection}/${id}`}
        label={label}
        detail={detail === label ? undefined : detail}
        chevron={opens}
        onPress={opens ? open : undefined}
      />
    );
  }

  function shareRow(command: ShareCommand & { refusal?: Refusal }) {
    const { noteId, groupId, shared, refusal } = command;
    return (
      <Row
        key={`${noteId}/${groupId}`}
        label={notebook.note(noteId)?.title || t('common.untitled')}
        detail={[
          t(shared ? 'sync.share' : 'sync.unshare'),
          refusal && (moderationWords(refusal, t) ?? reasonOf(refusal, t)),
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          refusal && (
            <IconButton
              icon={X}
              label={t('common.dismiss')}
              onPress={() => sync.shares.dismiss(command)}
            />
          )
        }
      />
    );
  }

  const photosRefused = photos.obstacle === 'quota' || photos.obstacle === 'refused';
  const photoRows =
    photos.unsentCount > 0
      ? [<Row key="photos" label={t('sync.photos', { count: photos.unsentCount })} />]
      : [];
  const refusedRows = [
    ...(photosRefused ? photoRows : []),
    ...sync.outbox.refused.map(documentRow),
    ...sync.shares.refused.map(shareRow),
  ];
  const waitingRows = [
    ...(photosRefused ? [] : photoRows),
    ...sync.shares.pending.map(shareRow),
    ...waiting.slice(0, mostShown).map(documentRow),
  ];
  const more =
    waiting.length > mostShown ? t('sync.more', { count: waiting.length - mostShown }) : undefined;
  return (
    <>
      {refusedRows.length > 0 && <Section title={t('sync.refused')}>{refusedRows}</Section>}
      {waitingRows.length > 0 && (
        <Section title={t('sync.waiting')} footer={more}>
          {waitingRows}
        </Section>
      )}
    </>
  );
});

function reasonOf({ status, code }: Refusal, t: TFunction): string {
  if (code === quotaExceeded) return t('sync.refusal.full');
  if (code === serverFull) return t('sync.refusal.serverFull');
  if (status === 413) return t('sync.refusal.tooLarge');
  return t(status === 403 || status === 404 ? 'sync.refusal.noAccess' : 'sync.refusal.invalid');
}
