import type { PlanForm } from '@notebook/client';
import type { Book } from '@notebook/model';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip } from '@/ui';

/** Which of the sets that are read side by side the tapped books go into. */
export const BookSets = observer(function BookSets({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (form.books.length === 0) return null;

  function nameOf([first, ...others]: Book[]): string {
    if (!first) return t('reading.own.emptySet');
    return first.names[language] + (others.length > 0 ? ` +${others.length}` : '');
  }

  return (
    <ScrollView style={styles.sets} contentContainerStyle={styles.row}>
      {form.sets.length > 1 && (
        <View role="radiogroup" aria-label={t('reading.own.sets')} style={styles.row}>
          {form.bookSets.map((books, editing) => (
            <Chip
              key={editing}
              role="radio"
              label={nameOf(books)}
              selected={editing === form.editing}
              onPress={() => form.update({ editing })}
            />
          ))}
        </View>
      )}
      {form.canAddSet && (
        <Chip quiet icon={Plus} label={t('reading.own.addSet')} onPress={() => form.addSet()} />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  sets: { maxHeight: 110 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'center',
    columnGap: 8,
  },
});
