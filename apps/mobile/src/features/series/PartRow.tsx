import { plainExcerpt, type Note } from '@notebook/model';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { PassageLine } from '@/components/references/PassageLine';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, Text, Touchable, useColorStyles } from '@/ui';

/** It opens over its series also on a tablet, so that Back returns there. */
export function PartRow({ note, number }: { note: Note; number: number }): ReactNode {
  const { t } = useTranslation();
  const { seriesParts } = useWorkspace();
  const date = useDateFormats().near(note.studyDate);
  return (
    <Touchable
      onPress={() => router.push(`/notes/${note.id}`)}
      style={[styles.row, useColorStyles().border.line]}
    >
      <Text variant="heading" color="muted" style={styles.number}>
        {number}
      </Text>
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {note.title.trim() || plainExcerpt(note.body, 40) || t('common.untitled')}
        </Text>
        <PassageLine passage={seriesParts.passageOf(note.id)} facts={[date]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...centeredColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
  number: { minWidth: 24 },
  words: { flex: 1, gap: 1 },
});
