import { plainPair, plainText, type ConflictChoice, type NoteConflict } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, Sheet, Text } from '@/ui';
import { Wording } from './Wording';

interface ConflictSheetProps {
  conflict: NoteConflict;
  /** How many more there are. */
  after: number;
  onChoose(choice: ConflictChoice): void;
  onClose(): void;
}

export function ConflictSheet({
  conflict,
  after,
  onChoose,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  const [first, second] = plainPair(conflict.forms[0], conflict.forms[1]);
  const footer =
    conflict.kind === 'deleted' ? (
      <Button variant="dangerText" label={t('sync.conflicts.delete')} onPress={() => onChoose(1)} />
    ) : (
      <Button label={t('sync.conflicts.keepBoth')} onPress={() => onChoose('both')} />
    );
  return (
    <Sheet title={t('sync.conflicts.title')} onClose={onClose} footer={footer}>
      <Text color="muted">{t(`sync.conflicts.kind.${conflict.kind}`)}</Text>
      <Card>
        <Wording text={first} other={second || first} />
        <Button
          variant="secondary"
          label={t('sync.conflicts.keepThis')}
          onPress={() => onChoose(0)}
        />
      </Card>
      {second !== '' && (
        <Card>
          <Wording text={second} other={first} />
          <Button
            variant="secondary"
            label={t('sync.conflicts.keepThat')}
            onPress={() => onChoose(1)}
          />
        </Card>
      )}
      {conflict.kind === 'joined' && (
        <>
          <Text color="muted">{t('sync.conflicts.together')}</Text>
          <Text variant="writing">{plainText(conflict.text)}</Text>
        </>
      )}
      {after > 0 && (
        <Text variant="caption" color="muted" center>
          {t('sync.conflicts.after', { count: after })}
        </Text>
      )}
    </Sheet>
  );
}
