import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useSendOut } from '@/components/SendOut';
import { useTranslation } from '@/i18n/useTranslation';
import { hasShortcuts, IconButton, Menu, type MenuItem } from '@/ui';
import { usePlace } from './place';
import { ShortcutSheet } from './ShortcutSheet';

export const NotebookMenu = observer(function NotebookMenu(): ReactNode {
  const { t } = useTranslation();
  const { search, selection } = useWorkspace();
  const { exportMarkdown } = useSendOut();
  const place = usePlace();
  const [shown, setShown] = useState<'menu' | 'shortcuts' | null>(null);
  const close = () => setShown(null);

  function exportItem(): MenuItem {
    const count = search.results.length;
    if (place !== undefined || !search.isNarrowed || count === 0) {
      return { label: t('transfer.exportAll'), onPress: () => exportMarkdown() };
    }
    return {
      label: t('transfer.exportFound', { count }),
      onPress: () => search.allFound().then(exportMarkdown),
    };
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t('notebook.menu')}
        onPress={() => setShown('menu')}
      />
      {shown === 'menu' && (
        <Menu
          title={t('common.places.notes')}
          onClose={close}
          items={[
            place === undefined &&
              search.results.length > 0 && {
                icon: CircleCheck,
                label: t('notebook.selection.begin'),
                onPress: () => selection.begin(),
              },
            { icon: FileOutput, ...exportItem() },
            {
              icon: FileInput,
              label: t('transfer.importNotes'),
              onPress: () => router.push('/import'),
            },
            { icon: Trash, label: t('sync.trash.title'), onPress: () => router.push('/deleted') },
            hasShortcuts && {
              icon: Keyboard,
              label: t('notebook.shortcuts.title'),
              leadsOn: true,
              onPress: () => setShown('shortcuts'),
            },
          ]}
        />
      )}
      {shown === 'shortcuts' && <ShortcutSheet onClose={close} />}
    </>
  );
});
