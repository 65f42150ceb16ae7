import { accountLimits, checkForm, type FieldProblem } from '@notebook/model';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import type { TextFieldProps } from '@/ui';
import { problemWords, refusalCodeOf } from './problemWords';
import { useAccountAction } from './useAccountAction';

type FieldName = 'email' | 'password' | 'currentPassword' | 'displayName' | 'token' | 'inviteCode';
type Values = Partial<Record<FieldName, string>>;

export interface AccountForm {
  field(
    name: FieldName,
  ): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onSubmitEditing'>;
  /** A failure that belongs to no field. */
  problem: string | null;
  busy: boolean;
  submit(): void;
}

const fieldsByRefusal: Record<string, FieldName> = {
  'email-in-use': 'email',
  'invite-needed': 'inviteCode',
  'invite-unknown': 'inviteCode',
  'wrong-password': 'currentPassword',
};

/** A form held to the schema that the server uses. It has the fields that `initial` names. */
export function useAccountForm<T>(
  schema: Parameters<typeof checkForm<T>>[0],
  initial: Values,
  send: (value: T) => Promise<unknown>,
): AccountForm {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<Values>({});
  const [problems, setProblems] = useState<Partial<Record<FieldName, FieldProblem>>>({});
  const [failure, setFailure] = useState<unknown>(null);
  const { busy, run } = useAccountAction(setFailure);
  const values = { ...initial, ...typed };
  const failedField = fieldsByRefusal[refusalCodeOf(failure) ?? ''];
  const failureWords = failure ? problemWords(failure, t) : null;

  function submit() {
    const checked = checkForm(schema, values);
    setFailure(null);
    setProblems('problems' in checked ? checked.problems : {});
    if ('value' in checked) void run(() => send(checked.value));
  }

  return {
    busy,
    submit,
    problem: failedField && failedField in values ? null : failureWords,
    field: (name) => ({
      value: values[name],
      error: name === failedField ? failureWords : fieldWords(name, problems[name], t),
      onSubmitEditing: submit,
      onChangeText(text) {
        setTyped((others) => ({ ...others, [name]: text }));
        setProblems((others) => ({ ...others, [name]: undefined }));
        setFailure(null);
      },
    }),
  };
}

function fieldWords(name: FieldName, problem: FieldProblem | undefined, t: TFunction) {
  if (!problem) return null;
  if (problem === 'too-long') return t('account.fieldProblems.tooLong');
  if (name === 'email') return t('account.fieldProblems.email');
  return problem === 'too-short'
    ? t('account.fieldProblems.shortPassword', { count: accountLimits.shortestPassword })
    : t('account.fieldProblems.password');
}
