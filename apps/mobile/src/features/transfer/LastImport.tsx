import FolderInput from 'lucide-react-native/icons/folder-input';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, Row, Section } from '@/ui';
import { useChooseFiles } from './useChooseFiles';

export const LastImport = observer(function LastImport(): ReactNode {
  const { t } = useTranslation();
  const { importer } = useWorkspace();
  const dates = useDateFormats();
  const [asking, setAsking] = useState(false);
  const { receipt, stopped } = importer;
  const chooseFiles = useChooseFiles(receipt?.fileNames[0]?.endsWith('/') ? 'folder' : 'files');
  if (!receipt) return null;

  const [name, ...others] = receipt.fileNames;
  const notes = stopped
    ? t('transfer.stopped.at', { arrived: stopped.arrived, count: stopped.total })
    : t('common.notes', { count: receipt.added.notes?.length ?? 0 });
  const canUndo = Object.values(receipt.added).some((added) => added.length > 0);
  const staying = receipt.recovered ? ` ${t('transfer.undo.recoveredStays')}` : '';
  return (
    <>
      <Section title={t('transfer.undo.last')}>
        <Row
          label={others.length > 0 ? `${name} +${others.length}` : `${name}`}
          detail={`${notes} · ${dates.moment(receipt.at)}`}
        />
        {stopped && (
          <Row
            icon={FolderInput}
            label={t('transfer.stopped.goOn')}
            detail={t('transfer.stopped.hint')}
            onPress={chooseFiles}
          />
        )}
        {canUndo && (
          <Row
            danger
            icon={Undo2}
            label={t('transfer.undo.action')}
            onPress={() => setAsking(true)}
          />
        )}
      </Section>
      {/* It asks, because weeks later the files may be gone, and these notes skip Recently deleted. */}
      {asking && (
        <Dialog
          title={t('transfer.undo.question')}
          message={t('transfer.undo.hint') + staying}
          actions={[
            {
              variant: 'danger',
              label: t('transfer.undo.confirm'),
              onPress: () => importer.undo(),
            },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
