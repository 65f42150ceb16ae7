import type { Thread } from '@notebook/client';
import { replyLimits } from '@notebook/model';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRules } from '@/components/community';
import { usePsalms } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, IconButton, Input, Text, useColors, usePageInsets } from '@/ui';
import { useCommand } from '../useCommand';

interface ReplyComposerProps {
  thread: Thread;
  onSent(): void;
}

const heights = { least: 42, most: 152 };

export const ReplyComposer = observer(function ReplyComposer({
  thread,
  onSent,
}: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const psalms = usePsalms();
  const { bottom } = usePageInsets();
  const { busy, problem, setProblem, run } = useCommand();
  const { underRules, rulesDialog } = useRules();
  const [textHeight, setTextHeight] = useState(0);
  const body = thread.draft?.body ?? '';
  const excess = body.length - replyLimits.body;
  const warning =
    excess > 0
      ? t('common.tooLong', { count: excess })
      : problem && `${problem} ${t('groups.replies.kept')}`;
  const minHeight = Math.min(Math.max(body === '' ? 0 : textHeight, heights.least), heights.most);

  return (
    <View style={[styles.bar, { borderColor: colors.line, paddingBottom: bottom + 8 }]}>
      <View style={[centeredColumn, styles.column]}>
        {warning ? (
          <Text role="alert" variant="caption" color="danger">
            {warning}
          </Text>
        ) : (
          body.length >= replyLimits.body * 0.8 && (
            <Text variant="caption" color="muted">{`${body.length}/${replyLimits.body}`}</Text>
          )
        )}
        <View style={styles.line}>
          <View style={styles.field}>
            <Input
              multiline
              // A browser's name for the lines to start with.
              {...{ rows: 1 }}
              aria-label={t('groups.replies.write')}
              placeholder={t('groups.replies.hint')}
              invalid={excess > 0}
              value={body}
              onChangeText={(text) => {
                thread.write(text);
                setProblem(null);
              }}
              // A browser's text area does not grow by itself.
              onContentSizeChange={({ nativeEvent }) =>
                setTextHeight(nativeEvent.contentSize.height)
              }
              style={{ minHeight, maxHeight: heights.most }}
            />
          </View>
          <IconButton
            icon={SendHorizontal}
            label={t('groups.replies.send')}
            color="onAccent"
            aria-busy={busy}
            disabled={busy || body.trim() === '' || excess > 0}
            onPress={() => underRules(() => run(() => thread.send(language, psalms).then(onSent)))}
            style={{ backgroundColor: colors.accent }}
          />
        </View>
      </View>
      {rulesDialog}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: 8 },
  column: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
});
