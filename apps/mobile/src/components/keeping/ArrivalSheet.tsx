import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Sheet, Text } from '@/ui';
import { Steps } from './Steps';

/** How to fill a Home Screen app, which cannot read what the browser stored. */
export function ArrivalSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  function leaveFor(route: '/import' | '/sign-in') {
    onClose();
    router.push(route);
  }
  return (
    <Sheet
      title={t('keeping.arriving.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('transfer.importNotes')} onPress={() => leaveFor('/import')} />
          <Button
            variant="text"
            label={t('keeping.arriving.signIn')}
            onPress={() => leaveFor('/sign-in')}
          />
        </>
      }
    >
      <Text color="muted">{t('keeping.arriving.why')}</Text>
      <Steps
        steps={[
          t('keeping.arriving.open'),
          t('keeping.arriving.export', { export: t('account.export.action') }),
          t('keeping.arriving.import'),
        ]}
      />
    </Sheet>
  );
}
