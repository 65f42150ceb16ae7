import { psalmNumberings, type PsalmNumbering } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, Sheet } from '@/ui';

interface PsalmsChoiceProps {
  value: PsalmNumbering | undefined;
  onChange(numbering: PsalmNumbering): void;
  footer?: string;
}

/** Asked by an example, since few know their numbering by name. */
export function PsalmsChoice({ value, onChange, footer }: PsalmsChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('scripture.psalms.question')} footer={footer}>
      {psalmNumberings.map((numbering) => (
        <Row
          key={numbering}
          label={t(`scripture.psalms.${numbering}.label`)}
          detail={t(`scripture.psalms.${numbering}.detail`)}
          selected={numbering === value}
          onPress={() => onChange(numbering)}
        />
      ))}
    </Section>
  );
}

export function PsalmsMenu({
  onChange,
  onClose,
  ...choice
}: PsalmsChoiceProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  function choose(numbering: PsalmNumbering) {
    onChange(numbering);
    onClose();
  }
  return (
    <Sheet title={t('scripture.psalms.title')} onClose={onClose}>
      <PsalmsChoice {...choice} onChange={choose} />
    </Sheet>
  );
}
