import type { GroupStore } from '@notebook/client';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotLoaded } from '@/components/community';
import { RecycledList } from '@/components/RecycledList';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, EmptyState, FloatingButton, floatingButtonClearance, Text } from '@/ui';
import { RefusedCard } from '../talk/RefusedCard';
import { PrayerCard } from './PrayerCard';
import { PrayerSheet } from './PrayerSheet';
import { usePrayersSeen } from './usePrayersSeen';

/** What is still open, then what was lately answered. */
export const PrayerSection = observer(function PrayerSection({
  group,
}: {
  group: GroupStore;
}): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  usePrayersSeen(group);
  const { all, open, list } = group.prayers;
  const answered = all.filter(({ answeredAt }) => answeredAt !== null);
  const rows = [
    ...(open.length > 0 ? [t('study.prayer.open'), ...open] : []),
    ...(answered.length > 0 ? [t('study.prayer.lately'), ...answered] : []),
  ];
  const refused = group.queue.refused.filter((act) => !('shareId' in act));
  return (
    <View style={styles.fill}>
      <RecycledList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) => (
          <View style={[centeredColumn, styles.row]}>
            {typeof item === 'string' ? (
              <Text role="heading" variant="chip" color="muted">
                {item}
              </Text>
            ) : (
              <PrayerCard key={item.id} group={group} prayer={item} />
            )}
          </View>
        )}
        contentContainerStyle={{ paddingBottom: floatingButtonClearance }}
        ListHeaderComponent={
          <View style={centeredColumn}>
            {refused.map((act) => (
              <RefusedCard key={act.id} group={group} act={act} />
            ))}
          </View>
        }
        ListEmptyComponent={
          list.value ? (
            <EmptyState
              icon={HandHeart}
              title={t('study.prayer.emptyTitle')}
              message={t('study.prayer.empty')}
            />
          ) : (
            <NotLoaded />
          )
        }
      />
      <FloatingButton
        icon={HandHeart}
        label={t('study.prayer.ask')}
        onPress={() => setAsking(true)}
      />
      {asking && <PrayerSheet group={group} onClose={() => setAsking(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { paddingVertical: 5 } });
