import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useExport } from '@/components/account/useExport';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog } from '@/ui';
import { enterApp } from './enterApp';

/** What to do with the notes of an account that is gone, or that its owner cannot get into. */
export function LeftNotesDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const exporting = useExport();
  const { busy, run } = useAccountAction();
  const [erasing, setErasing] = useState(false);
  const label = t('account.gone.erase');
  const keep = () => run(() => session.keepWithoutAccount().then(() => enterApp()));
  const erase = () => run(() => session.signOut().then(() => router.replace('/sign-in')));

  return erasing ? (
    <Dialog
      title={t('account.gone.eraseTitle')}
      message={t('account.gone.eraseMessage')}
      actions={[{ label, variant: 'danger', busy, onPress: erase }]}
      onClose={() => setErasing(false)}
    />
  ) : (
    <Dialog
      title={t('account.gone.title')}
      message={t('account.gone.message')}
      actions={[
        { label: t('account.gone.keep'), busy, onPress: keep },
        exporting,
        { label, variant: 'dangerText', onPress: () => setErasing(true) },
      ]}
      closeLabel={t('common.notNow')}
      onClose={onClose}
    />
  );
}
