import {
  cycleChecklist,
  insertWords,
  referenceLabel,
  toggleBold,
  toggleBullets,
  toggleHeading,
  toggleItalic,
  type Language,
  type Reference,
} from '@notebook/model';
import Bold from 'lucide-react-native/icons/bold';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReferencePicker } from '@/components/ReferencePicker';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, IconButton, touchTarget, useColors } from '@/ui';
import type { SurfaceHandle } from './surface';
import { useToolsShown } from './useToolsShown';

const commands = [
  { name: 'heading', icon: Heading, command: toggleHeading },
  { name: 'bold', icon: Bold, command: toggleBold },
  { name: 'italic', icon: Italic, command: toggleItalic },
  { name: 'bullets', icon: List, command: toggleBullets },
  { name: 'checklist', icon: ListChecks, command: cycleChecklist },
] as const;

interface FormatBarProps {
  surface: RefObject<SurfaceHandle | null>;
  /** The note's, so that an inserted reference reads back as itself. */
  language: Language;
  canUndo: boolean;
}

export const FormatBar = memo(function FormatBar({
  surface,
  language,
  canUndo,
}: FormatBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [picking, setPicking] = useState(false);

  if (!useToolsShown()) return <View style={[styles.bar, { borderColor: colors.line }]} />;

  function insert(references: Reference[]) {
    const words = references.map((reference) => referenceLabel(reference, language)).join('; ');
    surface.current?.run((text, selection) => insertWords(text, selection, words));
    // The picker holds the focus until it has gone.
    requestAnimationFrame(() => afterOverlayCloses(() => surface.current?.focus()));
  }

  return (
    <View style={[styles.bar, { borderColor: colors.line }]}>
      <View role="toolbar" aria-label={t('editor.format.label')} style={styles.buttons}>
        <IconButton
          icon={BookMarked}
          label={t('editor.format.reference')}
          onPress={() => setPicking(true)}
        />
        {commands.map(({ name, icon, command }) => (
          <IconButton
            key={name}
            icon={icon}
            series="format"
            label={t(`editor.format.${name}`)}
            onPress={() => surface.current?.run(command)}
          />
        ))}
        <IconButton
          icon={Undo2}
          series="undo"
          label={t('editor.format.undo')}
          disabled={!canUndo}
          onPress={() => surface.current?.undo()}
        />
      </View>
      {picking && <ReferencePicker onPick={insert} onClose={() => setPicking(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: touchTarget + 9,
    borderTopWidth: 1,
    alignItems: 'center',
    paddingVertical: 4,
    paddingHorizontal: 6,
  },
  buttons: { width: '100%', maxWidth: 368, flexDirection: 'row', justifyContent: 'space-between' },
});
