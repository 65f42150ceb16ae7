import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text, useAnnouncedChange, useBack, useIsCovered, useShortcut } from '@/ui';
import { usePlace } from '../place';

export const SelectionHeader = observer(function SelectionHeader({
  minHeight,
}: {
  minHeight: number;
}): ReactNode {
  const { t } = useTranslation();
  const { selection } = useWorkspace();
  const count = selection.ids.length;
  const words =
    count > 0 ? t('notebook.selection.count', { count }) : t('notebook.selection.begin');
  const end = () => selection.end();
  useAnnouncedChange(words);
  useShortcut({ code: 'Escape' }, end);
  useBack(useIsCovered() ? null : end);
  // A chip's menu can bring Passages up, whose rows cannot be selected.
  const showsPassages = usePlace() !== undefined;
  useEffect(() => void (showsPassages && selection.end()), [showsPassages, selection]);
  return (
    <View style={[styles.header, { minHeight }]}>
      <View style={styles.row}>
        <Text role="heading" aria-live="polite" variant="title" style={styles.count}>
          {words}
        </Text>
        <Button variant="text" label={t('common.done')} onPress={end} />
      </View>
      <Button
        variant="text"
        label={t(selection.isAll ? 'notebook.selection.none' : 'notebook.selection.all')}
        onPress={() => selection.toggleAll()}
        style={styles.all}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: 8, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingLeft: 8 },
  all: { alignSelf: 'flex-start' },
});
