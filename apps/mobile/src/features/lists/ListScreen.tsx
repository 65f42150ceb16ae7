import type { List } from '@notebook/model';
import { router, useLocalSearchParams } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Divider, EmptyState, Loading, Screen } from '@/ui';
import { AddBar } from './AddBar';
import { ListItems } from './ListItems';
import { ListMenu } from './ListMenu';

export const ListScreen = observer(function ListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useWorkspace().lists.find(id);
  return (
    <Screen ground="surface">
      <DetailHeader title={list?.name} parent="/lists" besideList>
        {list && <ListMenu list={list} />}
      </DetailHeader>
      {list ? <OpenList key={id} list={list} /> : <MissingList />}
    </Screen>
  );
});

function OpenList({ list }: { list: List }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      {list.items.length > 0 ? (
        <ListItems list={list} />
      ) : (
        <EmptyState
          icon={ListOrdered}
          title={t('lists.noItems.title')}
          message={t('lists.noItems.message')}
        />
      )}
      <Divider />
      <AddBar list={list} />
    </>
  );
}

const MissingList = observer(function MissingList(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  if (sync.awaitingFirstPull) return <Loading />;
  return (
    <EmptyState
      icon={ListOrdered}
      title={t('lists.missing.title')}
      message={t('lists.missing.message')}
    >
      <Button label={t('lists.missing.action')} onPress={() => router.dismissTo('/lists')} />
    </EmptyState>
  );
});
