import { daysInTrash } from '@notebook/client';
import { router } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import Layers from 'lucide-react-native/icons/layers';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useOpenNoteId } from '@/components/navigation';
import { useSendOut } from '@/components/SendOut';
import { useTranslation } from '@/i18n/useTranslation';
import {
  Banner,
  Dialog,
  Icon,
  Text,
  Touchable,
  useColorStyles,
  useWide,
  usePageInsets,
} from '@/ui';
import { SeriesSheet } from './SeriesSheet';
import { TagsSheet } from './TagsSheet';

/** What can be done with the selected notes. */
export const SelectionBar = observer(function SelectionBar(): ReactNode {
  const { t } = useTranslation();
  const { selection, notes } = useWorkspace();
  const { exportMarkdown } = useSendOut();
  const { ground, border } = useColorStyles();
  const { bottom } = usePageInsets();
  // On a phone the tabs lie below it.
  const paddingBottom = useWide() ? bottom : 0;
  const [asking, setAsking] = useState<'tags' | 'series' | 'delete'>();
  const chosen = selection.notes;
  const arePinned = chosen.length > 0 && chosen.every(({ pinned }) => pinned);

  function pin() {
    notes.setAllPinned(selection.ids, !arePinned);
    selection.end();
  }

  const actions = [
    { name: 'tag', icon: Tag, run: () => setAsking('tags') },
    { name: 'series', icon: Layers, run: () => setAsking('series') },
    { name: arePinned ? 'unpin' : 'pin', icon: arePinned ? PinOff : Pin, run: pin },
    { name: 'export', icon: FileOutput, run: () => void exportMarkdown(chosen) },
    { name: 'delete', icon: Trash2, run: () => setAsking('delete') },
  ] as const;
  const close = () => setAsking(undefined);
  return (
    <View
      role="toolbar"
      aria-label={t('notebook.selection.actions')}
      style={[styles.bar, ground.surface, border.line, { paddingBottom }]}
    >
      {actions.map(({ name, icon, run }) => {
        const color = name === 'delete' ? 'danger' : 'ink';
        return (
          <Touchable key={name} disabled={chosen.length === 0} onPress={run} style={styles.action}>
            <Icon icon={icon} size={20} color={color} />
            <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`notebook.selection.${name}`)}
            </Text>
          </Touchable>
        );
      })}
      {asking === 'tags' && <TagsSheet onClose={close} />}
      {asking === 'series' && <SeriesSheet onClose={close} />}
      {asking === 'delete' && <DeleteDialog onClose={close} />}
    </View>
  );
});

const DeleteDialog = observer(function DeleteDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { selection, notes, sharing } = useWorkspace();
  const openId = useOpenNoteId();
  const [ids] = useState(selection.ids);
  const count = ids.length;
  const shared = ids.filter((id) => sharing.audienceOf(id).size > 0).length;

  function remove() {
    if (openId && ids.includes(openId)) router.dismissTo('/notes');
    notes.removeAll(ids);
    selection.end();
  }

  return (
    <Dialog
      title={t('notebook.selection.deleteTitle', { count })}
      message={t('notebook.selection.deleteMessage', { count, days: daysInTrash })}
      actions={[{ label: t('common.delete'), variant: 'danger', onPress: remove }]}
      onClose={onClose}
    >
      {shared > 0 && (
        <Banner icon={Users} message={t('notebook.selection.shared', { count: shared })} />
      )}
    </Dialog>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  action: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
