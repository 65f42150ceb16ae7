import { noFilters, type NoteFilters } from '@notebook/client';
import Calendar from 'lucide-react-native/icons/calendar';
import Mic from 'lucide-react-native/icons/mic';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, type IconSource } from '@/ui';
import { TagChip } from './TagChip';

/** An import can bring hundreds of tags. The filter sheet finds the rest. */
const mostTags = 24;

export const FilterChips = observer(function FilterChips(): ReactNode {
  const { t } = useTranslation();
  const { search, tags, speakers } = useWorkspace();
  const dates = useDateFormats();
  const { tagIds, speakerId, from, to } = search.filters;
  const others: { field: keyof NoteFilters; icon: IconSource; label?: string | null }[] = [
    { field: 'speakerId', icon: Mic, label: speakerId && speakers.resolve(speakerId)?.name },
    {
      field: 'from',
      icon: Calendar,
      label: from && t('notebook.filter.fromDate', { date: dates.full(from) }),
    },
    {
      field: 'to',
      icon: Calendar,
      label: to && t('notebook.filter.toDate', { date: dates.full(to) }),
    },
  ];
  const shownTags = tags.all.filter((tag, at) => at < mostTags || tagIds.includes(tag.id));
  if (shownTags.length === 0 && !search.isFiltered) return <View style={styles.none} />;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('notebook.filter.chips')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('notebook.filter.all')}
        selected={!search.isFiltered}
        onPress={() => search.setFilters(noFilters)}
      />
      {others.map(({ field, icon, label }) =>
        label ? (
          <Chip
            key={field}
            removable
            icon={icon}
            label={label}
            aria-label={t('notebook.filter.remove', { label })}
            onPress={() => search.setFilters({ [field]: null })}
          />
        ) : null,
      )}
      {shownTags.map((tag) => (
        <TagChip key={tag.id} tag={tag} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  none: { height: 6 },
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: 16, gap: 8 },
});
