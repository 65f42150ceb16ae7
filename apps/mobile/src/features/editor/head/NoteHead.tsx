import type { NoteDraft } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NoteAudience } from '@/components/NoteAudience';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, touchTarget, useColorStyles } from '@/ui';
import { ReferenceChips } from '../chips/ReferenceChips';
import { BacklinkCount } from '../links/BacklinkCount';
import { TitleField, type TextSource } from '../surface';
import { useNoteField } from '../useNoteField';
import { useToolsShown } from '../useToolsShown';
import { NoteDetails } from './NoteDetails';

interface NoteHeadProps {
  draft: NoteDraft;
  folded: boolean;
  /** The title takes the keyboard. */
  autoFocus: boolean;
  onTitleDone(): void;
  onShare(): void;
}

/** Above a note's text: its title, one line of details and one row of references. */
export const NoteHead = observer(function NoteHead({
  draft,
  folded,
  autoFocus,
  onTitleDone,
  onShare,
}: NoteHeadProps): ReactNode {
  const { t } = useTranslation();
  const [title] = useState(() => titleOf(draft));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={folded ? styles.folded : styles.shown}
      contentContainerStyle={centeredColumn}
    >
      <View style={[styles.head, useColorStyles().border.line]}>
        <TitleField
          source={title}
          label={t('editor.title')}
          autoFocus={autoFocus}
          onSubmit={onTitleDone}
          onBlur={() => draft.flush()}
        />
        <NoteDetails draft={draft} />
        <NoteAudience noteId={useNoteField(draft, 'id')} onPress={onShare} />
        <References draft={draft} />
        <BacklinkCount id={draft.id} />
      </View>
    </ScrollView>
  );
});

/** They need the whole note read, which its first lines do not wait for. */
function References({ draft }: { draft: NoteDraft }): ReactNode {
  return useToolsShown() ? <ReferenceChips draft={draft} /> : <View style={styles.keptRow} />;
}

function titleOf(draft: NoteDraft): TextSource {
  return {
    get text() {
      return draft.title;
    },
    write: (text) => draft.setTitle(text),
  };
}

const styles = StyleSheet.create({
  shown: { flexGrow: 0 },
  folded: { display: 'none' },
  keptRow: { height: touchTarget },
  head: { paddingBottom: 6, borderBottomWidth: 1 },
});
