import type { ImportPlan } from '@notebook/client';
import type { TFunction } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce, Card, Text } from '@/ui';

const counted = ['tags', 'speakers', 'lists', 'planProgress', 'savedThemes'] as const;

export function PlanSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const headline = headlineOf(plan, t);
  const facts = factsOf(plan, t).join(' · ');
  const apps = plan.apps.map((app) => t(`transfer.apps.${app}`)).join(', ');
  useEffect(() => announce(`${headline}. ${facts}`), [headline, facts]);
  return (
    <Card role="status" aria-live="polite">
      <View>
        {apps !== '' && (
          <Text variant="caption" color="muted">
            {t('transfer.preview.from', { apps })}
          </Text>
        )}
        <Text role="heading" variant={plan.notes.length > 0 ? 'display' : 'title'}>
          {headline}
        </Text>
      </View>
      {facts !== '' && <Text>{facts}</Text>}
    </Card>
  );
}

function headlineOf({ notes, documents, skipped }: ImportPlan, t: TFunction): string {
  if (notes.length + documents.length > 0) return t('common.notes', { count: notes.length });
  return t(`transfer.preview.${skipped.note.length > 0 ? 'nothingNew' : 'nothingRead'}`);
}

function factsOf(plan: ImportPlan, t: TFunction): string[] {
  const countOf = (name: string) =>
    plan.documents.filter(
      ({ collection, doc }) => collection === name && !('mergedInto' in doc && doc.mergedInto),
    ).length;
  const counts = [
    ['continuations', plan.continuations],
    ...counted.map((name) => [name, countOf(name)] as const),
    ['skipped', plan.skipped.note.length],
    ['attachments', plan.skipped.part.filter(({ reason }) => reason === 'attachment').length],
  ] as const;
  return [
    ...(plan.notes.length > 0 ? [t('transfer.counts.references', { count: plan.references })] : []),
    ...counts.flatMap(([name, count]) => (count ? t(`transfer.counts.${name}`, { count }) : [])),
    ...(countOf('preferences') > 0 ? [t('transfer.counts.preferences')] : []),
  ];
}
