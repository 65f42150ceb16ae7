import type { CalendarDate } from '@notebook/model';
import Calendar from 'lucide-react-native/icons/calendar';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { DatePicker } from '@/components/DatePicker';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, ChipRow } from '@/ui';

const ends = ['from', 'to'] as const;

export const DateFilter = observer(function DateFilter(): ReactNode {
  const { t } = useTranslation();
  const { search } = useWorkspace();
  const dates = useDateFormats();
  const [picking, setPicking] = useState<(typeof ends)[number] | null>(null);
  const { filters } = search;

  function pick(date: CalendarDate) {
    if (picking === 'to') search.setFilters({ to: date });
    else search.setFilters({ from: date, to: filters.to && filters.to < date ? null : filters.to });
  }

  return (
    <ChipRow>
      {ends.map((end) => {
        const date = filters[end];
        const label = date
          ? t(`notebook.filter.${end}Date`, { date: dates.full(date) })
          : t(`notebook.filter.${end}`);
        return (
          <Chip
            key={end}
            icon={Calendar}
            quiet={!date}
            label={label}
            onPress={() => setPicking(end)}
          />
        );
      })}
      {picking && (
        <DatePicker
          title={t(`notebook.filter.${picking}`)}
          value={filters[picking]}
          min={(picking === 'to' && filters.from) || undefined}
          onPick={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </ChipRow>
  );
});
