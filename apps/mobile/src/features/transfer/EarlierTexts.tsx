import type { NoteVersion } from '@notebook/model';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section } from '@/ui';

const [firstPage, pageSize] = [5, 100];

interface EarlierTextsProps {
  versions: readonly NoteVersion[];
  saved?: boolean;
}

/** The notes that read otherwise in the files. Once saved, each row leads to its History. */
export function EarlierTexts({ versions, saved }: EarlierTextsProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(firstPage);
  if (versions.length === 0) return null;
  return (
    <Section
      title={t('transfer.earlier.title')}
      footer={t(`transfer.earlier.${saved ? 'saved' : 'planned'}`)}
    >
      {versions.slice(0, shown).map(({ id, noteId, title }) => (
        <Row
          key={id}
          label={title || t('common.untitled')}
          chevron={saved}
          onPress={saved ? () => router.dismissTo(`/notes/${noteId}/history`) : undefined}
        />
      ))}
      {versions.length > shown && (
        <Row label={t('common.more')} onPress={() => setShown(shown + pageSize)} />
      )}
    </Section>
  );
}
