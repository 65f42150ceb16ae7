import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { LabelList, searchableFrom } from '@/components/labels/LabelList';
import { LabelNameDialog } from '@/components/labels/LabelNameDialog';
import { useSeriesFromTag } from '@/components/labels/useSeriesFromTag';
import { useOpenDetail } from '@/components/layout/SplitView';
import { RecycledList } from '@/components/RecycledList';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, ChipRow, EmptyState, Loading, SearchField, Sheet, Text } from '@/ui';
import { SeriesRow } from './SeriesRow';

export const SeriesTab = observer(function SeriesTab(): ReactNode {
  const { t } = useTranslation();
  const { series, seriesParts, tags, notebook, sync } = useWorkspace();
  const openDetail = useOpenDetail();
  const makeFromTag = useSeriesFromTag();
  const [typed, setTyped] = useState('');
  const [asking, setAsking] = useState<'name' | 'tag'>();
  const close = () => setAsking(undefined);
  const ways = (
    <ChipRow style={styles.padded}>
      <Chip icon={Plus} label={t('tools.series.add')} onPress={() => setAsking('name')} />
      {tags.all.length > 0 && (
        <Chip icon={Tag} label={t('notebook.series.fromTag')} onPress={() => setAsking('tag')} />
      )}
    </ChipRow>
  );

  if (series.all.length === 0 ? sync.awaitingFirstPull : !notebook.isLoaded) return <Loading />;
  return (
    <>
      {series.all.length === 0 ? (
        <EmptyState
          icon={Layers}
          title={t('notebook.series.none.title')}
          message={t('notebook.series.none.message')}
        >
          {ways}
        </EmptyState>
      ) : (
        <>
          {(series.all.length >= searchableFrom || typed !== '') && (
            <View style={styles.padded}>
              <SearchField
                label={t('notebook.series.search')}
                value={typed}
                onChangeText={setTyped}
              />
            </View>
          )}
          {ways}
          <RecycledList
            subject={typed}
            data={seriesParts.inOrder(series.suggest(typed))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SeriesRow series={item} />}
            ListEmptyComponent={
              <Text variant="small" color="muted" style={styles.padded}>
                {t('tools.noMatch')}
              </Text>
            }
          />
        </>
      )}
      {asking === 'name' && (
        <LabelNameDialog
          collection="series"
          onMade={({ id }) => openDetail(`/notes/series/${id}`)}
          onClose={close}
        />
      )}
      {asking === 'tag' && (
        <Sheet tall scroll={false} title={t('notebook.series.whichTag')} onClose={close}>
          <LabelList
            collection="tags"
            onChoose={(tag) => {
              close();
              void makeFromTag(tag);
            }}
          />
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({ padded: { paddingHorizontal: 16, paddingTop: 8 } });
