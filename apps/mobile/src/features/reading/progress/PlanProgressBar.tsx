import type { PlanStanding } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { ProgressBar } from '@/ui';

export function PlanProgressBar({ standing }: { standing: PlanStanding }): ReactNode {
  const { t } = useTranslation();
  const { read, total } = standing;
  return <ProgressBar label={t('reading.progress', { read, total })} value={read} total={total} />;
}
