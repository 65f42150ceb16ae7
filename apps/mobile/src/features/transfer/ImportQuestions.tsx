import { languages } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Card, Segmented, Text } from '@/ui';

const dateOrders = ['day-first', 'month-first'] as const;
const folderUses = ['nothing', 'tags', 'series'] as const;

export const LanguageQuestion = observer(function LanguageQuestion(): ReactNode {
  const { t } = useTranslation();
  const { importer } = useWorkspace();
  return (
    <Question
      label={t('transfer.preview.language')}
      hint={t('transfer.preview.languageHint')}
      options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      value={importer.language}
      onChange={(language) => importer.setLanguage(language)}
    />
  );
});

export const DateOrderQuestion = observer(function DateOrderQuestion(): ReactNode {
  const { t } = useTranslation();
  const { importer } = useWorkspace();
  if (importer.ambiguousDate === undefined) return null;
  return (
    <Question
      label={t('transfer.preview.dateOrder', { date: importer.ambiguousDate })}
      hint={t('transfer.preview.dateOrderHint')}
      options={dateOrders.map((value) => ({ value, label: t(`transfer.preview.${value}`) }))}
      value={importer.dateOrder}
      onChange={(order) => order && importer.setDateOrder(order)}
    />
  );
});

export const FolderQuestion = observer(function FolderQuestion(): ReactNode {
  const { t } = useTranslation();
  const { importer } = useWorkspace();
  if (importer.folders.length === 0) return null;
  return (
    <Question
      label={t('transfer.folders.question')}
      hint={t('transfer.folders.hint', { names: importer.folders.slice(0, 3).join(', ') })}
      options={folderUses.map((value) => ({ value, label: t(`transfer.folders.${value}`) }))}
      value={importer.folderUse}
      onChange={(use) => importer.setFolderUse(use)}
    />
  );
});

function Question<T>({ hint, ...choice }: ComponentProps<typeof Segmented<T>> & { hint: string }) {
  return (
    <Card>
      <Text role="heading" variant="label">
        {choice.label}
      </Text>
      <Segmented {...choice} />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Card>
  );
}
