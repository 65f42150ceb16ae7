import type { List } from '@notebook/model';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { ListNameDialog } from '@/components/references/ListNameDialog';
import { useSendOut } from '@/components/SendOut';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { MenuButton } from '@/ui';

export function ListMenu({ list }: { list: List }): ReactNode {
  const { t } = useTranslation();
  const { lists } = useWorkspace();
  const offerUndo = useUndoToast();
  const [renaming, setRenaming] = useState(false);
  const { shareList, printList } = useSendOut();
  const sendOut = [
    { label: t('transfer.shareText'), icon: Share, onPress: () => shareList(list) },
    { label: t('transfer.print'), icon: Printer, onPress: () => printList(list) },
  ];

  function remove() {
    router.dismissTo('/lists');
    offerUndo(t('lists.deleted'), lists.remove(list.id));
  }

  return (
    <>
      <MenuButton
        title={list.name}
        items={[
          { label: t('lists.rename'), icon: Pencil, onPress: () => setRenaming(true) },
          ...(list.items.length > 0 ? sendOut : []),
          { label: t('lists.delete'), icon: Trash, danger: true, onPress: remove },
        ]}
      />
      {renaming && (
        <ListNameDialog
          current={list.name}
          onSubmit={(name) => lists.rename(list.id, name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
