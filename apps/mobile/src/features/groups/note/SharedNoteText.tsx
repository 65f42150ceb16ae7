import { noteReferences, referenceKey, type GroupNote } from '@notebook/model';
import Calendar from 'lucide-react-native/icons/calendar';
import Mic from 'lucide-react-native/icons/mic';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
import { ReferenceChip } from '@/components/references/ReferenceChip';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, ChipRow, Divider, Icon, Text, type IconSource } from '@/ui';
import { photoSourceOf } from '../photoSourceOf';

const chipsShown = 6;

export const SharedNoteText = observer(function SharedNoteText({
  note,
}: {
  note: GroupNote;
}): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormats();
  const references = useMemo(() => noteReferences(note), [note]);
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? references : references.slice(0, chipsShown);
  const folded = references.length - shown.length;
  return (
    <View style={styles.note}>
      <Text role="heading" selectable variant="display">
        {note.title || t('common.untitled')}
      </Text>
      <View style={styles.author}>
        <Avatar name={note.author.displayName} />
        <View style={styles.words}>
          <Text variant="label">{names.ofAuthor(note.author)}</Text>
          <Text variant="caption" color="muted">
            {`${names.ofGroup(note.groupId)} · ${t('groups.note.readOnly')}`}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        <Fact icon={Calendar} text={dates.full(note.studyDate)} />
        {note.speakers.length > 0 && <Fact icon={Mic} text={note.speakers.join(', ')} />}
      </View>
      {references.length > 0 && (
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
        </ChipRow>
      )}
      {note.body.trim() !== '' && (
        <>
          <Divider />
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

function Fact({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={15} color="muted" />
      <Text variant="chip" color="muted" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 12 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
