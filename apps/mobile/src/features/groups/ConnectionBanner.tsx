import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useSessionNotice } from '@/components/account/useSessionNotice';
import { useWorkspace } from '@/components/client';
import { useSignIn } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';

/** Shown above a view that is no longer fresh. */
export const ConnectionBanner = observer(function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { state } = useWorkspace().community.link;
  const signIn = useSignIn();
  const saidElsewhere = useSessionNotice();
  if (state === 'offline') return <Banner icon={CloudOff} message={t('groups.state.offline')} />;
  if (state === 'server-down')
    return <Banner icon={CloudOff} message={t('common.serverDown.lastView')} />;
  if (state !== 'needs-sign-in' || saidElsewhere) return null;
  const action = { label: t('groups.signIn'), onPress: () => signIn() };
  return <Banner message={t('groups.state.expired')} action={action} />;
});
