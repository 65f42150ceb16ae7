import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { LabelList } from '@/components/labels/LabelList';
import { LabelNameDialog } from '@/components/labels/LabelNameDialog';
import { ManageLabelSheet } from '@/components/labels/ManageLabelSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState } from '@/ui';

export const LabelManager = observer(function LabelManager({
  collection,
}: {
  collection: 'tags' | 'speakers';
}): ReactNode {
  const { t } = useTranslation();
  const store = useWorkspace()[collection];
  const [adding, setAdding] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = store.all.find(({ id }) => id === chosenId);
  const addButton = (
    <Button
      variant="secondary"
      icon={Plus}
      label={t(`tools.${collection}.add`)}
      onPress={() => setAdding(true)}
    />
  );
  return (
    <>
      {store.all.length === 0 ? (
        <EmptyState
          icon={collection === 'tags' ? TagIcon : Mic}
          title={t(`tools.${collection}.empty`)}
          message={t(`tools.${collection}.explanation`)}
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <LabelList collection={collection} onChoose={({ id }) => setChosenId(id)} />
          <View style={styles.footer}>{addButton}</View>
        </>
      )}
      {adding && <LabelNameDialog collection={collection} onClose={() => setAdding(false)} />}
      {chosen && (
        <ManageLabelSheet
          collection={collection}
          label={chosen}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ footer: { padding: 16, paddingTop: 8 } });
