import { referenceKey, type Reference } from '@notebook/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ReferenceChip } from '@/components/ReferenceChip';
import { Button, Sheet, type MenuItem } from '@/ui';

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
  return (
    <Sheet scroll={false} title={t('editor.references.title')} onClose={onClose}>
      <FlatList
        data={references}
        keyExtractor={referenceKey}
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => {
          const { label, onPress } = removalOf(item);
          return (
            <View style={styles.row}>
              <ReferenceChip reference={item} />
              <Button variant="text" label={label} onPress={onPress} />
            </View>
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingLeft: 16, paddingRight: 8, paddingBottom: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
