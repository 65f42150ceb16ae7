import type { Study, Topic } from '@notebook/client';
import { replyLimits, type Note } from '@notebook/model';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRules } from '@/components/community';
import { BlockOverride, FormattedText, ShownMatches } from '@/components/FormattedText';
import { goTo } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, IconButton } from '@/ui';
import { Actions } from './Actions';
import { InView } from './InView';
import { RefusedCard } from './RefusedCard';
import { Remark } from './Remark';
import { ReplyItem, type StudyProps } from './ReplyItem';
import { ReplyList } from './ReplyList';
import { canSend, WordsField } from './WordsField';

interface QuestionCardProps extends StudyProps {
  topic: Topic;
  /** The question's words. */
  children: ReactNode;
}

/** The reader's own answer comes first. The others' stay folded, so that they think for themselves. */
export const QuestionCard = observer(function QuestionCard({
  topic,
  children,
  ...props
}: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const { asked, own, kept, others, refused } = topic;
  const isOpen = topic.start !== undefined && own.length + kept.length + refused.length === 0;
  return (
    <Card role="group" aria-label={asked.text} style={styles.card}>
      <InView style={styles.own}>
        {children}
        <OutsideThePost>
          {own.map((reply) => (
            <ReplyItem key={reply.id} {...props} reply={reply} wording={asked.text} />
          ))}
          {kept.map((note) => (
            <PrivateAnswer key={note.id} note={note} />
          ))}
        </OutsideThePost>
        {refused.map((act) => (
          <RefusedCard key={act.id} group={props.group} act={act} />
        ))}
        {(isOpen || topic.slot) && <AnswerBox study={props.study} topic={topic} />}
      </InView>
      {others.length > 0 && (
        <Button
          variant="text"
          icon={MessageCircle}
          aria-expanded={unfolded}
          label={
            unfolded
              ? t('study.hideAnswers')
              : t(own.length > 0 ? 'study.seeOthers' : 'study.see', { count: others.length })
          }
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        />
      )}
      {unfolded && (
        <OutsideThePost>
          <ReplyList {...props} replies={others} wording={asked.text} />
        </OutsideThePost>
      )}
    </Card>
  );
});

/** An answer's offsets are not the post's, so it takes neither its matches nor its cards. */
function OutsideThePost({ children }: { children: ReactNode }): ReactNode {
  return (
    <BlockOverride value={null}>
      <ShownMatches value={null}>{children}</ShownMatches>
    </BlockOverride>
  );
}

const AnswerBox = observer(function AnswerBox({
  study,
  topic,
}: {
  study: Study;
  topic: Topic;
}): ReactNode {
  const { t } = useTranslation();
  const { underRules, rulesDialog } = useRules();
  const box = useMemo(() => study.boxOf(topic), [study, topic]);
  return (
    <>
      <WordsField
        box={box}
        limit={replyLimits.body}
        label={t('study.answer')}
        hint={t('study.answer')}
      />
      {box.text.trim() !== '' && (
        <Actions>
          <Button
            variant="text"
            icon={Lock}
            label={t('study.private.keep')}
            onPress={() => study.keepPrivate(topic)}
          />
          <Button
            label={t('study.send')}
            disabled={!canSend(box, replyLimits.body)}
            onPress={() => underRules(() => box.send())}
          />
        </Actions>
      )}
      {rulesDialog}
    </>
  );
});

function PrivateAnswer({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.byline}>
        <Remark icon={Lock} text={t('study.private.kept')} />
        <IconButton
          icon={Pencil}
          size={18}
          label={t('groups.note.edit')}
          onPress={() => goTo(`/notes/${note.id}`)}
          style={styles.edit}
        />
      </View>
      <FormattedText {...note} text={note.body} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 5, padding: 14, gap: 14 },
  own: { gap: 8 },
  fold: { alignSelf: 'flex-start', marginLeft: -8, marginVertical: -12 },
  byline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  edit: { marginVertical: -10, marginRight: -10 },
});
