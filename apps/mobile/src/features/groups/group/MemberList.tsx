import type { GroupStore } from '@notebook/client';
import { calendarDateOf, type Member } from '@notebook/model';
import Crown from 'lucide-react-native/icons/crown';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { Avatar, NotLoaded, useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { RecycledList } from '@/components/RecycledList';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, Row } from '@/ui';
import { PersonMenu } from '../safety/PersonMenu';
import type { Confirm } from '../useConfirmation';
import { useRoster } from './useRoster';

interface MemberListProps {
  group: GroupStore;
  header?: ReactElement;
  /** The button under the last member. */
  action?: ReactNode;
}

export const MemberList = observer(function MemberList({
  group,
  header,
  action,
}: MemberListProps): ReactNode {
  const roster = useRoster(group);
  if (!roster) return <NotLoaded />;
  return (
    <RecycledList
      data={roster.members}
      keyExtractor={(member) => member.id}
      // Keyed, so that a recycled row never keeps a question that was about someone else.
      renderItem={({ item }) => <MemberRow key={item.id} group={group} member={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={[centeredColumn, styles.footer]}>{action}</View>}
    />
  );
});

interface MemberRowProps {
  group: GroupStore;
  member: Member;
}

const MemberRow = observer(function MemberRow({ group, member }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { community, communityCommands: commands, userId } = useWorkspace();
  const name = useNames().ofPerson(member);
  const joined = useDateFormats().full(calendarDateOf(new Date(member.joinedAt)));
  const isSelf = member.id === userId;
  const facts = [
    isSelf && t('groups.you'),
    member.role === 'owner' && t('groups.members.owner'),
    community.isBlocked(member.id) && t('groups.safety.blocked'),
    t('groups.members.since', { date: joined }),
    isSelf && community.namesakes.has(member.id) && t('groups.members.namesake'),
  ];

  const ownerItems = (confirm: Confirm) =>
    (
      [
        ['handOver', Crown, commands.handOver],
        ['remove', UserRoundMinus, commands.removeMember],
      ] as const
    ).map(([action, icon, command]) => ({
      label: t(`groups.members.${action}`),
      icon,
      onPress: () =>
        confirm({
          title: t(`groups.members.${action}Title`, { name }),
          message: t(`groups.members.${action}Why`),
          label: t(`groups.members.${action}`),
          command: () => command(group.id, member.id),
        }),
    }));

  return (
    <View style={[centeredColumn, styles.row]}>
      <Row
        label={name}
        detail={facts.filter(Boolean).join(' · ')}
        leading={<Avatar name={member.displayName} size={40} />}
        trailing={
          !isSelf && (
            <PersonMenu
              person={member}
              subject={{ kind: 'member', groupId: group.id, userId: member.id }}
              items={group.isOwner ? ownerItems : undefined}
            />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 2 },
  footer: { paddingTop: 12, paddingBottom: 48 },
});
