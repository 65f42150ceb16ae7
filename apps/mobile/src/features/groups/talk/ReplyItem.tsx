import type { GroupStore, Shown, Study } from '@notebook/client';
import { replyLimits, type Reply } from '@notebook/model';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Chip, Text } from '@/ui';
import { PersonMenu } from '../safety/PersonMenu';
import { useCommand } from '../useCommand';
import { Actions } from './Actions';
import { InView } from './InView';
import { Remark } from './Remark';
import { canSend, WordsField } from './WordsField';

export interface StudyProps {
  group: GroupStore;
  study: Study;
}

interface ReplyItemProps extends StudyProps {
  reply: Shown<Reply>;
  /** The question that it stands under, as that reads now. */
  wording?: string;
}

/** A reply or an answer. */
export const ReplyItem = observer(function ReplyItem({
  group,
  study,
  reply,
  wording,
}: ReplyItemProps): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormats();
  const { run } = useCommand('toast');
  const { thread } = study;
  const { id, author, question, amenCount, saidAmen } = reply;
  const isOwn = useWorkspace().userId === author.id;
  const box = thread.editBox(reply);
  const [editing, setEditing] = useState<'opened' | 'resumed' | null>(box.text ? 'resumed' : null);
  const title = isOwn ? t('study.yours') : t('groups.replies.of', { name: names.ofPerson(author) });
  const amens = amenCount > 0 ? t('study.amens', { total: amenCount }) : t('study.amen');

  function edit(isOpen: boolean) {
    box.write(isOpen ? reply.body : '');
    setEditing(isOpen ? 'opened' : null);
  }

  function save() {
    void box.send();
    setEditing(null);
  }

  if (editing) {
    return (
      <InView style={styles.editor}>
        <WordsField
          box={box}
          limit={replyLimits.body}
          label={t('study.edit')}
          autoFocus={editing === 'opened'}
        />
        <Actions>
          <Button variant="text" label={t('common.cancel')} onPress={() => edit(false)} />
          <Button
            label={t('common.save')}
            disabled={!canSend(box, replyLimits.body)}
            onPress={save}
          />
        </Actions>
      </InView>
    );
  }

  const deletion = {
    title: t('groups.replies.deleteTitle'),
    message: t('groups.replies.deleteWhy'),
    label: t('groups.replies.delete'),
    command: () => thread.remove(id),
  };
  const hiding = {
    title: t('study.private.makeTitle'),
    message: t('study.private.makeWhy'),
    label: t('study.private.make'),
    command: () => study.makePrivate(reply),
  };
  return (
    <View role="article" aria-label={title}>
      <View style={styles.byline}>
        <Text variant="label" style={styles.name}>
          {names.ofAuthor(author)}
          <Text variant="caption" color="muted" style={styles.time}>
            {`  ${dates.moment(reply.createdAt)}`}
            {reply.revision > 0 && ` · ${t('study.edited')}`}
            {isOwn && amenCount > 0 && ` · ${amens}`}
          </Text>
        </Text>
        <View style={styles.menu}>
          <PersonMenu
            person={author}
            subject={{ kind: 'reply', groupId: group.id, shareId: thread.shareId, replyId: id }}
            title={title}
            label={isOwn ? t('study.ownOptions') : undefined}
            items={(confirm) => [
              isOwn && { label: t('study.edit'), icon: Pencil, onPress: () => edit(true) },
              isOwn &&
                question !== undefined && {
                  label: hiding.label,
                  icon: Lock,
                  onPress: () => confirm(hiding),
                },
              (isOwn || group.isOwner) && {
                label: deletion.label,
                icon: Trash,
                onPress: () => confirm(deletion),
              },
            ]}
          />
        </View>
      </View>
      {question && question.text !== wording && (
        <Text variant="caption" color="muted">
          {t('study.askedAs', { question: question.text })}
        </Text>
      )}
      <FormattedText
        text={reply.body}
        language={reply.language}
        psalmNumbering={reply.psalmNumbering}
        title=""
        mainPassage={study.passage}
        size={16}
      />
      {reply.isWaiting && <Remark icon={Clock} text={t('study.waiting')} />}
      {!isOwn && (
        <Chip
          quiet
          label={amens}
          selected={saidAmen}
          onPress={() => run(() => thread.setAmen(id, !saidAmen))}
          style={styles.amen}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  editor: { gap: 8 },
  byline: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  time: { fontWeight: '400' },
  menu: { marginVertical: -10, marginRight: -10 },
  amen: { alignSelf: 'flex-start', marginBottom: -6 },
});
