import type { LabelCollection } from '@notebook/client';
import type { Label, Tag } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { RecycledList } from '@/components/RecycledList';
import { useTranslation } from '@/i18n/useTranslation';
import { Divider, Dot, Row, SearchField, Text } from '@/ui';

interface LabelListProps {
  collection: LabelCollection;
  except?: Label;
  onChoose(label: Label): void;
}

export const searchableFrom = 10;

/** Labels of one kind, each with its number of notes. */
export const LabelList = observer(function LabelList({
  collection,
  except,
  onChoose,
}: LabelListProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [typed, setTyped] = useState('');
  const store = workspace[collection];
  const counts = workspace.noteIndex.countsByLabel(collection);
  const labels: (Label | Tag)[] = store.suggest(typed).filter(({ id }) => id !== except?.id);
  return (
    <View style={styles.list}>
      {(store.all.length >= searchableFrom || typed !== '') && (
        <View style={styles.search}>
          <SearchField label={t('tools.search')} value={typed} onChangeText={setTyped} />
        </View>
      )}
      <RecycledList
        data={labels}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text variant="small" color="muted" style={styles.search}>
            {t('tools.noMatch')}
          </Text>
        }
        renderItem={({ item: label }) => (
          <Row
            chevron
            leading={'color' in label && <Dot size={12} color={label.color} />}
            label={label.name}
            detail={t('common.notes', { count: counts.get(label.id) ?? 0 })}
            onPress={() => onChoose(label)}
          />
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { paddingHorizontal: 16, paddingVertical: 4 },
});
