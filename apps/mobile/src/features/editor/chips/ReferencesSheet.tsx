import { referenceKey, type Reference } from '@notebook/model';
import BookMarked from 'lucide-react-native/icons/book-marked';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ReferenceChip } from '@/components/references/ReferenceChip';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Sheet, type MenuItem } from '@/ui';

interface ReferencesSheetProps {
  /** The main passage first. */
  references: Reference[];
  onMakeMain(reference: Reference): void;
  removalOf(reference: Reference): MenuItem;
  onClose(): void;
}

/** All of a note's references, behind "+12". */
export function ReferencesSheet({
  references,
  onMakeMain,
  removalOf,
  onClose,
}: ReferencesSheetProps): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  return (
    <Sheet scroll={false} title={t('editor.references.title')} onClose={onClose}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={references}
        keyExtractor={referenceKey}
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => {
          const passage = referenceLabel(item);
          const { label, onPress } = removalOf(item);
          return (
            <View style={styles.row}>
              <View style={styles.chip}>
                <ReferenceChip reference={item} quiet={index > 0} />
              </View>
              <IconButton
                icon={BookMarked}
                size={18}
                color={index === 0 ? 'reference' : 'muted'}
                selected={index === 0}
                label={`${t('editor.references.makeMain')}: ${passage}`}
                onPress={() => onMakeMain(item)}
              />
              <IconButton
                icon={X}
                size={18}
                color="muted"
                label={`${label}: ${passage}`}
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
  chip: { flex: 1 },
  row: { flexDirection: 'row' },
});
