import type { ImportPlan } from '@notebook/client';
import { labelCollections, labelIdsOf, noteReferences, plainExcerpt } from '@notebook/model';
import { referenceKey, replacePhotoLines, type Label, type Note } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
import { ReferenceLabel } from '@/components/references/ReferenceLabel';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Section, Sheet, Text, Touchable } from '@/ui';

const shown = 3;

/** A few notes as they will arrive, so that a wrong language or date order shows beforehand. */
export function SampleNotes({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  if (plan.notes.length === 0) return null;
  return (
    <Section title={t('transfer.preview.sample')}>
      {plan.notes.slice(0, shown).map((note) => (
        <SampleNote key={note.id} note={note} plan={plan} />
      ))}
    </Section>
  );
}

function SampleNote({ note, plan }: { note: Note; plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const referenceLabel = useReferenceLabel();
  const dates = useDateFormats();
  const [isOpen, setOpen] = useState(false);
  const references = noteReferences(note);
  const title = note.title || t('common.untitled');
  // The pictures are read only when the import is saved.
  const text = replacePhotoLines(
    note.body,
    ({ id, caption }) => `[${caption || (plan.pictureNames.get(id) ?? '…')}]`,
  );
  const plannedLabel = (id: string) =>
    plan.documents.find(({ doc }) => doc.id === id)?.doc as Label | undefined;
  const labels = labelCollections.flatMap((kind) =>
    labelIdsOf(note, kind).flatMap((id) => plannedLabel(id) ?? workspace[kind].resolveAll([id])),
  );
  const byline = (
    <Text variant="caption" color="muted">
      {[dates.full(note.studyDate), ...labels.map(({ name }) => name)].join(' · ')}
    </Text>
  );
  return (
    <>
      <Touchable role="button" onPress={() => setOpen(true)} style={styles.note}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {plainExcerpt(text, 200)}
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
        {byline}
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {byline}
          <FormattedText {...note} text={text} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingVertical: 12, gap: 6 },
  references: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
