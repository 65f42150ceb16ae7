import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  id: string;
  uri: string;
  fit: 'cover' | 'contain';
  /** Decoded at its own size, however small it is drawn. */
  whole: boolean;
}

/** Fills its parent. */
export function Picture({ id, uri, fit, whole }: PictureProps): ReactNode {
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      recyclingKey={id}
      // The library's own cache would outlast signing out.
      cachePolicy="none"
      contentFit={fit}
      allowDownscaling={!whole}
      style={StyleSheet.absoluteFill}
    />
  );
}
