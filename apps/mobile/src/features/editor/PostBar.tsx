import type { NoteDraft } from '@notebook/client';
import { questionsIn } from '@notebook/model';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useNames, useRules } from '@/components/community';
import { goTo } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import {
  afterOverlayCloses,
  Button,
  Dialog,
  IconButton,
  Text,
  useAndroidBack,
  useColors,
} from '@/ui';

interface PostBarProps {
  draft: NoteDraft;
  /** Ends the typing. */
  onDone(): void;
}

/** Closes the note, so that the Notebook tab is at its list again. */
export function returnToGroup(groupId: string): void {
  if (router.canDismiss()) router.dismissAll();
  goTo(`/groups/${groupId}`);
}

/** Over a note that was begun inside a group. */
export const PostBar = observer(function PostBar({ draft, onDone }: PostBarProps): ReactNode {
  const { t } = useTranslation();
  const { posting } = useWorkspace();
  const names = useNames();
  const colors = useColors();
  const { underRules, rulesDialog } = useRules();
  const [asking, setAsking] = useState(false);
  const groupId = posting.destinationOf(draft.id);
  useAndroidBack(groupId ? () => returnToGroup(groupId) : null);
  if (!groupId) return null;

  function post() {
    posting.post(draft);
    returnToGroup(groupId!);
  }

  function begin() {
    onDone();
    underRules(() => (questionsIn(draft.body).length > 0 ? setAsking(true) : post()));
  }

  function choose(asksQuestions: boolean) {
    draft.update({ asksQuestions });
    setAsking(false);
    afterOverlayCloses(post);
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.accentSoft }]}>
      <IconButton
        icon={X}
        size={18}
        color="muted"
        label={t('study.post.cancel')}
        onPress={() => posting.keepPrivate(draft.id)}
      />
      <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.words}>
        {t('study.post.goesTo', { name: names.ofGroup(groupId) })}
      </Text>
      <Button label={t('study.post.action')} disabled={draft.isNew} onPress={begin} />
      {rulesDialog}
      {asking && (
        <Dialog
          title={t('study.questions.title')}
          message={t('study.questions.why')}
          actions={[
            { label: t('study.questions.yes'), onPress: () => choose(true) },
            { label: t('study.questions.no'), onPress: () => choose(false) },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: 12,
    paddingVertical: 4,
  },
  words: { flex: 1, paddingRight: 8 },
});
