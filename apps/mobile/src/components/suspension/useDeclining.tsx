import type { SuspendedShare } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog } from '@/ui';
import { useWorkspace } from '../client';

interface Declining {
  decline(shares: SuspendedShare[]): void;
  declineDialog: ReactNode;
}

/** Not sharing again deletes other people's replies, so that is asked first. Render the dialog. */
export function useDeclining(): Declining {
  const { t } = useTranslation();
  const { sharing } = useWorkspace();
  const [asked, setAsked] = useState<SuspendedShare[] | null>(null);

  function finish(shares: SuspendedShare[]) {
    setAsked(null);
    sharing.answer(shares, false);
  }

  return {
    decline: (shares) => (repliesIn(shares) > 0 ? setAsked(shares) : finish(shares)),
    declineDialog: asked && (
      <Dialog
        title={t('suspension.keepPrivateTitle')}
        message={t('suspension.keepPrivateWhy', { count: repliesIn(asked) })}
        actions={[
          { label: t('suspension.deleteReplies'), variant: 'danger', onPress: () => finish(asked) },
        ]}
        onClose={() => setAsked(null)}
      />
    ),
  };
}

function repliesIn(shares: SuspendedShare[]): number {
  return shares.reduce((sum, { replyCount }) => sum + replyCount, 0);
}
