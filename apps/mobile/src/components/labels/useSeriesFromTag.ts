import type { Label } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';
import { useWorkspace } from '../client';
import { useUndoToast } from '../useUndoToast';

export function useSeriesFromTag(): (tag: Label) => Promise<void> {
  const { t } = useTranslation();
  const { seriesParts } = useWorkspace();
  const offerUndo = useUndoToast();
  return async (tag) => {
    const { series, count, undo } = await seriesParts.makeFromTag(tag);
    offerUndo(t('notebook.series.filed', { count, name: series.name }), undo);
  };
}
