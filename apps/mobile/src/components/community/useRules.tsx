import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Dialog } from '@/ui';
import { useWorkspace } from '../client';
import { RulesList } from './RulesList';

/** Before someone first shares or replies, they accept the community rules. Render `rulesDialog`. */
export function useRules(): { underRules(action: () => void): void; rulesDialog: ReactNode } {
  const { t } = useTranslation();
  const { sharing } = useWorkspace();
  const [waiting, setWaiting] = useState<{ action(): void } | null>(null);

  function agree() {
    sharing.acceptRules();
    setWaiting(null);
    afterOverlayCloses(() => waiting?.action());
  }

  return {
    underRules: (action) => (sharing.rulesAccepted ? action() : setWaiting({ action })),
    rulesDialog: waiting && (
      <Dialog
        title={t('groups.rules.title')}
        actions={[{ label: t('groups.rules.agree'), onPress: agree }]}
        onClose={() => setWaiting(null)}
      >
        <RulesList />
      </Dialog>
    ),
  };
}
