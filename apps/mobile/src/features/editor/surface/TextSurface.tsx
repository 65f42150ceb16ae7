import type { ReferenceReading } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PortalHost } from 'react-native-teleport';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppearance } from '@/ui';
import type { Surface } from './bridge/Surface';
import { filling, useSharedEditor } from './EditorHost';

interface TextSurfaceProps extends PropsWithChildren {
  surface: Surface;
  reading: ReferenceReading;
}

/** Where a note's text is written. It fills the room that is left and scrolls by itself. `children` lie over it. */
export const TextSurface = observer(function TextSurface({
  surface,
  reading,
  children,
}: TextSurfaceProps): ReactNode {
  const { t } = useTranslation();
  const editor = useSharedEditor();
  const name = useId();
  const [label, placeholder] = [t('editor.body'), t('editor.bodyHint')];
  const photoLabel = t('photos.photo');
  const appearance = useAppearance();
  const textScale = useWindowDimensions().fontScale;
  const showMarks = useWorkspace().device.get('showMarks');

  useLayoutEffect(
    () =>
      surface.configure({
        label,
        placeholder,
        photoLabel,
        appearance,
        textScale,
        showMarks,
        reading,
      }),
    [surface, label, placeholder, photoLabel, appearance, textScale, showMarks, reading],
  );
  useLayoutEffect(() => editor.add({ name, surface }), [editor, name, surface]);

  return (
    <View style={styles.room}>
      <PortalHost name={name} style={filling} />
      {children}
    </View>
  );
});

const styles = StyleSheet.create({ room: { flex: 1, minHeight: 112 } });
