import type { PlanReading } from '@notebook/client';
import {
  chapterCountOf,
  chapterOfKey,
  dateOfDay,
  findBundledPlan,
  type Plan,
} from '@notebook/model';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, Divider, Text } from '@/ui';
import { NextReading } from './NextReading';
import { PaceLine } from './PaceLine';
import { planFacts } from '../planFacts';
import { PlanProgressBar } from './PlanProgressBar';

/** Where the reader stands in a plan, and the one thing to do next. */
export function PlanOverview({ plan, reading }: { plan: Plan; reading?: PlanReading }): ReactNode {
  const { t } = useTranslation();
  if (!reading) return <Invitation plan={plan} />;
  const { standing } = reading;
  const Standing = { active: UnderWay, stopped: Stopped, done: Finished }[reading.status];
  return (
    <Card>
      <View style={styles.counts}>
        <Text variant="label">{t('reading.percent', { percent: standing.percent })}</Text>
        <Text variant="caption" color="muted">{`${standing.read}/${standing.total}`}</Text>
      </View>
      <PlanProgressBar standing={standing} />
      <Standing reading={reading} />
      <EarlierRuns reading={reading} />
      <Credit plan={plan} />
    </Card>
  );
}

function Credit({ plan }: { plan: Plan }): ReactNode {
  const language = useLanguage();
  const credit = findBundledPlan(plan.id)?.credit?.[language];
  return (
    credit && (
      <Text variant="caption" color="muted">
        {credit}
      </Text>
    )
  );
}

function EarlierRuns({ reading }: { reading: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const finished = (reading.progress.finishedOn ?? []).map((date) => dates.full(date));
  if (finished.length === 0) return null;
  return (
    <Text variant="small" color="muted">
      {t('reading.plan.finishedBefore', { dates: finished.join(', ') })}
    </Text>
  );
}

const Invitation = observer(function Invitation({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = useDateFormats();
  const store = useWorkspace().reading;
  const description = findBundledPlan(plan.id)?.description[language];
  const date = dates.full(dateOfDay(store.today.date, plan.days.length, plan));

  function start() {
    store.start(plan.id);
    router.dismissTo('/reading');
  }

  return (
    <Card>
      {description && <Text variant="writing">{description}</Text>}
      <View>
        <Text variant="label">{planFacts(t, chapterCountOf(plan), plan.days.length)}</Text>
        <Text variant="small" color="muted">
          {t('reading.plan.ifStartedToday', { date })}
        </Text>
      </View>
      <Button label={t('reading.plan.start')} onPress={start} />
      <Credit plan={plan} />
    </Card>
  );
});

const UnderWay = observer(function UnderWay({ reading }: { reading: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  return (
    <>
      <NextReading reading={reading} />
      <Divider />
      <View style={reading.daysBehind <= 0 && styles.lastLine}>
        <PaceLine reading={reading} />
        {reading.daysBehind > 0 && !reading.group && (
          <Text variant="small" color="muted">
            {t('reading.pace.finishes', { date: dates.full(reading.finishesOn) })}
          </Text>
        )}
      </View>
    </>
  );
});

function Stopped({ reading: { plan, progress } }: { reading: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const store = useWorkspace().reading;
  const chapter = progress.lastKey && referenceLabel(chapterOfKey(progress.lastKey));
  return (
    <>
      <Text variant="heading">
        {chapter ? t('reading.leftOff', { chapter }) : t('reading.status.stopped')}
      </Text>
      <Button label={t('reading.plan.resume')} onPress={() => store.start(plan.id)} />
    </>
  );
}

function Finished({ reading: { plan } }: { reading: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const store = useWorkspace().reading;
  const offerUndo = useUndoToast();
  return (
    <>
      <Text variant="heading">{t('reading.plan.finished')}</Text>
      <Button
        variant="secondary"
        label={t('reading.plan.startAgain')}
        onPress={() => offerUndo(t('reading.plan.startedAgain'), store.startAgain(plan.id))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  lastLine: { marginBottom: -12 },
});
