import type { GroupStore } from '@notebook/client';
import { groupLimits } from '@notebook/model';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { MenuButton, PromptDialog } from '@/ui';
import { BlockedPostsSheet } from '../safety/BlockedPostsSheet';
import { describeProblem } from '../useCommand';
import { useConfirmation } from '../useConfirmation';
import { useNewsChoice } from './useNewsChoice';
import { backToGroups } from './WithGroup';

export const GroupMenu = observer(function GroupMenu({ group }: { group: GroupStore }): ReactNode {
  const { t } = useTranslation();
  const { community, communityCommands: commands } = useWorkspace();
  const { confirm, confirmation } = useConfirmation();
  const [renaming, setRenaming] = useState(false);
  const [moderating, setModerating] = useState(false);
  const { id, name, memberCount } = group.details;
  const { isOwner, feed } = group;
  const news = useNewsChoice(id);
  const succession = t(memberCount > 1 ? 'groups.group.leavePasses' : 'groups.group.leaveEnds');

  const askToLeave = () =>
    confirm({
      title: t('groups.group.leaveTitle', { name }),
      message: [t('groups.group.leaveWhy'), ...(isOwner ? [succession] : [])].join(' '),
      label: t('groups.group.leave'),
      command: () => commands.leave(id, backToGroups),
    });

  const askToDelete = () =>
    confirm({
      title: t('groups.group.deleteTitle', { name }),
      message: t('groups.group.deleteWhy'),
      label: t('groups.group.delete'),
      command: () => commands.deleteGroup(id, backToGroups),
    });

  return (
    <>
      <MenuButton
        title={name}
        label={t('groups.optionsFor', { name })}
        items={[
          feed.unreadCount > 0 && {
            label: t('groups.feed.markAllRead'),
            icon: CheckCheck,
            onPress: () => group.markRead(feed.notes),
          },
          news.item,
          isOwner && { label: t('common.rename'), icon: Pencil, onPress: () => setRenaming(true) },
          isOwner &&
            Boolean(community.overview?.blocked.length) && {
              label: t('study.blocked.title'),
              icon: Ban,
              onPress: () => setModerating(true),
            },
          { label: t('groups.group.leave'), icon: LogOut, danger: true, onPress: askToLeave },
          isOwner && {
            label: t('groups.group.delete'),
            icon: Trash,
            danger: true,
            onPress: askToDelete,
          },
        ]}
      />
      {confirmation}
      {moderating && <BlockedPostsSheet groupId={id} onClose={() => setModerating(false)} />}
      {news.sheet}
      {renaming && (
        <PromptDialog
          title={t('common.rename')}
          field={{ label: t('groups.create.name'), limit: groupLimits.name }}
          initialValue={name}
          submitLabel={t('common.save')}
          onSubmit={(text) => commands.rename(id, text).catch((error) => describeProblem(error, t))}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
});
