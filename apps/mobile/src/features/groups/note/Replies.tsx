import type { GroupStore, Thread } from '@notebook/client';
import type { GroupNote, Reply } from '@notebook/model';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { Avatar, useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Loading, Text } from '@/ui';
import { PersonMenu } from '../safety/PersonMenu';

const repliesAtATime = 30;

interface RepliesProps {
  group: GroupStore;
  note: GroupNote;
  thread: Thread;
}

export const Replies = observer(function Replies(props: RepliesProps): ReactNode {
  const { note, thread } = props;
  const { t } = useTranslation();
  const isOffline = useWorkspace().community.link.state !== 'online';
  const [shownCount, setShownCount] = useState(repliesAtATime);
  useEffect(() => thread.replies.watch(), [thread]);
  const replies = thread.replies.value ?? (note.replyCount === 0 ? [] : null);
  const remark = replies === null ? isOffline && 'offline' : replies.length === 0 && 'none';
  return (
    <View style={styles.replies}>
      <Text role="heading" variant="heading">
        {t('groups.replies.title')}
      </Text>
      {replies === null && !isOffline && <Loading />}
      {remark && (
        <Text variant="small" color="muted">
          {t(`groups.replies.${remark}`)}
        </Text>
      )}
      {replies && replies.length > shownCount && (
        <Button
          variant="text"
          label={t('groups.replies.earlier')}
          onPress={() => setShownCount(shownCount + repliesAtATime)}
        />
      )}
      {replies?.slice(-shownCount).map((reply) => (
        <ReplyItem key={reply.id} {...props} reply={reply} />
      ))}
    </View>
  );
});

const ReplyItem = observer(function ReplyItem({
  group,
  note: { groupId, shareId },
  thread,
  reply,
}: RepliesProps & { reply: Reply }): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormats();
  const canDelete = useWorkspace().userId === reply.author.id || group.isOwner;
  const title = t('groups.replies.of', { name: names.ofPerson(reply.author) });
  const deletion = {
    title: t('groups.replies.deleteTitle'),
    message: t('groups.replies.deleteWhy'),
    label: t('groups.replies.delete'),
    command: () => thread.remove(reply.id),
  };
  return (
    <View role="article" aria-label={title} style={styles.reply}>
      <Avatar name={reply.author.displayName} size={32} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text variant="label" style={styles.name}>
            {names.ofAuthor(reply.author)}
            <Text variant="caption" color="muted" style={styles.time}>
              {`  ${dates.moment(reply.createdAt)}`}
            </Text>
          </Text>
          <View style={styles.menu}>
            <PersonMenu
              person={reply.author}
              subject={{ kind: 'reply', groupId, shareId, replyId: reply.id }}
              title={title}
              items={(confirm) => [
                canDelete && {
                  label: deletion.label,
                  icon: Trash,
                  onPress: () => confirm(deletion),
                },
              ]}
            />
          </View>
        </View>
        <FormattedText
          text={reply.body}
          language={reply.language}
          psalmNumbering={reply.psalmNumbering}
          size={15}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  replies: { gap: 16 },
  reply: { flexDirection: 'row', gap: 10 },
  content: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  time: { fontWeight: '400' },
  menu: { marginVertical: -10, marginRight: -10 },
});
