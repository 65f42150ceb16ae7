import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { TextField, type TextFieldProps } from '@/ui';

/** Shown only by a server that wants an invitation. Apple and Google use what it holds too. */
export const InviteCodeField = observer(function InviteCodeField({
  error,
  onChangeText,
  onSubmitEditing,
}: Pick<TextFieldProps, 'error' | 'onChangeText' | 'onSubmitEditing'>): ReactNode {
  const { t } = useTranslation();
  const { admission } = useClient().session;
  if (admission.terms.signUp !== 'invited' && !error && !admission.code) return null;
  return (
    <TextField
      label={t('account.admission.code')}
      hint={t('account.admission.codeHint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      value={admission.code}
      error={error}
      onChangeText={(code) => {
        admission.setCode(code);
        onChangeText?.(code);
      }}
      onSubmitEditing={onSubmitEditing}
    />
  );
});
