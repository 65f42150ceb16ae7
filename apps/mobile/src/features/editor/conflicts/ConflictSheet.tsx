import {
  plainPair,
  plainText,
  type ConflictChoice,
  type Language,
  type NoteConflict,
  type PsalmNumbering,
} from '@notebook/model';
import type { ReactNode } from 'react';
import { FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, Sheet, Text } from '@/ui';
import { Wording } from './Wording';

interface ConflictSheetProps {
  conflict: NoteConflict;
  language: Language;
  psalms: PsalmNumbering | undefined;
  /** How many more there are. */
  after: number;
  onChoose(choice: ConflictChoice): void;
  onClose(): void;
}

export function ConflictSheet({
  conflict,
  language,
  psalms,
  after,
  onChoose,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  const [first, second] = plainPair(conflict.forms[0], conflict.forms[1]);
  // Where the words are the same, it is their look that is chosen.
  const form = (side: 0 | 1, text: string, other: string) =>
    first === second ? (
      <FormattedText text={conflict.forms[side]} language={language} psalmNumbering={psalms} />
    ) : (
      <Wording text={text} other={other} />
    );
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
        {form(0, first, second || first)}
        <Button
          variant="secondary"
          label={t('sync.conflicts.keepThis')}
          onPress={() => onChoose(0)}
        />
      </Card>
      {second !== '' && (
        <Card>
          {form(1, second, first)}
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
