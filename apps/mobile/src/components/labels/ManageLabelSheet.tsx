import type { LabelCollection } from '@notebook/client';
import type { Label, Tag } from '@notebook/model';
import Layers from 'lucide-react-native/icons/layers';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, Sheet, useToast } from '@/ui';
import { LabelList } from './LabelList';
import { LabelNameDialog } from './LabelNameDialog';
import { TagColors } from './TagColors';
import { useSeriesFromTag } from './useSeriesFromTag';

interface ManageLabelSheetProps {
  collection: LabelCollection;
  label: Label | Tag;
  onDeleted?(): void;
  onClose(): void;
}

export const ManageLabelSheet = observer(function ManageLabelSheet({
  collection,
  label,
  onDeleted,
  onClose,
}: ManageLabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const store = workspace[collection];
  const toast = useToast();
  const makeSeries = useSeriesFromTag();
  const [step, setStep] = useState<'choose' | 'rename' | 'merge'>('choose');
  const { id, name } = label;
  const count = workspace.noteIndex.countsByLabel(collection).get(id) ?? 0;

  function finish(message: string, undo: () => void) {
    onClose();
    toast({ message, action: { label: t('common.undo'), onPress: undo } });
  }

  function remove() {
    onDeleted?.();
    finish(t('tools.deleted', { name }), store.remove(id));
  }

  if (step === 'merge') {
    const merge = (into: Label) =>
      finish(t('tools.merged', { name, into: into.name }), store.merge(id, into.id));
    return (
      <Sheet
        tall
        scroll={false}
        title={t('tools.mergeTitle', { name })}
        onBack={() => setStep('choose')}
        onClose={onClose}
      >
        <LabelList collection={collection} except={label} onChoose={merge} />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {'color' in label && <TagColors tag={label} />}
      <Section footer={count > 0 ? t('tools.deleteDetail', { count }) : undefined}>
        <Row icon={Pencil} label={t('common.rename')} onPress={() => setStep('rename')} />
        {store.all.length > 1 && (
          <Row icon={Merge} label={t('tools.merge')} onPress={() => setStep('merge')} />
        )}
        {collection === 'tags' && count > 0 && (
          <Row
            icon={Layers}
            label={t('notebook.series.ofTag')}
            onPress={() => {
              onClose();
              void makeSeries(label);
            }}
          />
        )}
        <Row danger icon={Trash} label={t('common.delete')} onPress={remove} />
      </Section>
      {step === 'rename' && (
        <LabelNameDialog collection={collection} label={label} onClose={() => setStep('choose')} />
      )}
    </Sheet>
  );
});
