import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecycledList } from '@/components/RecycledList';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import {
  afterOverlayCloses,
  Button,
  centeredColumn,
  Dialog,
  Divider,
  EmptyState,
  Row,
  Screen,
  Sheet,
  Text,
  useToast,
} from '@/ui';
import { useDeletedItems, type DeletedItem } from './useDeletedItems';

export const RecentlyDeletedScreen = observer(function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useDeletedItems();
  const toast = useToast();
  const [shown, setShown] = useState<DeletedItem | null>(null);
  const [erasing, setErasing] = useState<DeletedItem[] | null>(null);

  function restore(item: DeletedItem) {
    item.restore();
    setShown(null);
    toast({ message: t('sync.trash.restored') });
  }

  function erase(chosen: DeletedItem[]) {
    chosen.forEach((item) => item.erase());
    setErasing(null);
    afterOverlayCloses(() => setShown(null));
  }

  const areNotes = erasing?.every(({ note }) => note);
  const question = erasing && (
    <Dialog
      title={t(`sync.trash.${areNotes ? 'eraseTitle' : 'eraseItems'}`, { count: erasing.length })}
      message={t('sync.trash.eraseMessage')}
      actions={[{ label: t('sync.trash.erase'), variant: 'danger', onPress: () => erase(erasing) }]}
      onClose={() => setErasing(null)}
    />
  );

  return (
    <Screen>
      <View style={styles.column}>
        <DetailHeader title={t('sync.trash.title')} parent="/notes" />
        {items.length === 0 ? (
          <EmptyState
            icon={Trash}
            title={t('sync.trash.empty')}
            message={t('sync.trash.explanation')}
          />
        ) : (
          <RecycledList
            data={items}
            keyExtractor={(item) => item.key}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <View style={styles.header}>
                <Text variant="small" color="muted" style={styles.explanation}>
                  {t('sync.trash.explanation')}
                </Text>
                <Button
                  variant="dangerText"
                  label={t('sync.trash.eraseAll')}
                  onPress={() => setErasing(items)}
                />
              </View>
            }
            renderItem={({ item }) => (
              <Row
                label={item.title}
                detail={item.detail()}
                onPress={() => setShown(item)}
                trailing={
                  <Button
                    variant="text"
                    label={t('sync.trash.restore')}
                    aria-label={t('sync.trash.restoreNote', { title: item.title })}
                    onPress={() => restore(item)}
                  />
                }
              />
            )}
          />
        )}
      </View>
      {shown ? (
        <Sheet
          title={shown.title}
          onClose={() => setShown(null)}
          footer={
            <>
              <Button label={t('sync.trash.restore')} onPress={() => restore(shown)} />
              <Button
                variant="dangerText"
                label={t('sync.trash.erase')}
                onPress={() => setErasing([shown])}
              />
            </>
          }
        >
          {shown.note ? (
            <FormattedText
              text={shown.note.body}
              language={shown.note.language}
              psalmNumbering={shown.note.psalmNumbering}
            />
          ) : (
            <Text color="muted">{shown.detail()}</Text>
          )}
          {question}
        </Sheet>
      ) : (
        question
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  column: { ...centeredColumn, flex: 1, paddingHorizontal: 0 },
  list: { paddingBottom: 48 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 8,
    paddingBottom: 8,
  },
  explanation: { flexGrow: 1, flexBasis: 180 },
});
