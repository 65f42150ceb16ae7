import type { NoteDraft } from '@notebook/client';
import { speakingLength } from '@notebook/model';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { usePartName } from '@/components/labels/usePartName';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text, Touchable, touchTarget } from '@/ui';
import { DetailChips } from '../chips/DetailChips';
import { useNoteField } from '../useNoteField';

interface DetailsProps {
  draft: NoteDraft;
}

/** One line that opens to the chips which change it. A new note starts with them open. */
export const NoteDetails = observer(function NoteDetails({ draft }: DetailsProps): ReactNode {
  const { t } = useTranslation();
  const { speakers, tags } = useWorkspace();
  const [open, setOpen] = useState(() => draft.isNew);
  const part = { id: useNoteField(draft, 'id'), seriesIds: useNoteField(draft, 'seriesIds') };
  const names = [
    ...speakers.resolveAll(useNoteField(draft, 'speakerIds')).map(({ name }) => name),
    usePartName()(part),
    ...tags.resolveAll(useNoteField(draft, 'tagIds')).map(({ name }) => name),
  ];
  const date = useDateFormats().near(useNoteField(draft, 'studyDate'));
  const summary = [date, ...names].filter(Boolean).join(' · ');
  return (
    <>
      <Touchable
        aria-label={t('editor.details.label', { summary })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.line}
      >
        <Text variant="small" color="muted" numberOfLines={1} style={styles.summary}>
          {summary}
        </Text>
        <Icon icon={open ? ChevronUp : ChevronDown} size={15} color="muted" />
      </Touchable>
      {open && (
        <DetailChips draft={draft}>
          <Length draft={draft} />
        </DetailChips>
      )}
    </>
  );
});

const Length = observer(function Length({ draft }: DetailsProps): ReactNode {
  const { t } = useTranslation();
  const body = useNoteField(draft, 'body');
  const { words, minutes } = useMemo(() => speakingLength(body), [body]);
  // Its line is kept while there is nothing to count, or the first word would move the text.
  return (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.length}>
      {words > 0 ? t('editor.details.length', { count: words, minutes }) : '\u00a0'}
    </Text>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: touchTarget,
    maxWidth: '100%',
    marginVertical: -6,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  summary: { flexShrink: 1 },
  length: { width: '100%', paddingVertical: 2 },
});
