import { templateNameLimit } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { PromptDialog } from '@/ui';

interface TemplateNameDialogProps {
  title: string;
  message?: string;
  name: string;
  /** Returns what is wrong with the name, if anything. */
  onSubmit(name: string): string | void;
  onClose(): void;
}

export function TemplateNameDialog({ name, ...dialog }: TemplateNameDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PromptDialog
      {...dialog}
      field={{ label: t('tools.name'), limit: templateNameLimit }}
      initialValue={name}
      submitLabel={t('common.save')}
    />
  );
}
