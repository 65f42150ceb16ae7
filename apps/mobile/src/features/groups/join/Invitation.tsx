import { RefusedError } from '@notebook/client';
import { formatInviteCode } from '@notebook/model';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from '@/components/client';
import { SignInButtons } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState, Text } from '@/ui';

/** For someone who is not signed in. With no answer from the server it still leads to sign-up. */
export function Invitation({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { services } = useClient().ports;
  const [group, setGroup] = useState<{ name?: string; isUnknown?: boolean }>({});
  useEffect(() => {
    const refused = (error: unknown) =>
      setGroup({ isUnknown: error instanceof RefusedError && error.code === 'unknown-code' });
    services
      .groups(() => null)
      ?.invitation(code)
      .then(setGroup, refused);
  }, [services, code]);

  const { name, isUnknown } = group;
  if (isUnknown) {
    return (
      <EmptyState
        icon={Users}
        title={t('groups.join.failed')}
        message={t('groups.problems.unknown-code')}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={name ? t('groups.join.invitedTo', { name }) : t('groups.join.invited')}
      message={t('groups.join.signInFirst')}
    >
      <SignInButtons />
      <Text selectable variant="caption" color="muted" center>
        {`${t('groups.join.code')}: ${formatInviteCode(code)}`}
      </Text>
    </EmptyState>
  );
}
