import { orderedItems, type List } from '@notebook/model';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { memo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useWorkspace } from '@/components/client';
import { KeepingNotice } from '@/components/keeping';
import { ListNameDialog } from '@/components/references/ListNameDialog';
import { goTo } from '@/components/navigation';
import { SplitRow } from '@/components/layout/SplitRow';
import { useOpenDetail } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import {
  Button,
  Divider,
  EmptyState,
  FloatingButton,
  floatingButtonClearance,
  Loading,
  Screen,
  Text,
  useWide,
} from '@/ui';

const passagesPreviewed = 5;

export const ListsScreen = observer(function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const { lists, sync } = useWorkspace();
  const openDetail = useOpenDetail();
  const wide = useWide();
  const [naming, setNaming] = useState(false);
  const newList = { label: t('lists.new'), icon: Plus, onPress: () => setNaming(true) };
  const isEmpty = lists.all.length === 0 && !sync.awaitingFirstPull;

  return (
    <Screen>
      <TabHeader title={t('common.places.lists')}>
        {wide && !isEmpty && <Button {...newList} />}
      </TabHeader>
      {lists.all.length > 0 && <KeepingNotice />}
      {isEmpty ? (
        <EmptyState
          icon={ListOrdered}
          title={t('lists.empty.title')}
          message={t('lists.empty.message')}
        >
          <Button {...newList} />
          <Button
            variant="text"
            label={t('lists.empty.fromTheme')}
            onPress={() => goTo('/themes')}
          />
        </EmptyState>
      ) : (
        <FlatList
          data={lists.all}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ListRow list={item} />}
          ListHeaderComponent={Divider}
          ListEmptyComponent={<Loading />}
          style={{ marginTop: 8 }}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: floatingButtonClearance }}
        />
      )}
      {!wide && !isEmpty && <FloatingButton overTabs {...newList} />}
      {naming && (
        <ListNameDialog
          onSubmit={(name) => openDetail(`/lists/${lists.create(name).id}`)}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
});

const ListRow = memo(function ListRow({ list }: { list: List }): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const preview = orderedItems(list)
    .slice(0, passagesPreviewed)
    .map((item) => referenceLabel(item.reference));
  return (
    <SplitRow path={`/lists/${list.id}`}>
      <Text variant="heading">{list.name}</Text>
      {preview.length > 0 && (
        <Text variant="small" color="reference" numberOfLines={1}>
          {preview.join(' · ')}
        </Text>
      )}
      <Text variant="chip" color="muted">
        {t('lists.passages', { count: list.items.length })}
      </Text>
    </SplitRow>
  );
});
