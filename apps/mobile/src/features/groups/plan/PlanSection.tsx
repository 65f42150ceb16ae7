import type { GroupStore } from '@notebook/client';
import BookOpen from 'lucide-react-native/icons/book-open';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Row, ScreenContent, Section } from '@/ui';
import { useCommand } from '../useCommand';
import { useConfirmation } from '../useConfirmation';
import { DayCard } from './DayCard';
import { PlanSheet } from './PlanSheet';
import { Readers } from './Readers';
import { useGroupDay } from './useGroupDay';

export const PlanSection = observer(function PlanSection({
  group,
}: {
  group: GroupStore;
}): ReactNode {
  const { t } = useTranslation();
  const { communityCommands: commands } = useWorkspace();
  const { confirm, confirmation } = useConfirmation();
  const { run } = useCommand('toast');
  const [choosing, setChoosing] = useState(false);
  const day = useGroupDay(group);
  const { id, isOwner } = group;
  const { plan, followsPlan } = group.details;
  const choose = () => setChoosing(true);

  const askToEnd = () =>
    confirm({
      title: t('groups.plan.endTitle'),
      message: t('groups.plan.endWhy'),
      label: t('groups.plan.end'),
      command: () => commands.setPlan(id, null),
    });

  return (
    <ScreenContent>
      {day && <DayCard group={group} day={day} />}
      {day && followsPlan && <Readers group={group} plan={day.plan} />}
      {plan && !day && <EmptyState icon={BookOpen} title={t('groups.plan.unknown')} />}
      {!plan && (
        <EmptyState
          icon={BookOpen}
          title={t('groups.plan.noneTitle')}
          message={t(isOwner ? 'groups.plan.noneOwner' : 'groups.plan.noneMember')}
        >
          {isOwner && <Button label={t('groups.plan.choose')} onPress={choose} />}
        </EmptyState>
      )}
      {plan && (followsPlan || isOwner) && (
        <Section>
          {followsPlan && (
            <Row label={t('groups.plan.leave')} onPress={() => run(() => commands.leavePlan(id))} />
          )}
          {isOwner && <Row label={t('groups.plan.change')} onPress={choose} />}
          {isOwner && <Row danger label={t('groups.plan.end')} onPress={askToEnd} />}
        </Section>
      )}
      {confirmation}
      {choosing && <PlanSheet group={group} onClose={() => setChoosing(false)} />}
    </ScreenContent>
  );
});
