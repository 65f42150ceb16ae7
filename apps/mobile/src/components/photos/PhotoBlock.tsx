import type { SharedSource } from '@notebook/client';
import type { PhotoLine } from '@notebook/model';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { useNearScreen } from '@/platform/pictures/useNearScreen';
import { Text, Touchable, useColorStyles } from '@/ui';
import { photoBox } from './photoBox';
import { PhotoImage } from './PhotoImage';

interface PhotoBlockProps {
  photo: PhotoLine;
  from?: SharedSource;
  onPress(): void;
}

/** A photo among a note's lines. It has its room at once, and its file only near the screen. */
export function PhotoBlock({ photo, from, onPress }: PhotoBlockProps): ReactNode {
  const { t } = useTranslation();
  const { ground } = useColorStyles();
  const frame = useRef<View>(null);
  const isNear = useNearScreen(frame);
  return (
    <View style={styles.block}>
      <Touchable
        ref={frame}
        aria-label={photo.caption || t('photos.photo')}
        onPress={onPress}
        style={[styles.frame, ground.sunken, photoBox(photo)]}
      >
        {isNear && <PhotoImage id={photo.id} from={from} use="inline" />}
      </Touchable>
      {photo.caption !== '' && (
        <Text selectable variant="small" color="muted">
          {photo.caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: 6, gap: 4 },
  frame: { width: '100%', borderRadius: 10, overflow: 'hidden' },
});
