import type { GroupStore } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { Avatar, useNames } from '@/components/community';
import { SplitRow } from '@/components/layout/SplitRow';
import { useTranslation } from '@/i18n/useTranslation';
import { Text } from '@/ui';
import { UnreadMark } from '../UnreadMark';

/** A group or a friend, with the latest note in it. */
export const GroupRow = observer(function GroupRow({ group }: { group: GroupStore }): ReactNode {
  const { t } = useTranslation();
  const { community, userId } = useWorkspace();
  const names = useNames();
  const { id, kind, memberCount, ownerId, awaits } = group.details;
  const [latest] = group.feed.notes;
  const [prayer] = group.prayers.open;
  const { unreadCount } = group;

  function news() {
    if (awaits) return t(`suspension.group.row.${awaits === 'you' ? 'you' : 'other'}`);
    if (prayer && prayer.activity > (latest?.activity ?? 0))
      return `${names.ofAuthor(prayer.author)}: ${t('study.prayer.request')}`;
    if (!latest) return t('groups.feed.emptyTitle');
    return `${names.ofAuthor(latest.author)}: ${latest.title || t('common.untitled')}`;
  }

  return (
    <SplitRow path={`/groups/${id}`}>
      <View style={styles.row}>
        <Avatar group={kind === 'group'} name={community.nameOf(id)} size={44} />
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {names.ofGroup(id)}
          </Text>
          <Text variant="small" color={awaits === 'you' ? 'accent' : 'muted'} numberOfLines={1}>
            {news()}
          </Text>
          {kind === 'group' && (
            <Text variant="caption" color="muted">
              {t('groups.memberCount', { count: memberCount })}
              {ownerId === userId && ` · ${t('groups.list.owner')}`}
            </Text>
          )}
        </View>
        {unreadCount > 0 && (
          <UnreadMark
            label={unreadCount > 99 ? '99+' : `${unreadCount}`}
            spoken={t('groups.unread', { count: unreadCount })}
          />
        )}
      </View>
    </SplitRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
});
