import type { PlanReading } from '@notebook/client';
import { referenceLabel } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text } from '@/ui';
import { NotesOnChapter } from '../NotesOnChapter';

export function NextChapter({ reading }: { reading: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { readingPrompt } = useWorkspace();
  const chapter = reading.standing.next?.chapters[0];
  if (!chapter) return null;
  return (
    <>
      <View>
        <Text variant="caption" color="muted">
          {t('reading.next')}
        </Text>
        <Text variant="display">{referenceLabel(chapter, language)}</Text>
        <NotesOnChapter chapter={chapter} />
      </View>
      <Button
        label={t('reading.continue')}
        trailingIcon={ArrowUpRight}
        onPress={() => readingPrompt.continue(reading.plan.id)}
      />
    </>
  );
}
