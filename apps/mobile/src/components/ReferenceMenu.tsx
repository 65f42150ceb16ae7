import { referenceKey, referenceLabel, type Reference } from '@notebook/model';
import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Menu, useWide, type MenuItem } from '@/ui';
import { AddToListSheet } from './AddToListSheet';
import { useWorkspace } from './client';
import { goTo, useOpenNoteId } from './navigation';
import { useCopy } from './useCopy';
import { useLanguage } from './useLanguage';

interface ReferenceMenuProps {
  reference: Reference;
  items?: MenuItem[];
  onClose(): void;
}

export function ReferenceMenu({ reference, items = [], onClose }: ReferenceMenuProps): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks, device } = useWorkspace();
  const copy = useCopy();
  const passage = referenceLabel(reference, useLanguage());
  const [choosingList, setChoosingList] = useState(false);
  const wide = useWide();
  const noteIsOpen = useOpenNoteId() !== undefined;

  function showNotes() {
    const key = referenceKey(reference);
    if (!wide || !noteIsOpen) return goTo(`/notes?passage=${encodeURIComponent(key)}`);
    // On a tablet they appear beside the note, which stays open.
    device.set('columnsCollapsed', false);
    router.setParams({ passage: key });
  }

  if (choosingList) return <AddToListSheet reference={reference} onClose={onClose} />;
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
          onPress: showNotes,
        },
        {
          icon: ListPlus,
          label: t('scripture.chip.addToList'),
          leadsOn: true,
          onPress: () => setChoosingList(true),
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
