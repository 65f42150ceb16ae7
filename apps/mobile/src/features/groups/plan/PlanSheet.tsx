import type { GroupStore } from '@notebook/client';
import Calendar from 'lucide-react-native/icons/calendar';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { DatePicker } from '@/components/DatePicker';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Row, Section, Sheet, Text } from '@/ui';
import { useCommand } from '../useCommand';

interface PlanSheetProps {
  group: GroupStore;
  onClose(): void;
}

export const PlanSheet = observer(function PlanSheet({
  group,
  onClose,
}: PlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = useDateFormats();
  const { communityCommands, reading } = useWorkspace();
  const { busy, problem, run } = useCommand();
  const current = group.details.plan;
  const [planId, setPlanId] = useState(current?.planId ?? null);
  const [startDate, setStartDate] = useState(current?.startDate ?? reading.today.date);
  const [pickingDate, setPickingDate] = useState(false);
  // The group's plan may be one that an earlier owner made.
  const inherited = group.plan && !reading.library.find(group.plan.id) ? [group.plan] : [];

  async function save(id: string) {
    const custom = id === current?.planId ? current.custom : reading.library.findOwn(id);
    await communityCommands.setPlan(group.id, { planId: id, startDate, custom: custom ?? null });
    onClose();
  }

  const footer = (
    <>
      {current && current.planId !== planId && (
        <Text variant="caption" color="muted">
          {t('groups.plan.changeWhy')}
        </Text>
      )}
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        label={t('groups.plan.set')}
        disabled={planId === null}
        busy={busy}
        onPress={() => run(() => save(planId!))}
      />
    </>
  );

  return (
    <Sheet title={t('groups.plan.choose')} footer={footer} onClose={onClose}>
      <Section>
        <Row
          chevron
          icon={Calendar}
          label={t('groups.plan.startDate')}
          detail={dates.full(startDate)}
          onPress={() => setPickingDate(true)}
        />
      </Section>
      <Section footer={t('groups.plan.ownPlans')}>
        {[...reading.plans, ...inherited].map((plan) => (
          <Row
            key={plan.id}
            label={plan.title[language]}
            detail={t('reading.days', { count: plan.days.length })}
            selected={plan.id === planId}
            onPress={() => setPlanId(plan.id)}
          />
        ))}
      </Section>
      {pickingDate && (
        <DatePicker
          title={t('groups.plan.startDate')}
          value={startDate}
          onPick={setStartDate}
          onClose={() => setPickingDate(false)}
        />
      )}
    </Sheet>
  );
});
