import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Chip, Sheet, Text } from '@/ui';
import { useDateFormats } from '../dateFormats';

const twoDigits = (number: number) => `${number}`.padStart(2, '0');
const hours = Array.from({ length: 24 }, (_, hour) => twoDigits(hour));
const minutes = Array.from({ length: 12 }, (_, step) => twoDigits(step * 5));

// In UTC, where no hour is skipped for daylight saving.
const momentOf = (time: string) => new Date(`2000-01-01T${time}Z`);

/** `HH:mm` as the locale writes it: "19:30" or "7:30 PM". */
export function clockTime(time: string, locale: string): string {
  return momentOf(time).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}

interface AlertTimeSheetProps {
  time: string;
  onChange(time: string): void;
  onClose(): void;
}

export function AlertTimeSheet({ time, onChange, onClose }: AlertTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useDateFormats();
  const hourFormat = useMemo(
    () => new Intl.DateTimeFormat(locale, { hour: 'numeric', timeZone: 'UTC' }),
    [locale],
  );
  const [hour, minute] = [time.slice(0, 2), time.slice(3)];
  return (
    <Sheet
      title={t('reading.alert.time')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text aria-live="polite" variant="display" center>
        {clockTime(time, locale)}
      </Text>
      <Choices
        label={t('reading.alert.hour')}
        values={hours}
        chosen={hour}
        labelOf={(value) => hourFormat.format(momentOf(`${value}:00`))}
        onChoose={(value) => onChange(`${value}:${minute}`)}
      />
      <Choices
        label={t('reading.alert.minute')}
        values={minutes}
        chosen={minute}
        labelOf={(value) => `:${value}`}
        onChoose={(value) => onChange(`${hour}:${value}`)}
      />
    </Sheet>
  );
}

interface ChoicesProps {
  label: string;
  values: string[];
  chosen: string;
  labelOf(value: string): string;
  onChoose(value: string): void;
}

function Choices({ label, values, chosen, labelOf, onChoose }: ChoicesProps): ReactNode {
  return (
    <View>
      <Text variant="chip" color="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={labelOf(value)}
            selected={value === chosen}
            onPress={() => onChoose(value)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  choice: { minWidth: '25%', flexGrow: 1, paddingHorizontal: 3 },
});
