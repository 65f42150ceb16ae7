import type { PlanReading } from '@notebook/client';
import type { Plan, PlanDay } from '@notebook/model';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, centeredColumn, Text, usePainted } from '@/ui';
import { DayCells } from './DayCells';
import { DaySheet } from './DaySheet';

const daysPerBlock = 28;

interface DayGridProps {
  plan: Plan;
  reading?: PlanReading;
  header: ReactElement;
}

/** Every day of a plan, four weeks to a block. Blocks are drawn as they come near the screen. */
export function DayGrid({ plan, reading, header }: DayGridProps): ReactNode {
  const { t } = useTranslation();
  const [openDay, setOpenDay] = useState<number | null>(null);
  const painted = usePainted();
  const blocks = useMemo(() => blocksOf(plan.days), [plan]);
  // Finished blocks start folded, so that the grid opens where the reader is. Ticking never folds more.
  const finished = blocks.findIndex(
    (days) => days.at(-1)!.day >= (reading?.standing.next?.day ?? 1),
  );
  const [foldLimit, setFoldLimit] = useState(finished);
  if (finished < foldLimit) setFoldLimit(finished);

  return (
    <>
      <FlatList
        data={blocks.slice(foldLimit, painted ? undefined : foldLimit + 1)}
        extraData={reading}
        keyExtractor={(days) => `${days[0]!.day}`}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={7}
        contentContainerStyle={[centeredColumn, styles.content]}
        ListHeaderComponent={
          <>
            {header}
            {foldLimit > 0 && (
              <Button
                variant="text"
                label={t('reading.grid.showEarlier', { last: foldLimit * daysPerBlock })}
                onPress={() => setFoldLimit(0)}
                style={styles.unfold}
              />
            )}
          </>
        }
        renderItem={({ item: days }) => (
          <View style={styles.block}>
            <BlockCaption days={days} />
            <DayCells days={days} reading={reading} onOpen={setOpenDay} />
          </View>
        )}
      />
      {openDay !== null && <DaySheet plan={plan} day={openDay} onClose={() => setOpenDay(null)} />}
    </>
  );
}

const BlockCaption = memo(function BlockCaption({ days }: { days: PlanDay[] }): ReactNode {
  const { t } = useTranslation();
  const [first, last] = [days[0]!, days.at(-1)!];
  return (
    <Text role="heading" variant="chip">
      {first === last
        ? t('reading.grid.day', { day: first.day })
        : t('reading.grid.range', { first: first.day, last: last.day })}
    </Text>
  );
});

/** A last few days join the block before them, so that a month's plan is one block. */
function blocksOf(days: PlanDay[]): PlanDay[][] {
  const count = Math.max(1, Math.ceil((days.length - 7) / daysPerBlock));
  return Array.from({ length: count }, (_, index) =>
    days.slice(index * daysPerBlock, index === count - 1 ? undefined : (index + 1) * daysPerBlock),
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 32 },
  unfold: { marginTop: 12, marginBottom: -8 },
  block: { paddingTop: 20, gap: 10 },
});
