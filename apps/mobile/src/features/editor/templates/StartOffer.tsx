import type { NoteDraft } from '@notebook/client';
import { firstGapIn } from '@notebook/model';
import Layers from 'lucide-react-native/icons/layers';
import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, Chip } from '@/ui';
import type { Surface } from '../surface';
import { useNoteField } from '../useNoteField';

interface StartOfferProps {
  draft: NoteDraft;
  surface: Surface;
}

const mostSeries = 2;

/** What an empty note could start as: the next part of a series, or a template. It goes with the first key. */
export const StartOffer = observer(function StartOffer({
  draft,
  surface,
}: StartOfferProps): ReactNode {
  const { templates } = useWorkspace();
  const templateId = useNoteField(draft, 'templateId');
  const [isOffered, setOffered] = useState(() => draft.isNew || draft.title + draft.body === '');

  useEffect(() => {
    const { title } = draft;
    return when(
      () => draft.title !== title || !templates.isUnwritten(draft),
      () => setOffered(false),
    );
  }, [draft, templates]);
  useEffect(() => {
    if (!templateId || !templates.isUnwritten(draft)) return;
    const placeCaret = () => surface.edit({ changes: [], caret: firstGapIn(draft.body) });
    // The editor may not have started yet.
    return placeCaret() ? undefined : when(() => surface.isFocused, placeCaret);
  }, [templateId, draft, surface, templates]);

  return (
    isOffered && (
      <View>
        <NextParts draft={draft} />
        <Templates draft={draft} />
      </View>
    )
  );
});

const NextParts = observer(function NextParts({ draft }: { draft: NoteDraft }): ReactNode {
  const { t } = useTranslation();
  const { seriesParts } = useWorkspace();
  const referenceLabel = useReferenceLabel();
  const due = seriesParts.placeOf(draft.note) ? [] : seriesParts.dueOn(draft.note.studyDate);
  if (due.length === 0) return null;
  // A note begun on passages of its own keeps them.
  const takesPassage = draft.note.references.length === 0;
  return (
    <Choices label={t('notebook.series.next')}>
      {due.slice(0, mostSeries).map((next) => {
        const part = t('notebook.series.part', { name: next.series.name, number: next.number });
        return (
          <Chip
            key={next.series.id}
            icon={Layers}
            label={
              takesPassage && next.passage ? `${part} · ${referenceLabel(next.passage)}` : part
            }
            onPress={() => seriesParts.continueIn(draft, next)}
          />
        );
      })}
    </Choices>
  );
});

const Templates = observer(function Templates({ draft }: { draft: NoteDraft }): ReactNode {
  const { t } = useTranslation();
  const { templates } = useWorkspace();
  return (
    <Choices label={t('editor.templates.title')}>
      {templates.all(draft.note.language).map((template) => {
        const isChosen = template.id === draft.note.templateId && draft.body !== '';
        return (
          <Chip
            key={template.id}
            quiet
            label={template.name}
            aria-label={t('editor.templates.named', { name: template.name })}
            selected={isChosen}
            onPress={() =>
              isChosen ? templates.takeAway(draft) : templates.apply(draft, template)
            }
          />
        );
      })}
    </Choices>
  );
});

function Choices({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { ...centeredColumn, paddingHorizontal: 0 },
  chips: { paddingHorizontal: 16, gap: 8 },
});
