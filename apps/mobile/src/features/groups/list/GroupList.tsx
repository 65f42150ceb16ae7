import { groupLimits, readInviteCode, type Group } from '@notebook/model';
import { hostOf, isSameServer, readServerLink } from '@notebook/model';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useClient, useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useOpenDetail } from '@/components/layout/SplitView';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState } from '@/ui';
import { CommandSheet } from '../CommandSheet';
import { GroupRow } from './GroupRow';
import { ListActions } from './ListActions';
import { RequestCard } from './RequestCard';

export const GroupList = observer(function GroupList(): ReactNode {
  const { t } = useTranslation();
  const { community, communityCommands: commands } = useWorkspace();
  const { server } = useClient().ports;
  const names = useNames();
  const openDetail = useOpenDetail();
  const [form, setForm] = useState<'create' | 'join' | null>(null);
  const close = () => setForm(null);

  function open(group: Group) {
    close();
    openDetail(`/groups/${group.id}`);
  }

  function checkInvitation(typed: string) {
    if (!readInviteCode(typed)) return t('groups.join.notACode');
    const link = readServerLink(typed);
    // A browser may have reached the same server by another name.
    if (!server.servicesAt || typeof link === 'string') return null;
    if (isSameServer(link.serverUrl, server.url) || !link.route) return null;
    return t('servers.otherInvitation', { host: hostOf(link.serverUrl) });
  }

  const actions = (
    <>
      <Button
        variant={community.groups.length > 0 ? 'secondary' : 'primary'}
        icon={Plus}
        label={t('groups.create.title')}
        onPress={() => setForm('create')}
      />
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('groups.join.title')}
        onPress={() => setForm('join')}
      />
    </>
  );

  return (
    <>
      {community.overview?.invitations.map(({ groupId, groupName, from }) => (
        <RequestCard
          key={groupId}
          title={groupName}
          message={t('groups.list.invitedBy', { name: names.ofPerson(from) })}
          from={from}
          accept={() => commands.acceptInvitation(groupId).then(open)}
          decline={() => commands.declineInvitation(groupId)}
        />
      ))}
      {community.groups.map((group) => (
        <GroupRow key={group.id} group={group} />
      ))}
      {community.groups.length > 0 ? (
        <ListActions>{actions}</ListActions>
      ) : (
        <EmptyState
          icon={Users}
          title={t('groups.list.emptyTitle')}
          message={t('groups.list.empty')}
        >
          <ListActions flush>{actions}</ListActions>
        </EmptyState>
      )}
      {form === 'create' && (
        <CommandSheet
          title={t('groups.create.title')}
          field={{
            label: t('groups.create.name'),
            placeholder: t('groups.create.example'),
            limit: groupLimits.name,
            autoFocus: true,
          }}
          submitLabel={t('groups.create.submit')}
          command={(name) => commands.createGroup(name).then(open)}
          onClose={close}
        />
      )}
      {form === 'join' && (
        <CommandSheet
          title={t('groups.join.title')}
          field={{
            label: t('groups.join.code'),
            hint: t('groups.join.hint'),
            autoCapitalize: 'characters',
            autoCorrect: false,
            autoComplete: 'off',
            autoFocus: true,
          }}
          submitLabel={t('groups.join.submit')}
          check={checkInvitation}
          command={(typed) => commands.join(readInviteCode(typed)!).then(open)}
          onClose={close}
        />
      )}
    </>
  );
});
