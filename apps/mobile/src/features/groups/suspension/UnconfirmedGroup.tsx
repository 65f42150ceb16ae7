import type { GroupStore } from '@notebook/client';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, EmptyState, ScreenContent, Text } from '@/ui';
import { CommandButton } from '../CommandButton';
import { MemberList } from '../group/MemberList';

/** What a group shows after a restore of the server, until its members are confirmed. */
export const UnconfirmedGroup = observer(function UnconfirmedGroup({
  group,
}: {
  group: GroupStore;
}): ReactNode {
  const { t } = useTranslation();
  const { community, communityCommands } = useWorkspace();
  const name = useNames().ofGroup(group.id);
  const { awaits, kind } = group.details;
  const confirm = () => communityCommands.confirmMembers(group.id);
  if (!awaits) return null;

  if (awaits !== 'you') {
    const contact = awaits === 'operator' && community.overview?.contact;
    return (
      <ScreenContent>
        <EmptyState
          icon={Hourglass}
          title={t('suspension.group.pausedTitle')}
          message={t(`suspension.group.paused.${awaits}`)}
        >
          {contact ? <Text selectable>{contact}</Text> : null}
        </EmptyState>
      </ScreenContent>
    );
  }
  if (kind === 'pair') {
    return (
      <ScreenContent>
        <EmptyState
          icon={UserRoundCheck}
          title={t('suspension.group.friendTitle', { name })}
          message={t('suspension.group.friendWhy')}
        >
          <CommandButton label={t('suspension.group.confirmFriend')} command={confirm} />
        </EmptyState>
      </ScreenContent>
    );
  }
  return (
    <MemberList
      group={group}
      header={
        <View style={[centeredColumn, styles.question]}>
          <Text role="heading" variant="title">
            {t('suspension.group.confirmTitle')}
          </Text>
          <Text variant="small" color="muted">
            {t('suspension.group.confirmWhy')}
          </Text>
        </View>
      }
      action={<CommandButton label={t('suspension.group.confirm')} command={confirm} />}
    />
  );
});

const styles = StyleSheet.create({ question: { gap: 8, paddingBottom: 8 } });
