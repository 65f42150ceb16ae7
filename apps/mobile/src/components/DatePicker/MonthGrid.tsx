import { localNoonOf, type CalendarDate } from '@notebook/model';
import { getCalendars } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberCell, NumberGrid, Text } from '@/ui';
import { useDateFormats } from '../dateFormats';
import { weeksAround } from './months';

interface MonthGridProps {
  month: CalendarDate;
  value: CalendarDate | null;
  today: CalendarDate;
  min: CalendarDate;
  onPick(date: CalendarDate): void;
}

export function MonthGrid({ month, value, today, min, onPick }: MonthGridProps): ReactNode {
  const { locale } = useDateFormats();
  const [weekday, spoken] = useMemo(
    () => [
      new Intl.DateTimeFormat(locale, { weekday: 'short' }),
      new Intl.DateTimeFormat(locale, { dateStyle: 'full' }),
    ],
    [locale],
  );
  const weeks = weeksAround(month, firstWeekday(locale));
  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]!.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="muted"
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.weekday}
          >
            {weekday.format(localNoonOf(date)).replace('.', '')}
          </Text>
        ))}
      </View>
      <NumberGrid>
        {weeks.flat().map((date) => (
          <NumberCell
            key={date}
            number={Number(date.slice(8))}
            aria-label={spoken.format(localNoonOf(date))}
            selected={date === value}
            outlined={date === today}
            disabled={date < min}
            onPress={() => onPick(date)}
            {...(date !== value &&
              !date.startsWith(month.slice(0, 7)) && { ground: 'surface', ink: 'muted' })}
          />
        ))}
      </NumberGrid>
    </View>
  );
}

/** 0 is Sunday. A phone has a setting for it; a browser has only its region. */
function firstWeekday(locale: string): number {
  const setting = getCalendars()[0]?.firstWeekday;
  if (setting) return setting - 1;
  return /-(US|CA|BR|PT|MX|CO|PE|VE|GT|PR|PH|ZA|IN|419)$/.test(locale) ? 0 : 1;
}

const styles = StyleSheet.create({
  month: { gap: 8 },
  weekdays: { flexDirection: 'row', marginHorizontal: -3 },
  weekday: { flex: 1 },
});
