import type { PlanReading } from '@notebook/client';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';

/** Tells a member that their dates followed the group's. Dismissing it makes them their own too. */
export function MovedNotice({ reading }: { reading: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const store = useWorkspace().reading;
  const { plan, group, startedAt, wasMoved } = reading;
  if (!group || !wasMoved) return null;
  return (
    <Banner
      tone="accent"
      message={t('reading.pace.moved', { name: group.name, date: dates.full(startedAt) })}
      onDismiss={() => store.setStartDate(plan.id, startedAt)}
    />
  );
}
