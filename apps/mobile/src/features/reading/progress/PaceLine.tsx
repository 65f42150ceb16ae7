import type { PlanReading } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text, touchTarget } from '@/ui';

/** Where today stands in an active plan. Being behind comes with a way out, not a warning. */
export const PaceLine = observer(function PaceLine({
  reading,
}: {
  reading: PlanReading;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const store = useWorkspace().reading;
  const offerUndo = useUndoToast();
  const { plan, group, daysBehind, todayNumber } = reading;

  function pace(): string {
    if (todayNumber < 1)
      return t('reading.pace.starts', { date: dates.near(reading.dateOfDay(1)) });
    if (daysBehind > 0) return t('reading.pace.behind', { count: daysBehind });
    if (reading.restsToday) return t('reading.pace.rest');
    if (daysBehind === -1) return t('reading.pace.todayDone');
    if (daysBehind < 0) return t('reading.pace.ahead', { count: -daysBehind - 1 });
    return t('reading.pace.onTime', { day: todayNumber, total: plan.days.length });
  }

  function pickUp() {
    const undo = store.pickUpFromToday(plan.id);
    const date = dates.full(store.find(plan.id)!.finishesOn);
    offerUndo(t('reading.pace.pickedUp', { date }), undo);
  }

  return (
    <View style={styles.line}>
      <Text variant="small" color="muted">
        {pace()}
      </Text>
      {daysBehind > 0 && !group ? (
        <Button
          variant="text"
          label={t('reading.pace.pickUp')}
          onPress={pickUp}
          style={styles.pickUp}
        />
      ) : (
        <Text variant="small" color="muted">
          {t('reading.pace.finishes', { date: dates.full(reading.finishesOn) })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: touchTarget,
    marginTop: -10,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  pickUp: { marginHorizontal: -8, marginVertical: -6 },
});
