import type { MarkdownBlock } from '@notebook/model';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { BlockOverride, FormattedBlock } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text } from '@/ui';
import { QuestionCard } from './QuestionCard';
import type { StudyProps } from './ReplyItem';
import { useSavedToast } from './useSavedToast';

/** Draws the questions of the post inside it as cards, each in its line's place. */
export const Questions = observer(function Questions({
  children,
  ...props
}: PropsWithChildren<StudyProps>): ReactNode {
  const { t } = useTranslation();
  const saved = useSavedToast();
  const { study } = props;
  const { topics } = study;

  function card(block: MarkdownBlock) {
    const topic = topics.find(({ start }) => start === block.start);
    if (!topic) return null;
    const runs = [{ text: `${block.level}. ` }, ...block.runs].map((run) => ({
      ...run,
      bold: true as const,
    }));
    return (
      <QuestionCard key={topic.key} {...props} topic={topic}>
        <FormattedBlock block={{ ...block, kind: 'paragraph', depth: 0, runs }} size={16} />
      </QuestionCard>
    );
  }

  function save() {
    const title = study.thread.note?.title || t('common.untitled');
    saved(study.saveAsNote(t('study.answersTo', { title })));
  }

  return (
    <View>
      <BlockOverride value={card}>{children}</BlockOverride>
      {topics
        .filter(({ start }) => start === undefined)
        .map((topic) => (
          <QuestionCard key={topic.key} {...props} topic={topic}>
            <Text variant="caption" color="muted">
              {t('study.noLongerAsked')}
            </Text>
            <Text selectable variant="writing">
              {topic.asked.text}
            </Text>
          </QuestionCard>
        ))}
      {study.hasOwnAnswers && (
        <Button variant="text" icon={NotebookPen} label={t('study.saveAnswers')} onPress={save} />
      )}
    </View>
  );
});
