import type { Thread } from '@notebook/client';
import { replyLimits } from '@notebook/model';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRules } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, useColors } from '@/ui';
import { InView } from '../talk/InView';
import { canSend, WordsField } from '../talk/WordsField';

interface ReplyComposerProps {
  thread: Thread;
  onSent(): void;
}

export const ReplyComposer = observer(function ReplyComposer({
  thread: { box },
  onSent,
}: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { underRules, rulesDialog } = useRules();
  return (
    <InView style={styles.line}>
      <View style={styles.field}>
        <WordsField
          box={box}
          limit={replyLimits.body}
          label={t('groups.replies.write')}
          hint={t('groups.replies.hint')}
        />
      </View>
      <IconButton
        icon={SendHorizontal}
        label={t('groups.replies.send')}
        color="onAccent"
        disabled={!canSend(box, replyLimits.body)}
        onPress={() => underRules(() => box.send().then(onSent))}
        style={{ backgroundColor: colors.accent }}
      />
      {rulesDialog}
    </InView>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
});
