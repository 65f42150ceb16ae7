import type { NoteDraft } from '@notebook/client';
import { referenceKey, type Reference } from '@notebook/model';
import BookMarked from 'lucide-react-native/icons/book-marked';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReferenceChip } from '@/components/references/ReferenceChip';
import { ReferenceLabel } from '@/components/references/ReferenceLabel';
import { ReferencePicker } from '@/components/ReferencePicker';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import {
  Chip,
  IconButton,
  textMargin,
  Touchable,
  touchTarget,
  useTextScale,
  useWide,
  type MenuItem,
} from '@/ui';
import { chipGap, chipsThatFit } from './chipsThatFit';
import { passagesOf } from './passagesOf';
import { ReferencesSheet } from './ReferencesSheet';
import { useReferenceActions } from './useReferenceActions';

/** More than any row holds, so that a note with thousands labels only these. */
const mostShown = 12;
// Widths are estimated, a little generously, as measuring would draw every chip first.
const letterWidth = 7.2;
const padding = { plain: 20, withArrow: 38 };

/** One row, whose height never changes under the text: the main passage, then as many as fit. */
export const ReferenceChips = observer(function ReferenceChips({
  draft,
}: {
  draft: NoteDraft;
}): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const wide = useWide();
  const textScale = useTextScale();
  const window = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(window.width - 2 * textMargin(window.width));
  const { main, chips } = passagesOf(draft);
  const { checkRoom, add, makeMain, removalOf } = useReferenceActions(draft);
  const [open, setOpen] = useState<'adding' | 'main' | 'all'>();
  const close = () => setOpen(undefined);

  const hasArrow = (at: number) => at === 0 || wide;
  const widthOf = (chip: Reference, at: number) =>
    referenceLabel(chip).length * letterWidth * textScale +
    padding[hasArrow(at) ? 'withArrow' : 'plain'];
  const fitting = chipsThatFit(chips.slice(0, mostShown).map(widthOf), chips.length, rowWidth);
  const folded = chips.length - fitting;

  function menuOf(chip: Reference): MenuItem[] {
    const choice =
      chip === chips[0]
        ? { label: t('editor.references.changeMain'), onPress: () => setOpen('main') }
        : { label: t('editor.references.makeMain'), onPress: () => makeMain(chip) };
    return [{ icon: BookMarked, ...choice }, removalOf(chip)];
  }

  const showAll = { icon: List, label: t('editor.references.all'), onPress: () => setOpen('all') };
  const adding = { icon: Plus, onPress: () => checkRoom() && setOpen('adding') };
  const addLabel = t('editor.references.add');
  return (
    <View
      style={styles.row}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRowWidth(layout.width)}
    >
      {chips.slice(0, fitting).map((chip, at) => (
        <View key={referenceKey(chip)} style={at === 0 && styles.shrinking}>
          <ReferenceChip
            reference={chip}
            quiet={at > 0}
            arrow={hasArrow(at)}
            menuItems={[...menuOf(chip), ...(at === 0 && chips.length > 1 ? [showAll] : [])]}
          />
        </View>
      ))}
      {folded > 0 && (
        <Touchable
          aria-label={t('editor.references.more', { count: folded })}
          onPress={showAll.onPress}
          style={styles.more}
        >
          <ReferenceLabel quiet label={`+${folded}`} />
        </Touchable>
      )}
      {main ? (
        <IconButton {...adding} size={18} color="muted" label={addLabel} style={styles.add} />
      ) : (
        <Chip {...adding} quiet label={t('editor.references.chip')} aria-label={addLabel} />
      )}
      {open === 'adding' && <ReferencePicker near={main} onPick={add} onClose={close} />}
      {open === 'main' && (
        <ReferencePicker
          near={main}
          action={t('editor.references.makeMain')}
          onPick={([picked]) => makeMain(picked!)}
          onClose={close}
        />
      )}
      {open === 'all' && (
        <ReferencesSheet
          references={chips}
          onMakeMain={makeMain}
          removalOf={removalOf}
          onClose={close}
        />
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
  add: { marginLeft: -4 },
});
