import type { Plan } from '@notebook/model';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading, Screen } from '@/ui';
import { DayGrid } from './days/DayGrid';
import { PlanMenu } from './PlanMenu';
import { PlanOverview } from './progress/PlanOverview';

export const PlanScreen = observer(function PlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = useWorkspace().reading.library.find(id);
  return <Screen>{plan ? <PlanDetail key={id} plan={plan} /> : <MissingPlan />}</Screen>;
});

export const PlanDetail = observer(function PlanDetail({ plan }: { plan: Plan }): ReactNode {
  const language = useLanguage();
  const reading = useWorkspace().reading.find(plan.id);
  return (
    <>
      <DetailHeader title={plan.title[language]} parent="/reading" besideList>
        <PlanMenu plan={plan} reading={reading} />
      </DetailHeader>
      <DayGrid
        plan={plan}
        reading={reading}
        header={<PlanOverview plan={plan} reading={reading} />}
      />
    </>
  );
});

const MissingPlan = observer(function MissingPlan(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  if (sync.awaitingFirstPull) return <Loading />;
  return (
    <>
      <DetailHeader parent="/reading" besideList />
      <EmptyState
        icon={BookOpen}
        title={t('reading.plan.missing')}
        message={t('reading.plan.missingMessage')}
      >
        <Button label={t('reading.browse')} onPress={() => router.replace('/reading/plans')} />
      </EmptyState>
    </>
  );
});
