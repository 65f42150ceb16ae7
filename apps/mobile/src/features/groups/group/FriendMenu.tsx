import type { Friend } from '@notebook/model';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { PersonMenu } from '../safety/PersonMenu';
import { useNewsChoice } from './useNewsChoice';
import { backToGroups } from './WithGroup';

export function FriendMenu({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation();
  const { communityCommands } = useWorkspace();
  const news = useNewsChoice(friend.groupId);
  const question = {
    title: t('groups.members.removeTitle', { name: useNames().ofPerson(friend) }),
    message: t('groups.friend.removeWhy'),
    label: t('groups.friend.remove'),
    command: () => communityCommands.removeFriend(friend, backToGroups),
  };
  return (
    <>
      <PersonMenu
        person={friend}
        subject={{ kind: 'member', groupId: friend.groupId, userId: friend.id }}
        items={(confirm) => [
          news.item,
          { label: question.label, icon: UserRoundMinus, onPress: () => confirm(question) },
        ]}
      />
      {news.sheet}
    </>
  );
}
