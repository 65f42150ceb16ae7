import type { Note } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';
import { useWorkspace } from '../client';

/** For an observer: "Romans, part 7". Undefined for a note in no series. */
export function usePartName(): (note: Pick<Note, 'id' | 'seriesIds'>) => string | undefined {
  const { t } = useTranslation();
  const { seriesParts } = useWorkspace();
  return (note) => {
    const { series, number } = seriesParts.placeOf(note) ?? {};
    return series && number
      ? t('notebook.series.part', { name: series.name, number })
      : series?.name;
  };
}
