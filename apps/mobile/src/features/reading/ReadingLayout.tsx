import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { SplitView } from '@/components/layout/SplitView';
import { PlanBrowser } from './PlanBrowserScreen';
import { PlanDetail } from './PlanScreen';
import { ReadingScreen } from './ReadingScreen';

export function ReadingLayout(): ReactNode {
  return <SplitView list={<ReadingScreen />} placeholder={<LatestPlan />} />;
}

const LatestPlan = observer(function LatestPlan(): ReactNode {
  const plan = useWorkspace().reading.all[0]?.plan;
  return plan ? <PlanDetail key={plan.id} plan={plan} /> : <PlanBrowser />;
});
