import type { SeriesOverview } from '@notebook/client';
import { useTranslation } from '@/i18n/useTranslation';
import { useDateFormats } from '../dateFormats';

const namedSpeakers = 3;

/** "7 parts · Guest preacher · since 1 Nov 2026" */
export function useSeriesByline(): (overview: SeriesOverview) => string {
  const { t } = useTranslation();
  const dates = useDateFormats();
  return ({ parts, speakers }) => {
    const names = speakers.slice(0, namedSpeakers).map(({ name }) => name);
    const since = parts[0] && t('notebook.series.since', { date: dates.full(parts[0].studyDate) });
    return [t('notebook.series.parts', { count: parts.length }), names.join(', '), since]
      .filter(Boolean)
      .join(' · ');
  };
}
