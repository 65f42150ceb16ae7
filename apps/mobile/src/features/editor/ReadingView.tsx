import type { NoteDraft } from '@notebook/client';
import { applyChange, toggleCheckbox } from '@notebook/model';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, IconButton, ScreenContent, Text, useColors } from '@/ui';
import { ReferenceChips } from './chips/ReferenceChips';
import { KeepAwake } from './KeepAwake';
import { NoteHeader } from './NoteHeader';
import { usePhotoTools } from './photos/PhotoTools';
import { useReferenceReading } from './useReferenceReading';

const textSizes = [15, 17, 19, 22, 26, 31, 37];

interface ReadingViewProps {
  draft: NoteDraft;
  /** False while another screen covers this one. */
  awake: boolean;
  onEdit(): void;
}

/** The note without its markup, for reading or preaching from. */
export const ReadingView = observer(function ReadingView({
  draft,
  awake,
  onEdit,
}: ReadingViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDateFormats();
  const { device, speakers } = useWorkspace();
  const { note, title, body } = draft;
  const reading = useReferenceReading(draft);
  const { open } = usePhotoTools();
  const size = device.get('readingTextSize');
  const steps = [
    { name: 'smaller', icon: AArrowDown, to: textSizes.filter((step) => step < size).at(-1) },
    { name: 'larger', icon: AArrowUp, to: textSizes.find((step) => step > size) },
  ] as const;
  const byline = [
    dates.full(note.studyDate),
    ...speakers.resolveAll(note.speakerIds).map(({ name }) => name),
  ].join(' · ');

  const toggleItem = useCallback(
    (position: number) => {
      const change = toggleCheckbox(draft.body, position);
      if (change) draft.setBody(applyChange(draft.body, change));
    },
    [draft],
  );

  return (
    <>
      {awake && <KeepAwake />}
      <NoteHeader>
        <View style={styles.space} />
        {steps.map(({ name, icon, to }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`editor.reading.${name}`)}
            series="text-size"
            disabled={to === undefined}
            onPress={() => to && device.set('readingTextSize', to)}
          />
        ))}
        <Button variant="text" icon={PenLine} label={t('editor.reading.edit')} onPress={onEdit} />
      </NoteHeader>
      <ScreenContent>
        <View style={[styles.head, { borderColor: colors.line }]}>
          <Text role="heading" variant="display">
            {title.trim() || t('common.untitled')}
          </Text>
          <Text variant="small" color="muted">
            {byline}
          </Text>
          <ReferenceChips draft={draft} />
        </View>
        {body.trim() ? (
          <FormattedText
            text={body}
            {...reading}
            size={size}
            onToggleItem={toggleItem}
            onOpenPhoto={open}
          />
        ) : (
          <Text color="muted">{t('editor.reading.empty')}</Text>
        )}
      </ScreenContent>
    </>
  );
});

const styles = StyleSheet.create({
  space: { flex: 1 },
  head: { paddingTop: 12, paddingBottom: 8, marginBottom: 2, gap: 4, borderBottomWidth: 1 },
});
