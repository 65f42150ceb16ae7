import type { Reply } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui';
import { ReplyItem, type StudyProps } from './ReplyItem';

const repliesAtATime = 30;

interface ReplyListProps extends StudyProps {
  replies: Reply[];
  wording?: string;
}

export function ReplyList({ replies, ...props }: ReplyListProps): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(repliesAtATime);
  return (
    <>
      {replies.length > shownCount && (
        <Button
          variant="text"
          label={t('groups.replies.earlier')}
          onPress={() => setShownCount(shownCount + repliesAtATime)}
        />
      )}
      {replies.slice(-shownCount).map((reply) => (
        <ReplyItem key={reply.id} {...props} reply={reply} />
      ))}
    </>
  );
}
