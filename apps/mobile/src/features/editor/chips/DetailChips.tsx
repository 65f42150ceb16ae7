import type { LabelCollection, NoteDraft } from '@notebook/client';
import type { Tag } from '@notebook/model';
import Calendar from 'lucide-react-native/icons/calendar';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { DatePicker } from '@/components/DatePicker';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, ChipRow } from '@/ui';
import { useNoteField } from '../useNoteField';
import { LabelSheet } from './LabelSheet';

const collections = ['speakers', 'series', 'tags'] as const;
const icons = { speakers: Mic, series: Layers };

/** The date, the speakers, the series and the tags. */
export const DetailChips = observer(function DetailChips({
  draft,
  children,
}: PropsWithChildren<{ draft: NoteDraft }>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const studyDate = useNoteField(draft, 'studyDate');
  const ids = {
    speakers: useNoteField(draft, 'speakerIds'),
    series: useNoteField(draft, 'seriesIds') ?? [],
    tags: useNoteField(draft, 'tagIds'),
  };
  const date = useDateFormats().full(studyDate);
  const hasSeries = workspace.series.resolveAll(ids.series).length > 0;
  const addable = collections.filter((collection) => collection !== 'series' || !hasSeries);
  const [pickingDate, setPickingDate] = useState(false);
  const [editing, setEditing] = useState<{ collection: LabelCollection; adding: boolean }>();
  return (
    <ChipRow>
      <Chip
        icon={Calendar}
        label={date}
        aria-label={t('editor.dateChip', { date })}
        onPress={() => setPickingDate(true)}
      />
      {collections.map((collection) =>
        workspace[collection]
          .resolveAll(ids[collection])
          .map((label) => (
            <Chip
              key={label.id}
              label={label.name}
              {...(collection === 'tags'
                ? { dot: (label as Tag).color }
                : { icon: icons[collection] })}
              aria-label={t(`editor.${collection}.named`, { name: label.name })}
              onPress={() => setEditing({ collection, adding: false })}
            />
          )),
      )}
      {addable.map((collection) => (
        <Chip
          key={collection}
          quiet
          icon={Plus}
          label={t(`editor.${collection}.chip`)}
          aria-label={t(`editor.${collection}.add`)}
          onPress={() => setEditing({ collection, adding: true })}
        />
      ))}
      {children}
      {pickingDate && (
        <DatePicker
          title={t('editor.date')}
          value={studyDate}
          onPick={(picked) => draft.update({ studyDate: picked })}
          onClose={() => setPickingDate(false)}
        />
      )}
      {editing && <LabelSheet draft={draft} {...editing} onClose={() => setEditing(undefined)} />}
    </ChipRow>
  );
});
