import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { LabelPicker } from '@/components/LabelPicker';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';

/** A series is ticked when every selected note is in it. */
export const SeriesSheet = observer(function SeriesSheet({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { selection, series, seriesParts } = useWorkspace();
  const offerUndo = useUndoToast();
  const [ids] = useState(selection.ids);
  const [first, ...others] = selection.notes.map((note) => seriesParts.placeOf(note)?.series.id);

  function file(id: string) {
    const name = series.resolve(id)?.name;
    offerUndo(t('notebook.series.filed', { count: ids.length, name }), seriesParts.file(ids, id));
    selection.end();
  }

  return (
    <LabelPicker
      collection="series"
      ids={first && others.every((id) => id === first) ? [first] : []}
      onAdd={file}
      onRemove={() => seriesParts.file(ids, null)}
      onClose={onClose}
    />
  );
});
