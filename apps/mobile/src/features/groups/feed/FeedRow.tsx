import type { Query } from '@notebook/client';
import { calendarDateOf, isUnread, type GroupNote, type Reference } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { NoteRow } from '@/components/NoteRow';
import { useTranslation } from '@/i18n/useTranslation';
import { photoSourceOf } from '../photoSourceOf';
import { UnreadMark } from '../UnreadMark';

interface FeedRowProps {
  note: GroupNote;
  references: Reference[];
  query: Query | null;
}

export const FeedRow = observer(function FeedRow({
  note,
  references,
  query,
}: FeedRowProps): ReactNode {
  const { t } = useTranslation();
  const { community, landing, sharing, userId } = useWorkspace();
  const isLeaving =
    note.author.id === userId && sharing.audienceOf(note.id).get(note.groupId) === 'unsharing';
  const path = `/groups/${note.groupId}/notes/${note.shareId}`;
  const group = community.find(note.groupId)?.details;
  const facts = [
    group?.pinnedShareId === note.shareId && t('study.post.pinned'),
    note.answeredBy > 0 &&
      t('study.answered', { count: note.answeredBy, total: group?.memberCount }),
    note.asksQuestions && note.replyCount === 0 && t('study.unanswered'),
    useNames().ofAuthor(note.author),
    useDateFormats().near(calendarDateOf(new Date(note.activeAt))),
    !note.answeredBy &&
      note.replyCount > 0 &&
      t('groups.replies.count', { count: note.replyCount }),
  ];
  const news = t(note.seen === 0 ? 'groups.feed.new' : 'groups.feed.newReplies');
  return (
    <NoteRow
      path={path}
      note={note}
      photosFrom={photoSourceOf(note)}
      passage={references[0]}
      query={query}
      onOpen={() => landing.aimAt(note.shareId, query)}
      caption={isLeaving ? t('groups.share.row.unsharing') : facts.filter(Boolean).join(' · ')}
      mark={isUnread(note) && <UnreadMark label={news} />}
    />
  );
});
