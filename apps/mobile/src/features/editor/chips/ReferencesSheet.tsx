import { referenceKey, referenceLabel, type Reference } from '@notebook/model';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ReferenceChip } from '@/components/ReferenceChip';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Sheet, type MenuItem } from '@/ui';

interface ReferencesSheetProps {
  references: Reference[];
  removalOf(reference: Reference): MenuItem;
  onClose(): void;
}

/** All of a note's references, behind "+12". */
export function ReferencesSheet({
  references,
  removalOf,
  onClose,
}: ReferencesSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet scroll={false} title={t('editor.references.title')} onClose={onClose}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={references}
        keyExtractor={referenceKey}
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => {
          const { label, onPress } = removalOf(item);
          return (
            <View style={styles.row}>
              <View style={styles.chip}>
                <ReferenceChip reference={item} />
              </View>
              <IconButton
                icon={X}
                size={18}
                color="muted"
                label={`${label}: ${referenceLabel(item, language)}`}
                onPress={onPress}
              />
            </View>
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingLeft: 16, paddingRight: 8, paddingBottom: 12 },
  chip: { flexShrink: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
