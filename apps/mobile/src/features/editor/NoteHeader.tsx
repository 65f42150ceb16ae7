import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { goBack } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, useColorStyles, useWide } from '@/ui';
import { returnToGroup } from './PostBar';

/** The bar over a note. It leads back to the list on a phone, and hides the list on a tablet. */
export const NoteHeader = observer(function NoteHeader({
  folded,
  children,
}: PropsWithChildren<{ folded?: boolean }>): ReactNode {
  const { t } = useTranslation();
  const { aside, device, posting } = useWorkspace();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { border } = useColorStyles();
  const collapsed = device.get('columnsCollapsed') && !aside.isOpen;

  function toggleColumns() {
    aside.close();
    device.set('columnsCollapsed', !collapsed);
  }

  function back() {
    const groupId = posting.destinationOf(id);
    if (groupId) returnToGroup(groupId);
    else goBack();
  }

  return (
    <View style={[styles.header, folded && [styles.folded, border.line]]}>
      {useWide() ? (
        <IconButton
          icon={collapsed ? PanelLeftOpen : PanelLeftClose}
          label={t(collapsed ? 'editor.expand' : 'editor.collapse')}
          onPress={toggleColumns}
        />
      ) : (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={back} />
      )}
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 12,
  },
  folded: { paddingTop: 2, borderBottomWidth: 1 },
});
