import type { SharedSource } from '@notebook/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { useColorStyles } from '@/ui';
import { PhotoImage } from './PhotoImage';

export function PhotoThumbnail({ id, from }: { id: string; from?: SharedSource }): ReactNode {
  const { t } = useTranslation();
  const { ground } = useColorStyles();
  return (
    <View role="img" aria-label={t('photos.photo')} style={[styles.square, ground.sunken]}>
      <PhotoImage id={id} from={from} use="thumbnail" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 52, height: 52, borderRadius: 8, overflow: 'hidden' },
});
