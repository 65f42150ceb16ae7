import type { LabelCollection } from '@notebook/client';
import { noteLimits, type Label, type Tag } from '@notebook/model';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Dot, Row, Sheet, TextField } from '@/ui';
import { useWorkspace } from './client';

/** Typing narrows the rest down. */
const mostSuggestions = 50;

interface LabelPickerProps {
  collection: LabelCollection;
  /** Those that are ticked. */
  ids: string[];
  /** Opened to add one, so the keyboard comes up. */
  adding?: boolean;
  onAdd(id: string): void;
  onRemove(id: string): void;
  onClose(): void;
}

/** Labels of one kind: the ticked ones first, then earlier ones as suggestions. Adding one closes it. */
export const LabelPicker = observer(function LabelPicker({
  collection,
  ids,
  adding,
  onAdd,
  onRemove,
  onClose,
}: LabelPickerProps): ReactNode {
  const { t } = useTranslation();
  const store = useWorkspace()[collection];
  // Ordered as on opening, so that an unticked row stays under the thumb.
  const [firstIds] = useState(ids);
  const [name, setName] = useState('');
  const suggestions = store.suggest(name);
  const rows = [
    ...suggestions.filter(({ id }) => firstIds.includes(id)),
    ...suggestions.filter(({ id }) => !firstIds.includes(id)).slice(0, mostSuggestions),
  ];
  const problem = store.nameProblem(name);
  // A note has one series, so choosing another takes its place.
  const full = collection !== 'series' && ids.length >= noteLimits[collection];

  function add({ id }: Label) {
    if (!ids.includes(id)) onAdd(id);
    onClose();
  }

  /** Enter takes "oracao" for "Oração". The row that adds a name takes it to the letter. */
  function submit() {
    if (problem === 'empty') onClose();
    else if (problem !== 'too-long' && !full) add(store.meantBy(name) ?? store.ensure(name));
  }

  return (
    <Sheet scroll={false} title={t(`editor.${collection}.title`)} onClose={onClose}>
      <View style={styles.field}>
        <TextField
          label={t(`editor.${collection}.field`)}
          hint={store.all.length === 0 ? t(`editor.${collection}.hint`) : undefined}
          error={full ? t('editor.labels.full', { limit: noteLimits[collection] }) : null}
          limit={store.nameLimit}
          value={name}
          autoFocus={adding}
          autoCapitalize={collection === 'speakers' ? 'words' : 'sentences'}
          autoComplete="off"
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setName}
          onSubmitEditing={submit}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.rows}>
        {rows.map((label) => {
          const selected = ids.includes(label.id);
          return (
            <Row
              key={label.id}
              role="checkbox"
              label={label.name}
              {...(collection === 'tags'
                ? { leading: <Dot color={(label as Tag).color} size={10} /> }
                : { icon: collection === 'series' ? Layers : Mic })}
              selected={selected}
              disabled={full && !selected}
              onPress={() => (selected ? onRemove(label.id) : add(label))}
            />
          );
        })}
        {problem === null && !full && (
          <Row
            icon={Plus}
            label={t('editor.labels.create', { name: name.trim() })}
            onPress={() => add(store.ensure(name))}
          />
        )}
      </ScrollView>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  field: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 },
  // A fixed height, so that the field stays put as the suggestions narrow.
  rows: { flexBasis: 216, flexShrink: 1 },
});
