import type { LabelCollection } from '@notebook/client';
import type { Label } from '@notebook/model';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { PromptDialog } from '@/ui';

interface LabelNameDialogProps {
  collection: LabelCollection;
  /** The one to rename. Without it a new one is made. */
  label?: Label;
  onMade?(label: Label): void;
  onClose(): void;
}

export function LabelNameDialog({
  collection,
  label,
  onMade,
  onClose,
}: LabelNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const store = useWorkspace()[collection];

  function submit(name: string): string | null {
    if (store.nameProblem(name, label?.id) === 'taken') return t('tools.taken');
    if (label) store.rename(label.id, name);
    else {
      const made = store.ensure(name);
      onMade?.(made);
    }
    return null;
  }

  return (
    <PromptDialog
      title={label ? t('common.rename') : t(`tools.${collection}.add`)}
      field={{ label: t('tools.name'), limit: store.nameLimit }}
      initialValue={label?.name}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}
