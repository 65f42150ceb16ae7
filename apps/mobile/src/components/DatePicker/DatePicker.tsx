import { calendarDateOf, localNoonOf, type CalendarDate } from '@notebook/model';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, IconButton, Sheet, Text } from '@/ui';
import { useWorkspace } from '../client';
import { useDateFormats } from '../dateFormats';
import { MonthGrid } from './MonthGrid';
import { monthFrom } from './months';

interface DatePickerProps {
  title: string;
  value: CalendarDate | null;
  /** Earlier days cannot be picked. Without a value it opens on this day's month. */
  min?: CalendarDate;
  onPick(date: CalendarDate): void;
  onClose(): void;
}

const steps = [
  { name: 'previousYear', icon: ChevronsLeft, months: -12 },
  { name: 'previousMonth', icon: ChevronLeft, months: -1 },
  { name: 'nextMonth', icon: ChevronRight, months: 1 },
  { name: 'nextYear', icon: ChevronsRight, months: 12 },
] as const;

/** Open while it is mounted. Picking a day closes it. */
export function DatePicker({
  title,
  value,
  min = '',
  onPick,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useDateFormats();
  const today = calendarDateOf(useWorkspace().ports.clock.now());
  const [month, setMonth] = useState(monthFrom(value ?? (min || today)));
  const name = localNoonOf(month).toLocaleDateString(locale, { month: 'long', year: 'numeric' });
  const buttons = steps.map(({ name, icon, months }) => (
    <IconButton
      key={name}
      icon={icon}
      size={20}
      series="months"
      label={t(`editor.calendar.${name}`)}
      onPress={() => setMonth(monthFrom(month, months))}
    />
  ));

  function pick(date: CalendarDate) {
    onPick(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.header}>
        {buttons.slice(0, 2)}
        <Text aria-live="polite" variant="label" center style={styles.month}>
          {name.charAt(0).toUpperCase() + name.slice(1)}
        </Text>
        {buttons.slice(2)}
      </View>
      <MonthGrid month={month} value={value} today={today} min={min} onPick={pick} />
      {today >= min && (
        <Button variant="secondary" label={t('common.today')} onPress={() => pick(today)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8 },
  month: { flex: 1 },
});
