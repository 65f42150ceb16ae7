import { router, usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading } from '@/ui';
import { useSessionNotice } from '../account/useSessionNotice';
import { useWorkspace } from '../client';
import { useCommunity } from './useCommunity';

interface CommunityGateProps extends PropsWithChildren {
  /** Closes the sheet that this is in, before it leads somewhere else. */
  onLeave?(): void;
}

/** Shows its children once groups are there to show, and until then says what they need. */
export const CommunityGate = observer(function CommunityGate({
  children,
  onLeave,
}: CommunityGateProps): ReactNode {
  const { t } = useTranslation();
  const { availability, overview } = useCommunity();
  if (availability === 'needs-server') {
    const title = t('groups.state.needsServerTitle');
    return <EmptyState icon={Server} title={title} message={t('groups.state.needsServer')} />;
  }
  if (availability === 'needs-account') {
    const title = t('groups.state.needsAccountTitle');
    return (
      <EmptyState icon={Users} title={title} message={t('groups.state.needsAccount')}>
        <SignInButtons onLeave={onLeave} />
      </EmptyState>
    );
  }
  return overview ? children : <NotLoaded onLeave={onLeave} />;
});

/** Loading, or why nothing can be loaded. */
export const NotLoaded = observer(function NotLoaded({ onLeave }: CommunityGateProps): ReactNode {
  const { t } = useTranslation();
  const { community } = useWorkspace();
  const signIn = useSignIn(onLeave);
  // A sheet covers the app's own notice.
  const saidElsewhere = useSessionNotice() && !onLeave;
  if (community.link.state === 'needs-sign-in') {
    if (saidElsewhere) return <EmptyState icon={Users} title={t('account.expired.notLoaded')} />;
    return (
      <EmptyState icon={Users} title={t('groups.state.expired')}>
        <Button label={t('groups.signIn')} onPress={() => signIn()} />
      </EmptyState>
    );
  }
  const isDown = community.link.state === 'server-down';
  if (!isDown && community.link.state !== 'offline') return <Loading />;
  return (
    <EmptyState
      icon={CloudOff}
      title={t(isDown ? 'common.serverDown.title' : 'common.offline')}
      message={t(isDown ? 'common.serverDown.loadsLater' : 'groups.state.neverLoaded')}
    >
      <Button variant="secondary" label={t('common.tryAgain')} onPress={community.refresh} />
    </EmptyState>
  );
});

export function SignInButtons({ onLeave }: CommunityGateProps): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn(onLeave);
  return (
    <>
      <Button label={t('groups.state.createAccount')} onPress={() => signIn({ mode: 'sign-up' })} />
      <Button variant="text" label={t('groups.signIn')} onPress={() => signIn()} />
    </>
  );
}

/** Goes to Sign-in, which comes back to this place. */
export function useSignIn(onLeave?: () => void): (params?: { mode: 'sign-up' }) => void {
  const next = usePathname();
  return (params) => {
    onLeave?.();
    router.push({ pathname: '/sign-in', params: { ...params, next } });
  };
}
