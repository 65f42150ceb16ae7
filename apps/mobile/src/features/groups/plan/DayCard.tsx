import type { GroupStore } from '@notebook/client';
import { chapterKeyOf } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { goTo } from '@/components/navigation';
import { useChaptersLabel, useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Card, Text, useToast } from '@/ui';
import { CommandButton } from '../CommandButton';
import { useConfirmation } from '../useConfirmation';
import type { GroupDay } from './useGroupDay';

interface DayCardProps {
  group: GroupStore;
  day: GroupDay;
}

export function DayCard({ group, day }: DayCardProps): ReactNode {
  const language = useLanguage();
  const chaptersLabel = useChaptersLabel();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {day.plan.title[language]}
      </Text>
      <View>
        <Text variant="caption" color="muted">
          {day.when}
        </Text>
        <Text variant="display">{chaptersLabel(day.chapters)}</Text>
      </View>
      {day.reading ? <ReadingActions day={day} /> : <JoinPlan group={group} day={day} />}
    </Card>
  );
}

function ReadingActions({ day: { plan, unread } }: { day: GroupDay }): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const chaptersLabel = useChaptersLabel();
  const { reading, readingPrompt } = useWorkspace();
  const toast = useToast();
  const [next] = unread;

  function markRead() {
    const undo = reading.mark(plan.id, unread.map(chapterKeyOf), true);
    const action = { label: t('common.undo'), onPress: undo };
    toast({
      message: t('groups.plan.marked', { chapters: chaptersLabel(unread) }),
      action,
    });
  }

  return (
    <>
      {next ? (
        <Button
          label={t('groups.plan.read', { chapter: referenceLabel(next) })}
          trailingIcon={ArrowUpRight}
          onPress={() => readingPrompt.open(plan.id, next)}
        />
      ) : (
        <Banner tone="accent" icon={CircleCheck} message={t('groups.plan.dayRead')} />
      )}
      <View style={styles.others}>
        {next && <Button variant="text" label={t('groups.plan.markRead')} onPress={markRead} />}
        <Button
          variant="text"
          label={t('groups.plan.openInReading')}
          onPress={() => goTo(`/reading/${plan.id}`)}
        />
      </View>
    </>
  );
}

const JoinPlan = observer(function JoinPlan({ group, day }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const { communityCommands, reading } = useWorkspace();
  const dates = useDateFormats();
  const { confirm, confirmation } = useConfirmation();
  const { plan, followsPlan } = group.details;
  const own = reading.find(day.plan.id);
  const count = own?.standing.read ?? 0;
  const label = t('groups.plan.join');
  const command = () => communityCommands.joinPlan(group.id, plan!, reading);
  const ask = (ownDate: string) =>
    confirm({
      title: t('reading.join.title'),
      message: t('reading.join.message', {
        own: dates.full(ownDate),
        date: dates.full(plan!.startDate),
      }),
      label,
      command,
    });
  return (
    <>
      <Text variant="small" color="muted">
        {t(followsPlan ? 'reading.join.stillShown' : 'groups.plan.joinWhy')}
        {count > 0 && ` ${t('groups.plan.ticksStay', { count })}`}
      </Text>
      {own && own.startedAt !== plan!.startDate ? (
        <Button label={label} onPress={() => ask(own.startedAt)} />
      ) : (
        <CommandButton label={label} command={command} />
      )}
      {confirmation}
    </>
  );
});

const styles = StyleSheet.create({
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -8,
    marginVertical: -8,
  },
});
