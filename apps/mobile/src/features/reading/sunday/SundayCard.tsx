import {
  findBibleApp,
  localNoonOf,
  translationFor,
  type LectionaryCalendar,
} from '@notebook/model';
import type * as Lectionary from '@notebook/model/lectionary';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { goTo } from '@/components/navigation';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Row, Section, Text } from '@/ui';

export interface SundayCardProps {
  lectionary: typeof Lectionary;
  calendar: LectionaryCalendar;
  onChooseCalendar(): void;
}

export const SundayCard = observer(function SundayCard({
  lectionary,
  calendar,
  onChooseCalendar,
}: SundayCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { locale } = useDateFormats();
  const { reading, bibleLinks, notes } = useWorkspace();
  const today = reading.today.date;
  const dates = useMemo(
    () => lectionary.comingDates(today, calendar),
    [lectionary, today, calendar],
  );
  const [chosenDate, setChosenDate] = useState<string>();
  const index = Math.max(0, dates.indexOf(chosenDate ?? today));
  const day = lectionary.liturgicalDay(dates[index] ?? today, calendar);

  function open(passages: Lectionary.MassReading) {
    const app = findBibleApp(bibleLinks.appId);
    // The bishops' site has one translation, so its links name none.
    const translation =
      app?.id === 'usccb' ? 'NABRE' : app && translationFor(app, bibleLinks.reader)?.name;
    void bibleLinks.open(lectionary.passageToOpen(passages, translation));
  }

  function write({ name, date, readings }: Lectionary.LiturgicalDay) {
    const id = notes.create({
      title: name[language],
      studyDate: date,
      references: readings.flatMap(({ references }) => references),
      mainPassage: readings.find(({ role }) => role === 'gospel')?.references[0],
    });
    goTo(`/notes/${id}`);
  }

  return (
    <Section title={t('sunday.title')} footer={t('sunday.credit')}>
      {day ? (
        <View style={styles.head}>
          <View style={styles.name} aria-live="polite">
            <Text variant="heading">{day.name[language]}</Text>
            <Text variant="caption" color="muted">
              {t('sunday.when', {
                date: localNoonOf(day.date).toLocaleDateString(locale, {
                  weekday: 'long',
                  day: 'numeric',
                  month: 'long',
                }),
                cycle: day.cycle,
              })}
            </Text>
          </View>
          <IconButton
            icon={ChevronLeft}
            label={t('sunday.earlier')}
            disabled={index === 0}
            onPress={() => setChosenDate(dates[index - 1])}
          />
          <IconButton
            icon={ChevronRight}
            label={t('sunday.later')}
            disabled={index >= dates.length - 1}
            onPress={() => setChosenDate(dates[index + 1])}
          />
        </View>
      ) : (
        <Row label={t('sunday.outOfRange')} />
      )}
      {day?.readings.map((each, position) => (
        <Row
          chevron
          key={position}
          label={lectionary.readingLabel(each, calendar, language)}
          // The Easter Vigil has nine readings, which are not a first and a second.
          detail={t(
            `sunday.roles.${day.readings.length > 5 && (each.role === 'first' || each.role === 'second') ? 'reading' : each.role}`,
          )}
          onPress={() => open(each)}
        />
      ))}
      {day && <Row icon={PenLine} label={t('sunday.write')} onPress={() => write(day)} />}
      <Row
        chevron
        label={t('sunday.calendar')}
        detail={t(`sunday.countries.${calendar}`)}
        onPress={onChooseCalendar}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: 4,
  },
  name: { flex: 1, gap: 2 },
});
