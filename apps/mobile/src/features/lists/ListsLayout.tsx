import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { SplitView } from '@/components/layout/SplitView';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState, usePainted } from '@/ui';
import { ItemsViewContext, useLoadedItemsView } from './ItemsView';
import { ListsScreen } from './ListsScreen';

export function ListsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemsViewContext value={useLoadedItemsView(usePainted())}>
      <SplitView
        list={<ListsScreen />}
        placeholder={
          <EmptyState
            icon={ListOrdered}
            title={t('lists.choose.title')}
            message={t('lists.choose.message')}
          />
        }
      />
    </ItemsViewContext>
  );
}
