import {
  admitReferences,
  listLimits,
  noteLimits,
  readReferenceList,
  referenceKey,
  type List,
  type Reference,
} from '@notebook/model';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePsalms, useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Row, Sheet, Text, TextField } from '@/ui';

// Room for a whole note to be pasted.
const longestPaste = noteLimits.body;

interface PasteSheetProps {
  list: List;
  /** Held by the caller, so that a stray tap outside the sheet does not lose it. */
  text: string;
  onChangeText(text: string): void;
  onAdd(references: Reference[]): void;
  onClose(): void;
}

/** Reads many references at once, and says what it will do with each before adding any. */
export function PasteSheet({
  list,
  text,
  onChangeText,
  onAdd,
  onClose,
}: PasteSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const psalms = usePsalms();
  const referenceLabel = useReferenceLabel();
  const { references, unread } = useMemo(
    () => readReferenceList(text.length > longestPaste ? '' : text, language, psalms),
    [text, language, psalms],
  );
  const [unticked, setUnticked] = useState<readonly string[]>([]);
  const isTicked = (reference: Reference) => !unticked.includes(referenceKey(reference));
  const wanted = references.filter(isTicked);
  const { fresh, present, overflow } = admitReferences(list.items, wanted);
  const listed = new Set([...fresh.map(referenceKey), ...unticked]);
  const offered = [...new Map(references.map((each) => [referenceKey(each), each]))].filter(
    ([key]) => listed.has(key),
  );
  const remarks = [
    present > 0 && t('lists.paste.present', { count: present }),
    overflow > 0 && t('lists.paste.overflow', { count: overflow, limit: listLimits.items }),
    references.length === 0 && unread.length > 0 && t('lists.paste.none'),
    unread.length > 0 && t('lists.paste.unread', { text: unread.join('; ') }),
  ].filter((remark) => remark !== false);

  function toggle(key: string) {
    setUnticked(
      unticked.includes(key) ? unticked.filter((each) => each !== key) : [...unticked, key],
    );
  }

  function add() {
    onAdd(wanted);
    if (overflow === 0) onChangeText('');
    onClose();
  }

  return (
    <Sheet
      title={t('lists.paste.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('lists.paste.add', { count: fresh.length })}
          disabled={fresh.length === 0}
          onPress={add}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        numberOfLines={5}
        autoCorrect={false}
        label={t('lists.paste.field')}
        placeholder={t('lists.paste.example')}
        hint={t('lists.paste.hint')}
        limit={longestPaste}
        value={text}
        onChangeText={onChangeText}
        style={{ maxHeight: 200 }}
      />
      <View aria-live="polite" style={{ gap: 8 }}>
        {remarks.map((remark) => (
          <Text key={remark} variant="small" color="muted" numberOfLines={4}>
            {remark}
          </Text>
        ))}
      </View>
      <View style={{ marginHorizontal: -16 }}>
        {offered.map(([key, reference]) => (
          <Row
            key={key}
            role="checkbox"
            label={referenceLabel(reference)}
            selected={isTicked(reference)}
            onPress={() => toggle(key)}
          />
        ))}
      </View>
    </Sheet>
  );
}
