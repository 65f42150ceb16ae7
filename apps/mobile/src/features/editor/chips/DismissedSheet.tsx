import type { NoteDraft } from '@notebook/client';
import { dismissedExcept, parseReferenceKey, referenceKey } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Sheet, Text } from '@/ui';

interface DismissedSheetProps {
  draft: NoteDraft;
  onClose(): void;
}

/** Takes "Not a reference" back, however long ago it was said. */
export const DismissedSheet = observer(function DismissedSheet({
  draft,
  onClose,
}: DismissedSheetProps): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const dismissed = draft.note.dismissedReferences.flatMap((key) => parseReferenceKey(key) ?? []);
  return (
    <Sheet title={t('scripture.dismissed.title')} onClose={onClose}>
      <Text variant="small" color="muted">
        {t(dismissed.length > 0 ? 'scripture.dismissed.hint' : 'scripture.dismissed.none')}
      </Text>
      {dismissed.map((reference) => {
        const passage = referenceLabel(reference);
        return (
          <View key={referenceKey(reference)} style={styles.row}>
            <Text style={styles.passage}>{passage}</Text>
            <Button
              variant="text"
              label={t('scripture.dismissed.restore')}
              aria-label={t('scripture.dismissed.restoreLabel', { passage })}
              onPress={() =>
                draft.update({ dismissedReferences: dismissedExcept(draft.note, [reference]) })
              }
            />
          </View>
        );
      })}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  passage: { flex: 1 },
});
