import { noteReferences, referenceKey, type Note } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormats } from '@/components/dateFormats';
import { ReferenceLabel } from '@/components/references/ReferenceLabel';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Section, Text } from '@/ui';

const shown = 3;

/** A few notes as they will arrive, so that a wrong language or date order shows beforehand. */
export function SampleNotes({ notes }: { notes: readonly Note[] }): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const dates = useDateFormats();
  if (notes.length === 0) return null;
  return (
    <Section title={t('transfer.preview.sample')}>
      {notes.slice(0, shown).map((note) => {
        const references = noteReferences(note);
        return (
          <View key={note.id} style={styles.note}>
            <Text variant="heading" numberOfLines={2}>
              {note.title || t('common.untitled')}
            </Text>
            {references.length > 0 && (
              <View style={styles.references}>
                {references.slice(0, shown).map((each) => (
                  <ReferenceLabel key={referenceKey(each)} small label={referenceLabel(each)} />
                ))}
                {references.length > shown && (
                  <ReferenceLabel small label={`+${references.length - shown}`} />
                )}
              </View>
            )}
            <Text variant="caption" color="muted">
              {dates.full(note.studyDate)}
            </Text>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingVertical: 12, gap: 6 },
  references: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
