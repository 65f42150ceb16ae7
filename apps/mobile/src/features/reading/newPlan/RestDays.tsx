import type { PlanForm } from '@notebook/client';
import { addDays, localNoonOf, weekdayOf } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormats } from '@/components/dateFormats';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, ChipRow, Text } from '@/ui';

const weekdays = [1, 2, 3, 4, 5, 6, 0];

export const RestDays = observer(function RestDays({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useDateFormats();
  const sunday = addDays(form.startsOn, -weekdayOf(form.startsOn));
  const nameOf = (day: number, weekday: 'short' | 'long') =>
    localNoonOf(addDays(sunday, day)).toLocaleDateString(locale, { weekday });
  const title = t('reading.own.restDays');
  return (
    <View>
      <Text variant="label">{title}</Text>
      <ChipRow role="group" aria-label={title}>
        {weekdays.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={nameOf(day, 'short')}
            aria-label={nameOf(day, 'long')}
            selected={form.restDays.includes(day)}
            onPress={() => form.toggleRest(day)}
          />
        ))}
      </ChipRow>
    </View>
  );
});
