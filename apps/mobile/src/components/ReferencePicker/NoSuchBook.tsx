import { suggestBooks } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Text } from '@/ui';
import { useWorkspace } from '../client';
import { useLanguage } from '../useLanguage';

/** Someone who looks for Tobit among 66 books is offered the setting that adds it. */
export function NoSuchBook({ typed }: { typed: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { preferences } = useWorkspace();
  const [book] = suggestBooks(typed, language, 73);
  if (!book)
    return (
      <Text variant="small" color="muted">
        {t('scripture.picker.noBook')}
      </Text>
    );
  return (
    <Banner
      message={t('scripture.picker.inLongerCanon', { book: book.names[language] })}
      action={{
        label: t('scripture.picker.useLongerCanon'),
        onPress: () => preferences.update({ canonSize: 73 }),
      }}
    />
  );
}
