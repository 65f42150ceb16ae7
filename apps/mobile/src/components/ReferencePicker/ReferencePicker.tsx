import type { Reference } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Sheet } from '@/ui';
import { PassageChooser } from './PassageChooser';

interface ReferencePickerProps {
  /** One reference, or several when a list was typed. The picker then closes. */
  onPick(references: Reference[]): void;
  onClose(): void;
  /** It opens on this passage's chapter. */
  near?: Reference | null;
  /** On its button, in place of "Add". */
  action?: string;
  title?: string;
}

/** Open while it is mounted. */
export function ReferencePicker({
  onPick,
  onClose,
  near,
  action,
  title,
}: ReferencePickerProps): ReactNode {
  const { t } = useTranslation();
  const add = (references: Reference[]) => {
    onPick(references);
    onClose();
  };
  return (
    <Sheet tall scroll={false} title={title ?? t('scripture.picker.title')} onClose={onClose}>
      <PassageChooser
        autoFocus
        near={near}
        actions={[{ label: action ?? t('common.add'), onPress: add }]}
      />
    </Sheet>
  );
}
