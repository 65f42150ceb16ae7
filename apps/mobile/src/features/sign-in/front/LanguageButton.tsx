import { languages } from '@notebook/model';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/components/client';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, Menu } from '@/ui';

export function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const { device, session } = useClient();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const title = t('account.profile.language');
  const name = t(`common.languages.${language}`);
  const items = languages.map((value) => ({
    label: t(`common.languages.${value}`),
    selected: value === language,
    onPress() {
      const preferences = session.workspace?.preferences;
      if (preferences?.values.locale) preferences.update({ locale: value });
      else device.chooseLanguage(value);
    },
  }));
  return (
    <>
      <Chip
        icon={Globe}
        label={name}
        aria-label={`${title}: ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && <Menu title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
