import type { Reference } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Sheet } from '@/ui';
import { PassageChooser } from './PassageChooser';

interface ReferencePickerProps {
  /** One reference, or several when a list was typed. The picker then closes. */
  onPick(references: Reference[]): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function ReferencePicker({ onPick, onClose }: ReferencePickerProps): ReactNode {
  const { t } = useTranslation();
  const add = (references: Reference[]) => {
    onPick(references);
    onClose();
  };
  return (
    <Sheet tall scroll={false} title={t('scripture.picker.title')} onClose={onClose}>
      <PassageChooser autoFocus actions={[{ label: t('common.add'), onPress: add }]} />
    </Sheet>
  );
}
