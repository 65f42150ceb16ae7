import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Section, Sheet, Text } from '@/ui';
import { useWorkspace } from '../client';
import { Avatar, CommunityGate, useNames } from '../community';
import { goTo } from '../navigation';
import { ShareToggle } from './ShareToggle';

interface ShareSheetProps {
  noteId: string;
  onClose(): void;
}

/** Chooses the groups and friends that see a note. Open while it is mounted. */
export function ShareSheet({ noteId, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('groups.share.title')} onClose={onClose}>
      <CommunityGate onLeave={onClose}>
        <Audiences noteId={noteId} onClose={onClose} />
      </CommunityGate>
    </Sheet>
  );
}

const Audiences = observer(function Audiences({ noteId, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const { community } = useWorkspace();
  const names = useNames();
  const { groups } = community;
  const friends = community.overview?.friends ?? [];

  function toGroups() {
    onClose();
    goTo('/groups');
  }

  if (groups.length + friends.length === 0) {
    const title = t('groups.share.nobodyTitle');
    return (
      <EmptyState icon={Users} title={title} message={t('groups.share.nobody')}>
        <Button label={t('groups.share.toGroups')} onPress={toGroups} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="small" color="muted">
        {t('groups.share.whatTheySee')}
      </Text>
      {groups.length > 0 && (
        <Section title={t('groups.title')}>
          {groups.map(({ details: { id, name, memberCount } }) => (
            <ShareToggle
              key={id}
              noteId={noteId}
              groupId={id}
              label={name}
              detail={t('groups.memberCount', { count: memberCount })}
              leading={<Avatar group name={name} />}
            />
          ))}
        </Section>
      )}
      {friends.length > 0 && (
        <Section title={t('groups.friends')}>
          {friends.map((friend) => (
            <ShareToggle
              key={friend.id}
              noteId={noteId}
              groupId={friend.groupId}
              label={names.ofPerson(friend)}
              leading={<Avatar name={friend.displayName} />}
            />
          ))}
        </Section>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
});
