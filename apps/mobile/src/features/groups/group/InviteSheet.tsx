import type { GroupStore } from '@notebook/client';
import { formatInviteCode, type Friend } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient, useWorkspace } from '@/components/client';
import { Avatar, useNames } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, Sheet, Text } from '@/ui';
import { CommandButton } from '../CommandButton';
import { InviteCode } from '../InviteCode';
import { QrCode } from './QrCode';
import { useRoster } from './useRoster';

interface InviteSheetProps {
  group: GroupStore;
  onClose(): void;
}

export const InviteSheet = observer(function InviteSheet({
  group,
  onClose,
}: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { community, communityCommands: commands } = useWorkspace();
  const { server } = useClient().ports;
  const roster = useRoster(group);
  const { id, name, inviteCode } = group.details;
  if (inviteCode === null) return null;
  const link = `${server.url}/join/${inviteCode}`;
  const message = t('groups.invite.message', { name, link, code: formatInviteCode(inviteCode) });
  const memberIds = new Set(roster?.members.map((member) => member.id));
  const friends = community.overview!.friends.filter((friend) => !memberIds.has(friend.id));
  return (
    <Sheet title={t('groups.invite.title')} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('groups.invite.anyone')}
      </Text>
      <QrCode text={link} label={t('groups.invite.qr')} />
      <InviteCode
        code={inviteCode}
        send={{ label: t('groups.invite.send'), text: message, variant: 'primary' }}
        copy={{ label: t('groups.invite.copy'), text: link }}
        renew={() => commands.renewInviteCode(id)}
      />
      {roster && friends.length > 0 && (
        <Section title={t('groups.friends')}>
          {friends.map((friend) => (
            <FriendToInvite
              key={friend.id}
              group={group}
              friend={friend}
              invited={roster.invited.some((invitee) => invitee.id === friend.id)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
});

interface FriendToInviteProps {
  group: GroupStore;
  friend: Friend;
  invited: boolean;
}

function FriendToInvite({ group, friend, invited }: FriendToInviteProps): ReactNode {
  const { t } = useTranslation();
  const { invite, uninvite } = useWorkspace().communityCommands;
  const name = useNames().ofPerson(friend);
  const action = invited ? 'withdraw' : 'invite';
  return (
    <Row
      label={name}
      detail={invited ? t('groups.invite.waiting') : undefined}
      leading={<Avatar name={friend.displayName} />}
      trailing={
        <CommandButton
          variant="text"
          label={t(`groups.invite.${action}`)}
          aria-label={t(`groups.invite.${action}Name`, { name })}
          command={() => (invited ? uninvite : invite)(group.id, friend.id)}
        />
      }
    />
  );
}
