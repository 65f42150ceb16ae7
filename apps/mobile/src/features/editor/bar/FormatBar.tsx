import type { InsertedReferences } from '@notebook/client';
import {
  referenceLabel,
  type Language,
  type PsalmNumbering,
  type Reference,
} from '@notebook/model';
import Bold from 'lucide-react-native/icons/bold';
import BookMarked from 'lucide-react-native/icons/book-marked';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Heading from 'lucide-react-native/icons/heading';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReferencePicker } from '@/components/ReferencePicker';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, touchTarget, useColors, useWide } from '@/ui';
import { LinkButton } from '../links/LinkButton';
import { PhotoButtons } from '../photos/PhotoButtons';
import type { EditorStatus, Surface } from '../surface';
import { useToolsShown } from '../useToolsShown';
import { focusAfterPicker } from './focusAfterPicker';

const icons = {
  heading: Heading,
  bold: Bold,
  italic: Italic,
  struck: Strikethrough,
  highlight: Highlighter,
  bullets: List,
  numbers: ListOrdered,
  checklist: ListChecks,
  quote: Quote,
  outdent: ListIndentDecrease,
  indent: ListIndentIncrease,
  undo: Undo2,
  redo: Redo2,
};

type Name = keyof typeof icons;

const everything = Object.keys(icons) as Name[];
const atHand: Name[] = ['bullets', 'checklist', 'highlight', 'undo'];
const underAa = everything.filter((name) => !atHand.includes(name) && name !== 'redo');
const roomForEight = 8 * touchTarget + 8;

interface FormatBarProps {
  surface: Surface;
  inserted: InsertedReferences;
  /** The note's, so that an inserted reference reads back as itself. */
  language: Language;
  psalms: PsalmNumbering | undefined;
  /** The picker opens there. */
  near: Reference | null;
}

export const FormatBar = memo(function FormatBar({
  surface,
  inserted,
  language,
  psalms,
  near,
}: FormatBarProps): ReactNode {
  const { t } = useTranslation();
  const frame = [styles.bar, { borderColor: useColors().line }];
  const wide = useWide();
  const fitsLink = useWindowDimensions().width >= roomForEight;
  const [picking, setPicking] = useState(false);
  const [moreShown, setMoreShown] = useState(false);

  if (!useToolsShown()) return <View style={frame} />;

  function insert(references: Reference[]) {
    inserted.add(references);
    surface.insert(
      references.map((reference) => referenceLabel(reference, language, psalms)).join('; '),
    );
    focusAfterPicker(surface);
  }

  const buttons = (names: Name[]) =>
    names.map((name) => <CommandButton key={name} name={name} surface={surface} />);

  return (
    <View role="toolbar" aria-label={t('editor.format.label')} style={frame}>
      {moreShown && !wide && (
        <View style={styles.row}>
          {buttons(underAa)}
          {!fitsLink && <LinkButton surface={surface} />}
        </View>
      )}
      <View style={wide ? styles.wideRow : styles.row}>
        <IconButton
          icon={BookMarked}
          label={t('editor.format.reference')}
          onPress={() => setPicking(true)}
        />
        {fitsLink && <LinkButton surface={surface} />}
        <PhotoButtons />
        {!wide && (
          <IconButton
            icon={CaseSensitive}
            size={26}
            series="format"
            label={t('editor.format.more')}
            selected={moreShown}
            onPress={() => setMoreShown(!moreShown)}
          />
        )}
        {buttons(wide ? everything : atHand)}
      </View>
      {picking && <ReferencePicker near={near} onPick={insert} onClose={() => setPicking(false)} />}
    </View>
  );
});

interface CommandButtonProps {
  name: Name;
  surface: Surface;
}

const CommandButton = observer(function CommandButton({
  name,
  surface,
}: CommandButtonProps): ReactNode {
  const { t } = useTranslation();
  const state = computed(() => stateOf(name, surface.status)).get();
  return (
    <IconButton
      icon={icons[name]}
      series="format"
      label={t(`editor.format.${name}`)}
      selected={state === 'on' || state === 'off' ? state === 'on' : undefined}
      disabled={state === 'disabled'}
      onPress={() => surface.run(name)}
    />
  );
});

function stateOf(name: Name, status: EditorStatus): 'on' | 'off' | 'enabled' | 'disabled' {
  const enabledIf = (can: boolean) => (can ? 'enabled' : 'disabled');
  if (name === 'undo') return enabledIf(status.canUndo);
  if (name === 'redo') return enabledIf(status.canRedo);
  if (name !== 'indent' && name !== 'outdent') return status.styles.includes(name) ? 'on' : 'off';
  return enabledIf(status.styles.some((on) => ['bullets', 'numbers', 'checklist'].includes(on)));
}

const row = { flexDirection: 'row', flexWrap: 'wrap' } as const;

const styles = StyleSheet.create({
  bar: { minHeight: touchTarget + 5, borderTopWidth: 1, alignItems: 'center', paddingVertical: 2 },
  row: {
    ...row,
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: 4,
    justifyContent: 'space-between',
  },
  wideRow: { ...row, maxWidth: '100%', justifyContent: 'center' },
});
