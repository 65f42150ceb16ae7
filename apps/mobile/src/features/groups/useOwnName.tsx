import { accountLimits, cleanText } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { TextField } from '@/ui';

export interface OwnName {
  /** Null for someone who already has a name. */
  field: ReactNode;
  isValid: boolean;
  save(): Promise<void>;
}

/** An account needs no name until it meets other people, so the forms that lead there ask for it. */
export function useOwnName(): OwnName {
  const { t } = useTranslation();
  const { session } = useClient();
  const [name, setName] = useState('');
  // Once typed in, the field stays, also when the name is saved and the rest of the form fails.
  const isMissing = name !== '' || session.user?.displayName === '';
  const limit = accountLimits.displayName;
  return {
    field: isMissing && (
      <TextField
        label={t('groups.name.label')}
        hint={t('groups.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        limit={limit}
        value={name}
        onChangeText={setName}
      />
    ),
    isValid: !isMissing || (name.trim() !== '' && name.length <= limit),
    save: async () => void (isMissing && (await session.account?.rename(cleanText(name)))),
  };
}
