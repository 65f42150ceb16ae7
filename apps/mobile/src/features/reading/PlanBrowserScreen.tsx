import { bundledPlans } from '@notebook/model';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Screen, ScreenContent, Section } from '@/ui';
import { PlanRow } from './PlanRow';

export function PlanBrowserScreen(): ReactNode {
  return (
    <Screen>
      <PlanBrowser />
    </Screen>
  );
}

export const PlanBrowser = observer(function PlanBrowser(): ReactNode {
  const { t } = useTranslation();
  const { own } = useWorkspace().reading.library;
  return (
    <>
      <DetailHeader title={t('reading.plans')} parent="/reading" besideList />
      <ScreenContent>
        <Section>
          {bundledPlans.map((plan) => (
            <PlanRow key={plan.id} plan={plan} onOpen={router.push} />
          ))}
        </Section>
        <Section title={t('reading.own.heading')}>
          {own.map((plan) => (
            <PlanRow key={plan.id} plan={plan} onOpen={router.push} />
          ))}
          <Row
            icon={Plus}
            label={t('reading.own.make')}
            detail={t('reading.own.makeDetail')}
            chevron
            onPress={() => router.push('/reading/new')}
          />
        </Section>
      </ScreenContent>
    </>
  );
});
