import { noFilters, noteSorts } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Chip, ChipRow, SearchField, Segmented, Sheet, Text } from '@/ui';
import { DateFilter } from './DateFilter';
import { TagChip } from './TagChip';

const mostLabels = 30;

export const FilterSheet = observer(function FilterSheet({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { search, tags, speakers } = useWorkspace();
  const [name, setName] = useState('');
  const { sort, reversed } = search.order;
  const { speakerId } = search.filters;
  const [shownTags, shownSpeakers] = [
    tags.suggest(name).slice(0, mostLabels),
    speakers.suggest(name).slice(0, mostLabels),
  ];
  const footer = (
    <>
      <Button
        label={t('notebook.filter.show', { count: search.results.length })}
        onPress={onClose}
      />
      <Button
        variant="text"
        label={t('notebook.filter.clear')}
        disabled={!search.isFiltered}
        onPress={() => search.setFilters(noFilters)}
      />
    </>
  );
  return (
    <Sheet title={t('notebook.filter.title')} onClose={onClose} footer={footer}>
      <Group title={t('notebook.sort.title')}>
        <Segmented
          label={t('notebook.sort.title')}
          options={noteSorts.map((value) => ({ value, label: t(`notebook.sort.${value}`) }))}
          value={sort}
          onChange={(chosen) => search.setSort(chosen)}
        />
        <Segmented
          label={t('notebook.sort.direction')}
          options={[
            { value: false, label: t(`notebook.sort.${sort === 'bible' ? 'genesis' : 'newest'}`) },
            {
              value: true,
              label: t(`notebook.sort.${sort === 'bible' ? 'revelation' : 'oldest'}`),
            },
          ]}
          value={reversed}
          onChange={(chosen) => search.setReversed(chosen)}
        />
      </Group>
      <Group title={t('notebook.sort.studyDate')}>
        <DateFilter />
      </Group>
      {Math.max(tags.all.length, speakers.all.length) > mostLabels && (
        <SearchField label={t('notebook.filter.findLabel')} value={name} onChangeText={setName} />
      )}
      {shownSpeakers.length > 0 && (
        <Group title={t('notebook.filter.speaker')}>
          <ChipRow>
            {shownSpeakers.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === speakerId}
                onPress={() => search.setFilters({ speakerId: id === speakerId ? null : id })}
              />
            ))}
          </ChipRow>
        </Group>
      )}
      {shownTags.length > 0 && (
        <Group title={t('notebook.filter.tags')}>
          <ChipRow>
            {shownTags.map((tag) => (
              <TagChip key={tag.id} tag={tag} />
            ))}
          </ChipRow>
        </Group>
      )}
    </Sheet>
  );
});

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="chip" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
