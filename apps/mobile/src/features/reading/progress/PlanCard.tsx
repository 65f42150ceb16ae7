import type { PlanReading } from '@notebook/client';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { goTo } from '@/components/navigation';
import { useOpenDetail } from '@/components/layout/SplitView';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, Divider, Icon, Text, Touchable, touchTarget } from '@/ui';
import { DayCells } from '../days/DayCells';
import { DaySheet } from '../days/DaySheet';
import { NextReading } from './NextReading';
import { PaceLine } from './PaceLine';
import { PlanProgressBar } from './PlanProgressBar';

interface PlanCardProps {
  reading: PlanReading;
}

const daysPerRow = 3;

/** The plan that was read last: what comes next, and two rows of days around it. */
export function FeaturedPlanCard({ reading }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const [openDay, setOpenDay] = useState<number | null>(null);
  const { plan, standing } = reading;
  const lastRead = (standing.next?.day ?? 1) - 1;
  const rowsBefore = Math.max(0, Math.ceil(lastRead / daysPerRow) - 1);
  return (
    <Card style={styles.card}>
      <CardHeading reading={reading} />
      <NextReading reading={reading} />
      <Divider />
      <View>
        <PaceLine reading={reading} />
        <DayCells
          days={plan.days.slice(rowsBefore * daysPerRow, (rowsBefore + 2) * daysPerRow)}
          reading={reading}
          onOpen={setOpenDay}
        />
        <View style={styles.footer}>
          <GroupLink planId={plan.id} />
          <Button
            variant="text"
            label={t('reading.grid.open')}
            onPress={() => openDetail(`/reading/${plan.id}`)}
            style={styles.action}
          />
        </View>
      </View>
      {openDay !== null && <DaySheet plan={plan} day={openDay} onClose={() => setOpenDay(null)} />}
    </Card>
  );
}

export const CompactPlanCard = observer(function CompactPlanCard({
  reading,
}: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const referenceLabel = useReferenceLabel();
  const { readingPrompt, community } = useWorkspace();
  const { plan, standing } = reading;
  return (
    <Card style={[styles.card, styles.compact]}>
      <CardHeading reading={reading} />
      <View style={styles.footer}>
        <GroupLink planId={plan.id} />
        {standing.next && !community.groupReading(plan.id) && (
          <Text variant="caption" color="muted" style={styles.shrinking}>
            {referenceLabel(standing.next.chapters[0])}
          </Text>
        )}
        <Button
          variant="text"
          label={t('reading.continue')}
          aria-label={`${t('reading.continue')}: ${plan.title[language]}`}
          onPress={() => readingPrompt.continue(plan.id)}
          style={styles.action}
        />
      </View>
    </Card>
  );
});

function CardHeading({ reading }: PlanCardProps): ReactNode {
  const openDetail = useOpenDetail();
  const { plan, standing } = reading;
  return (
    <View>
      <Touchable onPress={() => openDetail(`/reading/${plan.id}`)} style={styles.heading}>
        <Text variant="heading" style={styles.title}>
          {plan.title[useLanguage()]}
        </Text>
        <Text variant="caption" color="muted">{`${standing.read}/${standing.total}`}</Text>
      </Touchable>
      <PlanProgressBar standing={standing} />
    </View>
  );
}

const GroupLink = observer(function GroupLink({ planId }: { planId: string }): ReactNode {
  const { t } = useTranslation();
  const group = useWorkspace().community.groupReading(planId);
  if (!group) return null;
  return (
    <Touchable onPress={() => goTo(`/groups/${group.id}?tab=plan`)} style={styles.group}>
      <Icon icon={Users} size={15} color="muted" />
      <Text variant="caption" color="muted" style={styles.shrinking}>
        {t('reading.withGroup', { name: group.name })}
      </Text>
    </Touchable>
  );
});

const line = {
  minHeight: touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
} as const;

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 4 },
  compact: { gap: 2 },
  heading: { ...line, flexWrap: 'wrap', alignContent: 'center', rowGap: 0, paddingVertical: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: { ...line, flexWrap: 'wrap', rowGap: 0 },
  group: { ...line, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
  action: { marginLeft: 'auto', marginRight: -8 },
});
