import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, Sheet, Text } from '@/ui';

const shortcuts = [
  ['newNote', 'Ctrl + Alt + N'],
  ['search', 'Ctrl + K'],
  ['next', 'Alt + ↓'],
  ['previous', 'Alt + ↑'],
  ['select', 'Shift + Enter'],
  ['bold', 'Ctrl + B'],
  ['italic', 'Ctrl + I'],
] as const;

export function ShortcutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('notebook.shortcuts.title')} onClose={onClose}>
      <Section footer={t('notebook.shortcuts.onMac')}>
        {shortcuts.map(([action, keys]) => (
          <Row
            key={action}
            label={t(`notebook.shortcuts.${action}`)}
            trailing={
              <Text variant="label" color="muted" style={{ paddingRight: 8 }}>
                {keys}
              </Text>
            }
          />
        ))}
      </Section>
    </Sheet>
  );
}
