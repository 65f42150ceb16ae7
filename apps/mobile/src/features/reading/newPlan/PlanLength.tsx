import type { PlanForm } from '@notebook/client';
import Calendar from 'lucide-react-native/icons/calendar';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useDateFormats } from '@/components/dateFormats';
import { DatePicker } from '@/components/DatePicker';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Segmented, Text, TextField } from '@/ui';

/** A plan's length, as a number of days or as the date to finish on. */
export const PlanLength = observer(function PlanLength({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Segmented
        label={t('reading.own.length')}
        options={[
          { value: 'days', label: t('reading.own.dayCount') },
          { value: 'date', label: t('reading.own.endDate') },
        ]}
        value={form.lengthBy}
        onChange={(lengthBy: PlanForm['lengthBy']) => form.update({ lengthBy })}
      />
      {form.lengthBy === 'days' ? (
        <TextField
          label={t('reading.own.days')}
          inputMode="numeric"
          selectTextOnFocus
          value={form.typedDays}
          error={form.wantedDays === null ? t('reading.own.badDayCount') : null}
          onChangeText={(typedDays) => form.update({ typedDays })}
        />
      ) : (
        <EndDate form={form} />
      )}
    </>
  );
});

const EndDate = observer(function EndDate({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const date = useDateFormats().full(form.endDate);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Calendar}
        label={date}
        aria-label={`${t('reading.own.endDate')}: ${date}`}
        onPress={() => setPicking(true)}
      />
      {form.wantedDays === null && (
        <Text role="alert" variant="caption" color="danger">
          {t('reading.own.badEndDate')}
        </Text>
      )}
      {picking && (
        <DatePicker
          title={t('reading.own.endDate')}
          value={form.endDate}
          min={form.startsOn}
          onPick={(endDate) => form.update({ endDate })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
