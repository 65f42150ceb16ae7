import type { ImportPlan } from '@notebook/client';
import type { TFunction } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { announce, Card, Text, useColors } from '@/ui';

const counted = [
  'tags',
  'speakers',
  'series',
  'templates',
  'lists',
  'planProgress',
  'savedThemes',
] as const;

export function PlanSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { sunken } = useColors();
  const headline = headlineOf(plan, t);
  const facts = factsOf(plan, t);
  const spoken = [headline, ...facts].join(', ');
  const apps = plan.apps.map((app) => t(`transfer.apps.${app}`)).join(', ');
  useEffect(() => announce(spoken), [spoken]);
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
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map((fact) => (
            <Text key={fact} variant="chip" style={[styles.fact, { backgroundColor: sunken }]}>
              {fact}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

function headlineOf(plan: ImportPlan, t: TFunction): string {
  const { notes, documents, versions, lostPhotos, skipped } = plan;
  if (notes.length > 0) return t('common.notes', { count: notes.length });
  if (documents.length + versions.length + lostPhotos.size > 0)
    return t('transfer.preview.noNewNotes');
  return t(`transfer.preview.${skipped.note.length > 0 ? 'nothingNew' : 'nothingRead'}`);
}

function factsOf(plan: ImportPlan, t: TFunction): string[] {
  const countOf = (name: string) =>
    plan.documents.filter(
      ({ collection, doc }) => collection === name && !('mergedInto' in doc && doc.mergedInto),
    ).length;
  const counts = [
    ['continuations', plan.continuations],
    ['photos', plan.pictureNames.size + plan.lostPhotos.size],
    ['versions', plan.versions.length],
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

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fact: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    overflow: 'hidden',
  },
});
