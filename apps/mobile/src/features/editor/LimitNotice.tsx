import type { NoteDraft } from '@notebook/client';
import { noteLimits } from '@notebook/model';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, centeredColumn, Text } from '@/ui';

const countedFrom = 0.9;

/** Counts as a limit nears. What passes it stays on screen, and is moved on rather than cut. */
export const LimitNotice = observer(function LimitNotice({
  draft,
}: {
  draft: NoteDraft;
}): ReactNode {
  const { t } = useTranslation();
  // The stored note, a moment behind the keys, so that a keystroke renders nothing here.
  const near = (['body', 'title'] as const)
    .map((field) => ({ field, length: draft.note[field].length, limit: noteLimits[field] }))
    .filter(({ length, limit }) => length >= limit * countedFrom);
  if (near.length === 0) return null;
  const over = near.find(({ length, limit }) => length > limit)?.field;

  function moveOn() {
    const nextId = draft.continueInNewNote();
    if (nextId) router.replace(`/notes/${nextId}`);
  }

  return (
    <View style={[centeredColumn, styles.notice]}>
      {over && (
        <Banner
          tone="danger"
          message={t(`editor.limit.${over}Over`)}
          action={{
            label: t(over === 'body' ? 'editor.limit.continue' : 'editor.limit.moveTitle'),
            onPress: moveOn,
          }}
        />
      )}
      {near.map(({ field, length, limit }) => (
        <Text key={field} variant="caption" color={length > limit ? 'danger' : 'muted'} center>
          {t(`editor.limit.${field}`, { length, limit })}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ notice: { paddingVertical: 6, gap: 6 } });
