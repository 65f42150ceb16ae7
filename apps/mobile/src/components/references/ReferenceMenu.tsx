import type { Reference } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Menu, type MenuItem } from '@/ui';
import { AddToListSheet } from './AddToListSheet';
import { useWorkspace } from '../client';
import { RelatedSheet, useShowNotes } from '../passages';
import { useCopy } from '../useCopy';
import { useReferenceLabel } from './useReferenceLabel';

interface ReferenceMenuProps {
  reference: Reference;
  items?: MenuItem[];
  onClose(): void;
}

export function ReferenceMenu({ reference, items = [], onClose }: ReferenceMenuProps): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const copy = useCopy();
  const passage = useReferenceLabel()(reference);
  const [step, setStep] = useState<'list' | 'related'>();
  const showNotes = useShowNotes();

  if (step === 'list') return <AddToListSheet reference={reference} onClose={onClose} />;
  if (step === 'related') return <RelatedSheet passage={reference} onClose={onClose} />;
  return (
    <Menu
      title={passage}
      onClose={onClose}
      items={[
        {
          icon: ArrowUpRight,
          label: t('common.open'),
          onPress: () => void bibleLinks.open(reference),
        },
        {
          icon: NotebookText,
          label: t('scripture.chip.notes'),
          onPress: () => showNotes(reference),
        },
        {
          icon: Waypoints,
          label: t('scripture.related.title'),
          leadsOn: true,
          onPress: () => setStep('related'),
        },
        {
          icon: ListPlus,
          label: t('scripture.chip.addToList'),
          leadsOn: true,
          onPress: () => setStep('list'),
        },
        {
          icon: Copy,
          label: t('common.copy'),
          onPress: () => copy(passage),
        },
        ...items,
      ]}
    />
  );
}
