import type { NoteDraft } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoteAudience } from '@/components/NoteAudience';
import { useTranslation } from '@/i18n/useTranslation';
import { useColors } from '@/ui';
import { DetailChips } from './chips/DetailChips';
import { ReferenceChips } from './chips/ReferenceChips';
import { FormatBar } from './FormatBar';
import { LimitNotice } from './LimitNotice';
import { NoteNotices } from './NoteNotices';
import {
  TextSurface,
  TitleField,
  WritingFrame,
  type SurfaceHandle,
  type TextSource,
} from './surface';
import { useNoteField } from './useNoteField';
import { useReferenceReading } from './useReferenceReading';

interface WritingViewProps {
  draft: NoteDraft;
  onShare(): void;
}

export const WritingView = observer(function WritingView({
  draft,
  onShare,
}: WritingViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const surface = useRef<SurfaceHandle>(null);
  const [{ title, body, firstFocus }] = useState(() => ({
    title: sourceOf(draft, 'title'),
    body: sourceOf(draft, 'body'),
    firstFocus: draft.isNew && (draft.title ? 'body' : 'title'),
  }));
  const [typing, setTyping] = useState(false);
  const [canUndo, setCanUndo] = useState(false);
  const reading = useReferenceReading(draft);
  const id = useNoteField(draft, 'id');

  function onFocusChange(focused: boolean) {
    setTyping(focused);
    if (!focused) draft.flush();
  }

  return (
    <WritingFrame
      bar={
        <>
          {/* Down here they can come and go without moving the line being typed. */}
          <NoteNotices draft={draft} />
          <LimitNotice draft={draft} />
          <FormatBar surface={surface} language={reading.language} canUndo={canUndo} />
        </>
      }
    >
      <View style={[styles.head, { borderColor: colors.line }]}>
        <View style={styles.audience}>
          <NoteAudience noteId={id} onPress={onShare} />
        </View>
        <TitleField
          source={title}
          label={t('editor.title')}
          autoFocus={firstFocus === 'title'}
          onSubmit={() => surface.current?.focus()}
          onBlur={() => draft.flush()}
        />
        <DetailChips draft={draft} />
        <ReferenceChips draft={draft} holdHeight={typing} />
      </View>
      <TextSurface
        ref={surface}
        source={body}
        reading={reading}
        label={t('editor.body')}
        placeholder={t('editor.bodyHint')}
        autoFocus={firstFocus === 'body'}
        onFocusChange={onFocusChange}
        onCanUndoChange={setCanUndo}
      />
    </WritingFrame>
  );
});

function sourceOf(draft: NoteDraft, field: 'title' | 'body'): TextSource {
  return {
    get text() {
      return draft[field];
    },
    write: (text) => (field === 'title' ? draft.setTitle(text) : draft.setBody(text)),
  };
}

const styles = StyleSheet.create({
  head: { paddingBottom: 8, borderBottomWidth: 1 },
  audience: { marginTop: -4, marginBottom: -10 },
});
