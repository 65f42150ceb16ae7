import type { SharedSource } from '@notebook/client';
import ImageIcon from 'lucide-react-native/icons/image';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/platform/pictures/Picture';
import { Icon, Text } from '@/ui';
import { usePhoto } from './usePhoto';

interface PhotoImageProps {
  id: string;
  from?: SharedSource;
  /** A thumbnail is cropped and has no words. A zoomable one is decoded whole. */
  use: 'thumbnail' | 'inline' | 'zoomable';
}

/** Fills its parent, with the photo or with why it is not there. */
export const PhotoImage = observer(function PhotoImage({
  id,
  from,
  use,
}: PhotoImageProps): ReactNode {
  const { uri, notice } = usePhoto(id, from);
  return (
    <View style={styles.fill}>
      {uri && (
        <Picture
          id={id}
          uri={uri}
          fit={use === 'thumbnail' ? 'cover' : 'contain'}
          whole={use === 'zoomable'}
        />
      )}
      {notice && <Icon icon={ImageIcon} color="muted" />}
      {notice && use !== 'thumbnail' && (
        <Text variant="caption" color="muted" center style={styles.notice}>
          {notice}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    pointerEvents: 'none',
  },
  notice: { paddingHorizontal: 12, maxWidth: 320 },
});
