import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Row, Section } from '@/ui';
import { CommandButton } from '../CommandButton';
import { AddFriendSheet } from './AddFriendSheet';
import { GroupRow } from './GroupRow';
import { ListActions } from './ListActions';
import { RequestCard } from './RequestCard';

export const FriendList = observer(function FriendList(): ReactNode {
  const { t } = useTranslation();
  const { community, communityCommands: commands } = useWorkspace();
  const names = useNames();
  const [adding, setAdding] = useState(false);
  const { friends, incoming, outgoing } = community.overview!;
  const add = (
    <Button
      variant={friends.length + incoming.length > 0 ? 'secondary' : 'primary'}
      icon={UserRoundPlus}
      label={t('groups.friend.add')}
      onPress={() => setAdding(true)}
    />
  );
  return (
    <>
      {incoming.map(({ id, from }) => (
        <RequestCard
          key={id}
          title={names.ofPerson(from)}
          message={t('groups.friend.asks')}
          from={from}
          accept={() => commands.acceptRequest(id)}
          decline={() => commands.declineRequest(id)}
        />
      ))}
      {friends
        .flatMap(({ groupId }) => community.find(groupId) ?? [])
        .map((pair) => (
          <GroupRow key={pair.id} group={pair} />
        ))}
      {friends.length + incoming.length + outgoing.length === 0 ? (
        <EmptyState
          icon={UserRoundPlus}
          title={t('groups.friend.emptyTitle')}
          message={t('groups.friend.empty')}
        >
          {add}
        </EmptyState>
      ) : (
        <ListActions>{add}</ListActions>
      )}
      {outgoing.length > 0 && (
        <ListActions>
          <Section title={t('groups.friend.sent')}>
            {outgoing.map(({ id, to }) => {
              const name = names.ofPerson({ displayName: to });
              const withdraw = (
                <CommandButton
                  variant="text"
                  label={t('groups.invite.withdraw')}
                  aria-label={t('groups.invite.withdrawName', { name })}
                  command={() => commands.withdrawRequest(id)}
                />
              );
              return <Row key={id} label={name} trailing={withdraw} />;
            })}
          </Section>
        </ListActions>
      )}
      {adding && <AddFriendSheet onClose={() => setAdding(false)} />}
    </>
  );
});
