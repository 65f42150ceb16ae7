import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, type ReactNode } from 'react';
import { SplitView } from '@/components/layout/SplitView';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui';
import { ListOrAside } from './ListOrAside';
import { NotebookScreen } from './NotebookScreen';
import { SteadyList } from './notes/SteadyList';
import { PlaceProvider } from './place';
import { SearchFocusProvider } from './searchFocus';
import { Shortcuts } from './Shortcuts';
import { useKeptSearch } from './useKeptSearch';

export function NotebookLayout(): ReactNode {
  const { t } = useTranslation();
  const list = useMemo(
    () => (
      <ListOrAside>
        <NotebookScreen />
      </ListOrAside>
    ),
    [],
  );
  useKeptSearch();
  return (
    <PlaceProvider>
      <SearchFocusProvider>
        <SplitView
          list={list}
          placeholder={
            <EmptyState
              icon={NotebookPen}
              title={t('notebook.noneOpen.title')}
              message={t('notebook.noneOpen.message')}
            />
          }
        />
        <Shortcuts />
        <SteadyList />
      </SearchFocusProvider>
    </PlaceProvider>
  );
}
