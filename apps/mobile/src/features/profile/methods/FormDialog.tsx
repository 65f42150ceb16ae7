import type { ReactNode } from 'react';
import { Fields } from '@/components/account/Fields';
import type { AccountForm } from '@/components/account/useAccountForm';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, type ButtonProps } from '@/ui';

interface FormDialogProps {
  action?: ButtonProps;
  title: string;
  message?: string;
  form: AccountForm;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({ form, action, children, ...dialog }: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      actions={[{ label: t('common.save'), ...action, busy: form.busy, onPress: form.submit }]}
    >
      <Fields form={form}>{children}</Fields>
    </Dialog>
  );
}
