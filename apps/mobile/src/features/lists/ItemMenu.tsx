import { listLimits, type ListItem } from '@notebook/model';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { Menu, useToast, type IconSource, type MenuItem } from '@/ui';
import type { ItemsViewProps } from './ItemRow';

interface ItemMenuProps extends ItemsViewProps {
  listId: string;
  item: ListItem;
  onClose(): void;
}

export function ItemMenu({ listId, items, item, actions, onClose }: ItemMenuProps): ReactNode {
  const { t } = useTranslation();
  const { lists } = useWorkspace();
  const toast = useToast();
  const offerUndo = useUndoToast();
  const passage = useReferenceLabel()(item.reference);
  const index = items.indexOf(item);
  const last = items.length - 1;

  function moveTo(toIndex: number, label: string, icon: IconSource): MenuItem {
    const message = t('lists.item.moved', { passage, place: toIndex + 1, total: items.length });
    function onPress() {
      actions.move(item, toIndex);
      offerUndo(message, () => actions.move(item, index));
    }
    return { label, icon, onPress };
  }

  function remove() {
    const undo = lists.removeItem(listId, item.id);
    offerUndo(t('lists.item.deleted', { passage }), () => {
      if (!undo()) toast({ message: t('lists.full', { limit: listLimits.items }) });
    });
  }

  return (
    <Menu
      title={passage}
      onClose={onClose}
      items={[
        {
          label: t(item.note === '' ? 'lists.item.addNote' : 'lists.item.editNote'),
          icon: PenLine,
          onPress: () => actions.editNote(item),
        },
        index > 1 && moveTo(0, t('lists.item.moveToTop'), ArrowUpToLine),
        index > 0 && moveTo(index - 1, t('lists.item.moveUp'), ArrowUp),
        index < last && moveTo(index + 1, t('lists.item.moveDown'), ArrowDown),
        index < last - 1 && moveTo(last, t('lists.item.moveToEnd'), ArrowDownToLine),
        { label: t('lists.item.delete'), icon: Trash, danger: true, onPress: remove },
      ]}
    />
  );
}
