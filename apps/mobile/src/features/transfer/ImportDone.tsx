import type { ImportPlan } from '@notebook/client';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { announce, Button, Card, EmptyState, ScreenContent } from '@/ui';
import { EarlierTexts } from './EarlierTexts';
import { LastImport } from './LastImport';
import { LeftOut } from './LeftOut';
import { useChooseFiles } from './useChooseFiles';

export function ImportDone({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const title = t('transfer.done.title', { count: plan.notes.length });
  const message = plan.notes.length > 0 ? t('transfer.done.message') : undefined;
  useEffect(() => announce(title), [title]);
  return (
    <ScreenContent>
      <Card role="status" aria-live="polite" style={{ padding: 0 }}>
        <EmptyState icon={Check} title={title} message={message}>
          <Button label={t('transfer.done.open')} onPress={() => router.dismissTo('/notes')} />
          <Button variant="text" label={t('transfer.done.more')} onPress={useChooseFiles()} />
        </EmptyState>
      </Card>
      <EarlierTexts saved versions={plan.versions} />
      <LastImport />
      <LeftOut skips={Object.values(plan.skipped).flat()} />
    </ScreenContent>
  );
}
