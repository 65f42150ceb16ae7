import type { NoteDraft } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NoteAudience } from '@/components/NoteAudience';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, useColors } from '@/ui';
import { AtCaret } from './bar/AtCaret';
import { FindBar } from './bar/FindBar';
import { FormatBar } from './bar/FormatBar';
import { DetailChips } from './chips/DetailChips';
import { ReferenceChips } from './chips/ReferenceChips';
import { LimitNotice } from './LimitNotice';
import { NoteNotices } from './NoteNotices';
import { TextSurface, TitleField, WritingFrame, type Surface, type TextSource } from './surface';
import { useNoteField } from './useNoteField';
import { useReferenceReading } from './useReferenceReading';

interface WritingViewProps {
  draft: NoteDraft;
  surface: Surface;
  onShare(): void;
}

export const WritingView = observer(function WritingView({
  draft,
  surface,
  onShare,
}: WritingViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [{ title, firstFocus }] = useState(() => ({
    title: titleOf(draft),
    firstFocus: draft.isNew && (draft.title ? 'body' : 'title'),
  }));
  const reading = useReferenceReading(draft);
  const id = useNoteField(draft, 'id');

  useLayoutEffect(() => void (firstFocus === 'body' && surface.focus()), [firstFocus, surface]);
  useEffect(() => surface.forgetUndo(), [surface, draft.undoEpoch]);

  return (
    <WritingFrame
      bar={
        <>
          {/* Down here they can come and go without moving the line being typed. */}
          <NoteNotices draft={draft} />
          <LimitNotice draft={draft} />
          {surface.isFinding ? (
            <FindBar surface={surface} />
          ) : (
            <FormatBar surface={surface} language={reading.language} />
          )}
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.top}
        contentContainerStyle={centeredColumn}
      >
        <View style={[styles.head, { borderColor: colors.line }]}>
          <View style={styles.audience}>
            <NoteAudience noteId={id} onPress={onShare} />
          </View>
          <TitleField
            source={title}
            label={t('editor.title')}
            autoFocus={firstFocus === 'title'}
            onSubmit={() => surface.focus()}
            onBlur={() => draft.flush()}
          />
          <DetailChips draft={draft} />
          <ReferenceChips draft={draft} holdHeight={surface.isFocused} />
        </View>
      </ScrollView>
      <TextSurface surface={surface} reading={reading}>
        <AtCaret surface={surface} />
      </TextSurface>
    </WritingFrame>
  );
});

function titleOf(draft: NoteDraft): TextSource {
  return {
    get text() {
      return draft.title;
    },
    write: (text) => draft.setTitle(text),
  };
}

const styles = StyleSheet.create({
  top: { flexGrow: 0 },
  head: { paddingBottom: 8, borderBottomWidth: 1 },
  audience: { marginTop: -4, marginBottom: -10 },
});
