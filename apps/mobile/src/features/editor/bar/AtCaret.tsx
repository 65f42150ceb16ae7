import type { NoteDraft } from '@notebook/client';
import type { Reference } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useShowNotes } from '@/components/passages';
import { ReferenceChip } from '@/components/references/ReferenceChip';
import { ReferencePicker } from '@/components/ReferencePicker';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, Chip, Text, Touchable, touchTarget, useColors } from '@/ui';
import { useReferenceActions } from '../chips/useReferenceActions';
import { LinkedNoteChip } from '../links/LinkedNoteChip';
import { LinkOffers } from '../links/LinkOffers';
import type { Surface } from '../surface';
import { focusAfterPicker } from './focusAfterPicker';

interface AtCaretProps {
  draft: NoteDraft;
  surface: Surface;
}

/**
 * Offers to open the reference or link at the caret. It lies over the foot of the text, so that its
 * coming and going moves no line.
 */
export const AtCaret = observer(function AtCaret({ draft, surface }: AtCaretProps): ReactNode {
  const { ports } = useWorkspace();
  const { removalOf } = useReferenceActions(draft);
  const backgroundColor = useColors().surface;
  const { reference, isInferred, href, noteId, linkSought } = surface.status;
  if ((reference ?? href ?? noteId ?? linkSought) === undefined || surface.isFinding) return null;
  return (
    <View style={styles.above}>
      <View testID="at-caret" style={[centeredColumn, styles.row, { backgroundColor }]}>
        {linkSought !== undefined ? (
          <LinkOffers surface={surface} sought={linkSought} />
        ) : noteId ? (
          <LinkedNoteChip id={noteId} />
        ) : href ? (
          <Chip
            icon={ArrowUpRight}
            role="link"
            label={href.replace(/^https?:\/\//i, '')}
            onPress={() => void ports.links.open(href)}
          />
        ) : (
          <>
            <ReferenceChip reference={reference!} menuItems={[removalOf(reference!)]} />
            <OtherNotes reference={reference!} noteId={surface.noteId} />
            {isInferred && <Correction taken={reference!} surface={surface} />}
          </>
        )}
      </View>
    </View>
  );
});

interface OtherNotesProps {
  reference: Reference;
  noteId: string;
}

const OtherNotes = observer(function OtherNotes({ reference, noteId }: OtherNotesProps): ReactNode {
  const { t } = useTranslation();
  const { passages, notebook } = useWorkspace();
  const showNotes = useShowNotes();
  const others = passages.ownNotesOn(reference).filter(({ id }) => id !== noteId);
  if (others.length === 0) return null;
  const studied = notebook.note(noteId)?.studyDate;
  const hasLater = others.some(({ studyDate }) => studied && studyDate > studied);
  return (
    <Touchable role="link" onPress={() => showNotes(reference)} style={styles.notes}>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {t(hasLater ? 'editor.references.otherNotes' : 'scripture.earlierNotes', {
          count: others.length,
        })}
      </Text>
    </Touchable>
  );
});

function Correction({ taken, surface }: { taken: Reference; surface: Surface }): ReactNode {
  const { t } = useTranslation();
  const passage = useReferenceLabel()(taken);
  const [picking, setPicking] = useState(false);

  function correct([meant]: Reference[]) {
    surface.correct(meant!);
    focusAfterPicker(surface);
  }

  return (
    <View style={styles.correction}>
      <Chip
        quiet
        label={t('scripture.correct.action')}
        aria-label={t('scripture.correct.label', { passage })}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ReferencePicker
          near={taken}
          action={t('scripture.correct.use')}
          onPick={correct}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  above: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  notes: { flexShrink: 1, minHeight: touchTarget, justifyContent: 'center' },
  correction: { marginLeft: 'auto' },
});
