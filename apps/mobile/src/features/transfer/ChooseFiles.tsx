import type { ImportOutcome } from '@notebook/client';
import type { TFunction } from 'i18next';
import FileInput from 'lucide-react-native/icons/file-input';
import FolderInput from 'lucide-react-native/icons/folder-input';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Card, ScreenContent, Text } from '@/ui';
import { LastImport } from './LastImport';
import { Sources } from './Sources';
import { useChooseFiles } from './useChooseFiles';

export const ChooseFiles = observer(function ChooseFiles(): ReactNode {
  const { t } = useTranslation();
  const { outcome } = useWorkspace().importer;
  const failed = outcome?.kind === 'unreadable' || outcome?.kind === 'storage-full';
  return (
    <ScreenContent>
      {outcome && <Banner tone={failed ? 'danger' : 'accent'} message={wordsFor(outcome, t)} />}
      <Card>
        <Text role="heading" variant="heading">
          {t('transfer.choose.title')}
        </Text>
        <Text variant="small" color="muted">
          {t('transfer.choose.message')}
        </Text>
        <Button icon={FileInput} label={t('transfer.choose.action')} onPress={useChooseFiles()} />
        <Button
          variant="secondary"
          icon={FolderInput}
          label={t('transfer.choose.folder')}
          onPress={useChooseFiles('folder')}
        />
      </Card>
      <LastImport />
      <Sources />
    </ScreenContent>
  );
});

function wordsFor(outcome: ImportOutcome, t: TFunction): string {
  if (outcome.kind !== 'undone') return t(`transfer.outcomes.${outcome.kind}`);
  return (['removed', 'spared', 'unsure'] as const)
    .filter((fate) => fate === 'removed' || outcome[fate] > 0)
    .map((fate) => t(`transfer.undo.${fate}`, { count: outcome[fate] }))
    .join(' ');
}
