import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, TextField } from '@/ui';
import { useEffectEvent } from '@/ui/useEffectEvent';

interface CaptionFieldProps {
  caption: string;
  onSave(caption: string): void;
  onDone(): void;
}

/** Below its photo, which stays in sight. What was typed is saved however the field is left. */
export function CaptionField({ caption, onSave, onDone }: CaptionFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const save = useEffectEvent(() => typed !== undefined && onSave(typed));
  useEffect(() => () => void save(), []);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          autoFocus
          label={t('photos.caption')}
          enterKeyHint="done"
          value={typed ?? caption}
          onChangeText={setTyped}
          onSubmitEditing={onDone}
        />
      </View>
      <Button variant="text" label={t('common.done')} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    gap: 4,
    paddingTop: 8,
    paddingLeft: 12,
  },
  field: { flex: 1 },
});
