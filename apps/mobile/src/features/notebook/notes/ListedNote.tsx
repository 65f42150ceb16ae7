import type { NoteSection, Query } from '@notebook/client';
import { findBook } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Text } from '@/ui';
import { OwnNoteRow } from '../OwnNoteRow';

interface ListedNoteProps {
  id: string;
  /** The note above it. */
  previousId: string | undefined;
  query: Query;
}

/** A row, under a heading if it is the first of its month or book. So only rows in sight are asked. */
export const ListedNote = observer(function ListedNote({
  id,
  previousId,
  query,
}: ListedNoteProps): ReactNode {
  const { search, selection } = useWorkspace();
  const section = search.sectionOf(id);
  const previous = previousId === undefined ? undefined : search.sectionOf(previousId);
  const startsSection = section?.kind !== previous?.kind || section?.value !== previous?.value;
  return (
    <>
      {section && startsSection && <Heading section={section} isFirst={!previous} />}
      <OwnNoteRow
        id={id}
        sought={query}
        selection={{
          ticked: selection.isActive ? selection.has(id) : undefined,
          tick: (asRun) => (asRun ? selection.extendTo(id) : selection.toggle(id)),
        }}
      />
    </>
  );
});

function Heading({ section, isFirst }: { section: NoteSection; isFirst: boolean }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const language = useLanguage();

  function words(): string {
    const { kind, value } = section;
    if (kind === 'on' || kind === 'mention') return t(`scripture.found.${kind}`);
    if (value === undefined) return t(`notebook.sections.${kind}`);
    if (kind === 'book') return findBook(value)!.names[language];
    const month = dates.month(value);
    // A row shows its study date, which a bare month above it would seem to contradict.
    if (kind === 'edited') return t('notebook.sections.edited', { month });
    return month.charAt(0).toUpperCase() + month.slice(1);
  }

  return (
    <Text
      role="heading"
      aria-level={2}
      variant="chip"
      color="muted"
      style={[styles.heading, isFirst && styles.first]}
    >
      {words()}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 2, fontWeight: '600' },
  first: { paddingTop: 4 },
});
