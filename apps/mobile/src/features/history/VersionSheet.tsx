import { wholeTextOf, type Note, type NoteVersion } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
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

export function VersionSheet({ version, note, onRestore, onClose }: VersionSheetProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const copyText = useCopy();
  const [view, setView] = useState<(typeof views)[number]>('changes');
  const [before, now] = [wholeTextOf(version), wholeTextOf(note)];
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
      {version.gathers !== undefined && (
        <Text variant="small" color="muted">
          {t('sync.history.gathered', { count: version.gathers })}
        </Text>
      )}
      <Segmented
        label={t('sync.history.view')}
        options={views.map((value) => ({ value, label: t(`sync.history.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'changes' ? (
        <Changes
          before={before}
          after={now}
          language={note.language}
          psalms={note.psalmNumbering}
        />
      ) : (
        <FormattedText
          text={before}
          language={note.language}
          psalmNumbering={note.psalmNumbering}
        />
      )}
    </Sheet>
  );
}
