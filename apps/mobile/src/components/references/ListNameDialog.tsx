import { listLimits } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { PromptDialog } from '@/ui';

interface ListNameDialogProps {
  /** The name to change. Without one, the dialog names a new list. */
  current?: string;
  onSubmit(name: string): void;
  onClose(): void;
}

export function ListNameDialog({ current, onSubmit, onClose }: ListNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const isNew = current === undefined;
  return (
    <PromptDialog
      title={t(isNew ? 'lists.new' : 'lists.rename')}
      field={{ label: t('lists.name'), limit: listLimits.name }}
      initialValue={current}
      submitLabel={t(isNew ? 'lists.create' : 'common.save')}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
