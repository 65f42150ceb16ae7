import type { JoinOffer, NoAccountWork } from '@notebook/client';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, Text } from '@/ui';
import { useClient } from '@/components/client';
import { useAccountAction } from '@/components/account/useAccountAction';

export function JoinDialog({ join, work }: { join: JoinOffer; work: NoAccountWork }): ReactNode {
  const { t } = useTranslation();
  const { user } = useClient().session;
  const { busy, run } = useAccountAction();
  const counts = [
    work.notes > 0 && t('common.notes', { count: work.notes }),
    work.lists > 0 && t('account.join.lists', { count: work.lists }),
    work.plans > 0 && t('account.join.plans', { count: work.plans }),
  ].filter(Boolean);
  const accept = () => run(() => join.accept(), t('account.join.done'));
  const decline = () => run(() => join.decline(), t('account.join.declined'));
  return (
    <Dialog
      title={t('account.join.title')}
      message={t('account.join.message', { work: counts.join(', ') || t('account.join.settings') })}
      actions={[
        { label: t('account.join.accept'), busy, onPress: accept },
        { label: t('account.join.decline'), onPress: decline },
      ]}
      closeLabel={t('common.notNow')}
      onClose={() => join.postpone()}
    >
      <Text variant="small" color="muted">
        {t('account.join.consequence', { account: user?.email ?? t('account.join.yourAccount') })}
      </Text>
    </Dialog>
  );
}
