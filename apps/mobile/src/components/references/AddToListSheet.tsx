import { admitReferences, listLimits, type List, type Reference } from '@notebook/model';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Row, Sheet, useToast } from '@/ui';
import { useWorkspace } from '../client';
import { ListNameDialog } from './ListNameDialog';
import { goTo } from '../navigation';
import { useReferenceLabel } from './useReferenceLabel';

interface AddToListSheetProps {
  reference: Reference;
  onClose(): void;
}

/** Puts a passage in one of the reader's lists, or in a new one. Open while it is mounted. */
export const AddToListSheet = observer(function AddToListSheet({
  reference,
  onClose,
}: AddToListSheetProps): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const { lists } = useWorkspace();
  const toast = useToast();
  const [naming, setNaming] = useState(false);

  function addTo({ id, name }: List) {
    lists.add(id, [reference]);
    onClose();
    toast({
      message: t('lists.added', { count: 1, name }),
      action: { label: t('common.open'), onPress: () => goTo(`/lists/${id}`) },
    });
  }

  function obstacleIn(list: List): string | null {
    const { present, overflow } = admitReferences(list.items, [reference]);
    if (present > 0) return t('lists.present');
    return overflow > 0 ? t('lists.full', { limit: listLimits.items }) : null;
  }

  return (
    <Sheet title={t('lists.addTo', { passage: referenceLabel(reference) })} onClose={onClose}>
      <View style={{ marginHorizontal: -16 }}>
        <Row icon={Plus} label={t('lists.new')} onPress={() => setNaming(true)} />
        {lists.all.map((list) => {
          const obstacle = obstacleIn(list);
          return (
            <Row
              key={list.id}
              icon={ListOrdered}
              label={list.name}
              detail={obstacle ?? t('lists.passages', { count: list.items.length })}
              disabled={obstacle !== null}
              onPress={() => addTo(list)}
            />
          );
        })}
      </View>
      {naming && (
        <ListNameDialog
          onSubmit={(name) => afterOverlayCloses(() => addTo(lists.create(name)))}
          onClose={() => setNaming(false)}
        />
      )}
    </Sheet>
  );
});
