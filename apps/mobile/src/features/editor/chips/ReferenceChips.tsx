import type { NoteDraft } from '@notebook/client';
import { referenceKey, referenceLabel } from '@notebook/model';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReferenceChip } from '@/components/ReferenceChip';
import { ReferenceLabel } from '@/components/ReferenceLabel';
import { ReferencePicker } from '@/components/ReferencePicker';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, IconButton, Touchable, touchTarget } from '@/ui';
import { chipGap } from './foldChips';
import { ReferencesSheet } from './ReferencesSheet';
import { useFoldedRows } from './useFoldedRows';
import { useNoteReferences } from './useNoteReferences';
import { useReferenceActions } from './useReferenceActions';

interface ReferenceChipsProps {
  draft: NoteDraft;
  /** Set while the text below is being typed: new chips then fold instead of taking a row. */
  holdHeight?: boolean;
}

export const ReferenceChips = observer(function ReferenceChips({
  draft,
  holdHeight = false,
}: ReferenceChipsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const references = useNoteReferences(draft);
  const { checkRoom, add, removalOf } = useReferenceActions(draft);
  const [open, setOpen] = useState<'picker' | 'all'>();
  const close = () => setOpen(undefined);
  const addLabel = t('editor.references.chip');
  const { rows, folded, tight, frame } = useFoldedRows(references, {
    labelOf: (reference) => referenceLabel(reference, language),
    lastLabel: addLabel,
    holdHeight,
  });

  const adding = { icon: Plus, onPress: () => checkRoom() && setOpen('picker') };
  const adder = tight ? (
    <IconButton {...adding} size={18} color="muted" label={t('editor.references.add')} />
  ) : (
    <Chip {...adding} quiet label={addLabel} aria-label={t('editor.references.add')} />
  );

  return (
    <View {...frame}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((reference) => (
            <View key={referenceKey(reference)} style={styles.shrinking}>
              <ReferenceChip reference={reference} menuItems={[removalOf(reference)]} />
            </View>
          ))}
          {index === rows.length - 1 && folded > 0 && (
            <Touchable
              aria-label={t('editor.references.more', { count: folded })}
              onPress={() => setOpen('all')}
              style={styles.more}
            >
              <ReferenceLabel label={`+${folded}`} />
            </Touchable>
          )}
          {index === rows.length - 1 && adder}
        </View>
      ))}
      {open === 'picker' && <ReferencePicker onPick={add} onClose={close} />}
      {open === 'all' && (
        <ReferencesSheet references={references} removalOf={removalOf} onClose={close} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: chipGap },
  shrinking: { flexShrink: 1 },
  more: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
