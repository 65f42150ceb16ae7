import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Loading, Text } from '@/ui';
import { RefusedCard } from '../talk/RefusedCard';
import type { StudyProps } from '../talk/ReplyItem';
import { ReplyList } from '../talk/ReplyList';

/** What is said about the post as a whole. */
export const Replies = observer(function Replies(props: StudyProps): ReactNode {
  const { thread } = props.study;
  const { t } = useTranslation();
  const isOffline = useWorkspace().community.link.state !== 'online';
  useEffect(() => thread.replies.watch(), [thread]);
  const replies = thread.shown.filter(({ question }) => !question);
  const isMissing = thread.replies.value === null && thread.note?.replyCount !== 0;
  const remark = isMissing ? isOffline && 'offline' : replies.length === 0 && 'none';
  const asks = props.study.topics.length > 0;
  return (
    <View style={{ gap: 16 }}>
      <Text role="heading" variant="heading">
        {t(asks ? 'study.comments' : 'groups.replies.title')}
      </Text>
      {isMissing && !isOffline && <Loading />}
      {remark && !(asks && remark === 'none') && (
        <Text variant="small" color="muted">
          {t(`groups.replies.${remark}`)}
        </Text>
      )}
      <ReplyList {...props} replies={replies} />
      {thread.refused
        .filter(({ words }) => !words.question)
        .map((act) => (
          <RefusedCard key={act.id} group={props.group} act={act} />
        ))}
    </View>
  );
});
