import { chapterCountOf, chapterOfKey, findBundledPlan, type Plan } from '@notebook/model';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text, Touchable } from '@/ui';
import { planFacts } from './planFacts';

interface PlanRowProps {
  plan: Plan;
  onOpen(path: string): void;
}

/** A plan in a list: what it is until it is started, then how far the reader has come. */
export const PlanRow = observer(function PlanRow({ plan, onOpen }: PlanRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const referenceLabel = useReferenceLabel();
  const reading = useWorkspace().reading.find(plan.id);
  const lastKey = reading?.status === 'stopped' && reading.progress.lastKey;
  const detail = lastKey
    ? t('reading.leftOff', { chapter: referenceLabel(chapterOfKey(lastKey)) })
    : findBundledPlan(plan.id)?.description[language];
  return (
    <Touchable onPress={() => onOpen(`/reading/${plan.id}`)} style={styles.row}>
      <View style={styles.words}>
        <Text variant="heading">{plan.title[language]}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
        <Text variant="chip" color={reading ? 'accent' : 'muted'}>
          {reading
            ? `${t(`reading.status.${reading.status}`)} · ${reading.standing.read}/${reading.standing.total}`
            : planFacts(t, chapterCountOf(plan), plan.days.length)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingVertical: 14 },
  words: { flex: 1, gap: 4 },
});
