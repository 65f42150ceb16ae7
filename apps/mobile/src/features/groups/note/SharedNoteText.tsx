import { noteReferences, referenceKey, type GroupNote } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
import { ReferenceChip } from '@/components/references/ReferenceChip';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, ChipRow, Divider, Text } from '@/ui';
import { photoSourceOf } from '../photoSourceOf';

const chipsShown = 6;

export const SharedNoteText = observer(function SharedNoteText({
  note,
  memberCount,
}: {
  note: GroupNote;
  /** How many could answer, for a post that asks questions. */
  memberCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormats();
  const references = useMemo(() => noteReferences(note), [note]);
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? references : references.slice(0, memberCount ? 1 : chipsShown);
  const folded = references.length - shown.length;
  const facts = [
    names.ofAuthor(note.author),
    names.ofGroup(note.groupId),
    dates.near(note.studyDate),
    ...note.speakers,
  ];
  if (memberCount === undefined) facts.push(t('groups.note.readOnly'));
  return (
    <View style={{ gap: 6 }}>
      <Text role="heading" selectable variant="display">
        {note.title || t('common.untitled')}
      </Text>
      <Text variant="small" color="muted">
        {facts.join(' · ')}
      </Text>
      {(references.length > 0 || memberCount !== undefined) && (
        <ChipRow>
          {shown.map((reference) => (
            <ReferenceChip key={referenceKey(reference)} reference={reference} />
          ))}
          {folded > 0 && (
            <Chip
              label={`+${folded}`}
              aria-label={t('groups.note.moreReferences', { count: folded })}
              onPress={() => setUnfolded(true)}
            />
          )}
          {memberCount !== undefined && (
            <Text variant="small" color="muted">
              {note.answeredBy > 0
                ? t('study.answered', { count: note.answeredBy, total: memberCount })
                : t('study.unanswered')}
            </Text>
          )}
        </ChipRow>
      )}
      {note.body.trim() !== '' && (
        <>
          {memberCount === undefined && <Divider />}
          <FormattedText
            text={note.body}
            photosFrom={photoSourceOf(note)}
            language={note.language}
            psalmNumbering={note.psalmNumbering}
            title={note.title}
            references={note.references}
            mainPassage={note.mainPassage}
            dismissedReferences={note.dismissedReferences}
          />
        </>
      )}
    </View>
  );
});
