import type { GroupStore } from '@notebook/client';
import { chapterCountOf, type Plan } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { Avatar, useNames } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, ProgressBar, Section, Text } from '@/ui';
import { useRoster } from '../group/useRoster';

const readersAtATime = 50;

interface ReadersProps {
  group: GroupStore;
  plan: Plan;
}

/** The user first, then the others in the order they joined the group: this is no ranking. */
export const Readers = observer(function Readers({ group, plan }: ReadersProps): ReactNode {
  const { t } = useTranslation();
  const { community, reading, userId } = useWorkspace();
  const names = useNames();
  const [shownCount, setShownCount] = useState(readersAtATime);
  const total = chapterCountOf(plan);
  const readers = (useRoster(group)?.members ?? [])
    .filter(({ id, chaptersRead }) => chaptersRead !== null && !community.isBlocked(id))
    .sort((a, b) => Number(b.id === userId) - Number(a.id === userId));
  if (readers.length === 0) return null;
  return (
    <Section title={t('groups.plan.together')}>
      {readers.slice(0, shownCount).map((member) => {
        const own = member.id === userId ? reading.find(plan.id)?.standing.read : undefined;
        const read = Math.min(own ?? member.chaptersRead!, total);
        return (
          <View key={member.id} style={styles.reader}>
            <Avatar name={member.displayName} />
            <View style={styles.progress}>
              <View style={styles.words}>
                <Text style={styles.name}>{names.ofAuthor(member)}</Text>
                <Text variant="caption" color="muted">{`${read}/${total}`}</Text>
              </View>
              <ProgressBar label={names.ofAuthor(member)} value={read} total={total} />
            </View>
          </View>
        );
      })}
      {readers.length > shownCount && (
        <Button
          variant="text"
          label={t('common.more')}
          onPress={() => setShownCount(shownCount + readersAtATime)}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  reader: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingVertical: 12 },
  progress: { flex: 1, gap: 6 },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flex: 1 },
});
