import type { Series } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { PassageLine } from '@/components/references/PassageLine';
import { SplitRow } from '@/components/layout/SplitRow';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, useTitleLines } from '@/ui';

/** A series, and how far it has come. */
export const SeriesRow = observer(function SeriesRow({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const { seriesParts } = useWorkspace();
  const dates = useDateFormats();
  const count = seriesParts.idsIn(series.id).length;
  const last = seriesParts.lastOf(series.id);
  return (
    <SplitRow path={`/notes/series/${series.id}`} style={styles.row}>
      <Text variant="heading" numberOfLines={useTitleLines()}>
        {series.name}
      </Text>
      <PassageLine
        passage={last && seriesParts.passageOf(last.id)}
        facts={
          last
            ? [t('notebook.series.parts', { count }), dates.near(last.studyDate)]
            : [t('notebook.series.empty.title')]
        }
      />
    </SplitRow>
  );
});

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: 12 } });
