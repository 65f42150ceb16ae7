import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { KeepingNotice } from '@/components/keeping';
import { useOpenDetail } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading, Screen, ScreenContent, Section, useWide } from '@/ui';
import { CompactPlanCard, FeaturedPlanCard } from './progress/PlanCard';
import { PlanRow } from './PlanRow';
import { SundaySection } from './sunday/SundaySection';

export const ReadingScreen = observer(function ReadingScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, reading, sync } = useWorkspace();
  const openDetail = useOpenDetail();
  const wide = useWide();
  const earlier = reading.all.filter(({ status }) => status !== 'active');
  const browse = { label: t('reading.browse'), onPress: () => openDetail('/reading/plans') };
  const awaitingPlans = reading.all.length === 0 && sync.awaitingFirstPull;
  const hasReading = reading.active.length > 0 || !!device.get('lectionaryCalendar');

  return (
    <Screen>
      <TabHeader title={t('common.places.reading')} />
      {reading.all.length > 0 && <KeepingNotice />}
      <ScreenContent>
        {reading.active.map((active, index) => {
          // A tablet shows the days beside the list instead.
          const PlanCard = index === 0 && !wide ? FeaturedPlanCard : CompactPlanCard;
          return <PlanCard key={active.plan.id} reading={active} />;
        })}
        {awaitingPlans && <Loading />}
        {hasReading || awaitingPlans ? (
          <Button {...browse} variant="text" icon={Plus} style={styles.browse} />
        ) : (
          <EmptyState
            icon={BookOpen}
            title={t('reading.empty.title')}
            message={t('reading.empty.message')}
          >
            <Button {...browse} />
          </EmptyState>
        )}
        <SundaySection />
        {earlier.length > 0 && (
          <Section title={t('reading.earlier')}>
            {earlier.map(({ plan }) => (
              <PlanRow key={plan.id} plan={plan} onOpen={openDetail} />
            ))}
          </Section>
        )}
      </ScreenContent>
    </Screen>
  );
});

const styles = StyleSheet.create({ browse: { alignSelf: 'flex-start', marginLeft: -8 } });
