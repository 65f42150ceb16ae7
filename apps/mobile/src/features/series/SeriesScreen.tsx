import type { Series } from '@notebook/model';
import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useSeriesByline } from '@/components/labels/useSeriesByline';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { goBack } from '@/components/navigation';
import { RecycledList } from '@/components/RecycledList';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, centeredColumn, EmptyState, Loading, Screen, Text, usePageInsets } from '@/ui';
import { ChapterStrip } from './ChapterStrip';
import { PartRow } from './PartRow';
import { SeriesActions } from './SeriesActions';

const seriesTab = '/notes?passage=series';

export const SeriesScreen = observer(function SeriesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const workspace = useWorkspace();
  const series = workspace.series.resolve(id);
  const leave = () => goBack(seriesTab);

  function content() {
    if (series ? !workspace.notebook.isLoaded : workspace.sync.awaitingFirstPull)
      return <Loading />;
    if (series) return <Parts key={series.id} series={series} />;
    return (
      <EmptyState
        icon={Layers}
        title={t('notebook.series.missing.title')}
        message={t('notebook.series.missing.message')}
      >
        <Button label={t('editor.absent.back')} onPress={leave} />
      </EmptyState>
    );
  }

  return (
    <Screen testID="series">
      <DetailHeader parent={seriesTab} besideList>
        {series && <SeriesActions series={series} onDeleted={leave} />}
      </DetailHeader>
      {content()}
    </Screen>
  );
});

const Parts = observer(function Parts({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const { seriesParts } = useWorkspace();
  const referenceLabel = useReferenceLabel();
  const bylineOf = useSeriesByline();
  const { bottom } = usePageInsets();
  const overview = seriesParts.overviewOf(series.id);
  const { passage, number } = seriesParts.nextPartOf(series);
  const start = passage && referenceLabel({ ...passage, verseEnd: null });
  return (
    <>
      <RecycledList
        data={overview.parts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <PartRow note={item} number={index + 1} />}
        ListHeaderComponent={
          <View style={styles.head}>
            <Text role="heading" variant="display">
              {series.name}
            </Text>
            <Text variant="small" color="muted">
              {number > 1 ? bylineOf(overview) : t('notebook.series.empty.message')}
            </Text>
            {overview.coverage.map((book) => (
              <ChapterStrip key={book.bookCode} {...book} />
            ))}
          </View>
        }
      />
      <View style={[styles.foot, { paddingBottom: bottom + 16 }]}>
        <Button
          icon={PenLine}
          label={
            start
              ? t('notebook.series.nextFrom', { passage: start })
              : t(number > 1 ? 'notebook.series.next' : 'notebook.series.first')
          }
          onPress={() => router.push(`/notes/${seriesParts.startNext(series)}`)}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  head: { ...centeredColumn, paddingBottom: 8 },
  foot: { ...centeredColumn, paddingTop: 8 },
});
