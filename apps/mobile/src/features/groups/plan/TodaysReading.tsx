import type { GroupStore } from '@notebook/client';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChaptersLabel } from '@/components/references/useReferenceLabel';
import { Row, Section } from '@/ui';
import { useGroupDay } from './useGroupDay';

/** Above the feed, so that the day's reading is the first thing a member sees. */
export const TodaysReading = observer(function TodaysReading({
  group,
}: {
  group: GroupStore;
}): ReactNode {
  const chaptersLabel = useChaptersLabel();
  const day = useGroupDay(group);
  if (!day?.isToday) return null;
  return (
    <View style={{ paddingBottom: 4 }}>
      <Section>
        <Row
          chevron
          icon={day.unread.length === 0 ? CircleCheck : BookOpen}
          label={chaptersLabel(day.chapters)}
          detail={day.when}
          onPress={() => router.setParams({ tab: 'plan' })}
        />
      </Section>
    </View>
  );
});
