import type { Book } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Chip, ChipRow, Text } from '@/ui';

interface BookChoiceProps {
  title: string;
  books: readonly Book[];
  chosen: ReadonlySet<string>;
  onChange(codes: string[], chosen: boolean): void;
}

/** One testament's books, to choose one by one or all at once. */
export function BookChoice({ title, books, chosen, onChange }: BookChoiceProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const codes = books.map(({ code }) => code);
  const allChosen = codes.every((code) => chosen.has(code));
  const toggleAll = t(allChosen ? 'common.clear' : 'reading.own.selectAll');
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <Button
          variant="text"
          label={toggleAll}
          aria-label={`${toggleAll}: ${title}`}
          onPress={() => onChange(codes, !allChosen)}
        />
      </View>
      <ChipRow role="group" aria-label={title}>
        {books.map(({ code, names }) => (
          <Chip
            key={code}
            role="checkbox"
            label={names[language]}
            selected={chosen.has(code)}
            onPress={() => onChange([code], !chosen.has(code))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -8 },
  title: { flexGrow: 1 },
});
