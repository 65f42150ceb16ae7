import { listLimits, type List, type Reference } from '@notebook/model';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { ReferencePicker } from '@/components/ReferencePicker';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, centeredColumn, Text, useToast, usePageInsets } from '@/ui';
import { PasteSheet } from './PasteSheet';

const limit = listLimits.items;
const nearlyFull = limit * 0.8;

export function AddBar({ list }: { list: List }): ReactNode {
  const { t } = useTranslation();
  const { lists } = useWorkspace();
  const toast = useToast();
  const undoToast = useUndoToast();
  const { bottom } = usePageInsets();
  const [picking, setPicking] = useState(false);
  const [pasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');
  const count = list.items.length;
  const full = count >= limit;

  function add(references: Reference[]) {
    const { fresh, overflow, undo } = lists.add(list.id, references);
    const added = t('lists.added', { count: fresh.length, name: list.name });
    const message = overflow > 0 ? t('lists.paste.overflow', { count: overflow, limit }) : added;
    if (fresh.length > 0) undoToast(message, undo);
    else toast({ message: overflow > 0 ? message : t('lists.present') });
  }

  return (
    <View style={[centeredColumn, styles.bar, { paddingBottom: bottom + 12 }]}>
      {count >= nearlyFull && (
        <Text variant="caption" color="muted" center style={styles.count}>
          {full ? t('lists.full', { limit }) : t('lists.nearlyFull', { count, limit })}
        </Text>
      )}
      <Button
        icon={Plus}
        label={t('lists.addPassage')}
        disabled={full}
        onPress={() => setPicking(true)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('lists.paste.action')}
        disabled={full}
        onPress={() => setPasting(true)}
        style={styles.button}
      />
      {picking && <ReferencePicker onPick={add} onClose={() => setPicking(false)} />}
      {pasting && (
        <PasteSheet
          list={list}
          text={pasted}
          onChangeText={setPasted}
          onAdd={add}
          onClose={() => setPasting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 12, gap: 8 },
  count: { width: '100%' },
  button: { flexGrow: 1 },
});
