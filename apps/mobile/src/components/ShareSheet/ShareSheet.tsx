import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Divider, EmptyState, MenuRows, Section, Sheet, Text, type MenuItem } from '@/ui';
import { useWorkspace } from '../client';
import { Avatar, CommunityGate, useNames } from '../community';
import { goTo } from '../navigation';
import { ShareToggle } from './ShareToggle';

interface AudiencesProps {
  noteId: string;
  onClose(): void;
}

interface ShareSheetProps extends AudiencesProps {
  /** Ways to send a copy out of the app. Choosing one closes the sheet. */
  ways: MenuItem[];
}

/** Sends a note out, or chooses the groups and friends that see it. Open while it is mounted. */
export function ShareSheet({ noteId, ways, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('editor.share')} onClose={onClose}>
      <MenuRows items={ways} onClose={onClose} />
      <Divider />
      <Text role="heading" variant="heading">
        {t('groups.share.title')}
      </Text>
      <CommunityGate onLeave={onClose}>
        <Audiences noteId={noteId} onClose={onClose} />
      </CommunityGate>
    </Sheet>
  );
}

const Audiences = observer(function Audiences({ noteId, onClose }: AudiencesProps): ReactNode {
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
