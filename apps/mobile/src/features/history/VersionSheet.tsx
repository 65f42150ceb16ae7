import type { Note, NoteVersion } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useDateFormats } from '@/components/dateFormats';
import { useCopy } from '@/components/useCopy';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Segmented, Sheet, Text } from '@/ui';
import { Changes } from './Changes';

interface VersionSheetProps {
  version: NoteVersion;
  note: Note;
  onRestore(): void;
  onClose(): void;
}

const views = ['changes', 'text'] as const;

function wholeText({ title, body }: Note | NoteVersion): string {
  return title === '' ? body : `${title}\n\n${body}`;
}

export function VersionSheet({ version, note, onRestore, onClose }: VersionSheetProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const copyText = useCopy();
  const [view, setView] = useState<(typeof views)[number]>('changes');
  const [before, now] = [wholeText(version), wholeText(note)];
  const copy = () => copyText(before);
  return (
    <Sheet
      tall
      title={dates.moment(version.updatedAt)}
      onClose={onClose}
      footer={
        <>
          <Button label={t('sync.history.restore')} disabled={before === now} onPress={onRestore} />
          <Button variant="text" label={t('common.copy')} onPress={copy} />
        </>
      }
    >
      <Segmented
        label={t('sync.history.view')}
        options={views.map((value) => ({ value, label: t(`sync.history.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'changes' ? (
        <Changes before={before} after={now} />
      ) : (
        <Text selectable variant="writing">
          {before}
        </Text>
      )}
    </Sheet>
  );
}
