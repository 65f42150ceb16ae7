import type { SharedSource } from '@notebook/client';
import type { PhotoLine } from '@notebook/model';
import { StatusBar } from 'expo-status-bar';
import Captions from 'lucide-react-native/icons/captions';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n/useTranslation';
import { shareFile } from '@/platform/otherApps/shareSheet';
import { AppearanceProvider, IconButton, Overlay, palettes, Text, useToast } from '@/ui';
import { useWorkspace } from '../../client';
import { CaptionField } from './CaptionField';
import { PhotoPages } from './PhotoPages';

/** Each is given the photo's place among the note's photos. */
export interface PhotoEdits {
  caption(index: number, caption: string): void;
  rotate(index: number): void;
  remove(index: number): void;
}

interface PhotoViewerProps {
  photos: readonly PhotoLine[];
  first: number;
  from?: SharedSource;
  /** Only for one's own note. */
  edits?: PhotoEdits;
  onClose(): void;
}

const stepOfKey: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

/** A note's photos on the whole screen. Open while it is mounted, and until the last is removed. */
export function PhotoViewer({ photos, first, from, edits, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [chosen, setChosen] = useState(first);
  const [isCaptioning, setCaptioning] = useState(false);
  const index = Math.min(chosen, photos.length - 1);
  const photo = photos[index];
  useEffect(() => void (photo || onClose()), [photo, onClose]);
  if (!photo) return null;

  function turnPage(step: number) {
    if (photos[index + step]) setChosen(index + step);
    return photos[index + step] !== undefined;
  }

  async function save(id: string) {
    const bytes = await workspace.photos.read(id, from).catch(() => undefined);
    if (!bytes) return toast({ message: t('photos.notHere') });
    await shareFile({ name: `${id}.jpg`, mimeType: 'image/jpeg', content: [bytes] }).catch(() =>
      toast({ message: t('transfer.sent.failed') }),
    );
  }

  const keys = { onKeyDown: ({ key }: KeyboardEvent) => turnPage(stepOfKey[key] ?? 0) };
  const sides = { paddingLeft: left + 4, paddingRight: right + 4 };
  const pageButton = (step: -1 | 1) => (
    <IconButton
      icon={step < 0 ? ChevronLeft : ChevronRight}
      label={t(step < 0 ? 'photos.previous' : 'photos.next')}
      series="photo-pages"
      disabled={!photos[index + step]}
      onPress={() => turnPage(step)}
    />
  );

  return (
    <Overlay label={t('photos.viewer')} onClose={onClose} style={styles.ground}>
      <StatusBar style="light" />
      <AppearanceProvider value="dark">
        <View {...keys} tabIndex={-1} style={styles.fill}>
          <View style={[styles.bar, sides, { paddingTop: top + 4 }]}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            {photos.length > 1 && (
              <View style={styles.pages}>
                {pageButton(-1)}
                <Text aria-live="polite" variant="small">
                  {t('photos.place', { place: index + 1, count: photos.length })}
                </Text>
                {pageButton(1)}
              </View>
            )}
            <IconButton
              icon={Download}
              label={t('photos.save')}
              onPress={() => void save(photo.id)}
            />
          </View>
          <PhotoPages photos={photos} index={index} from={from} turnPage={turnPage} />
          <View style={[sides, { paddingBottom: bottom + 8 }]}>
            {isCaptioning && (
              <CaptionField
                key={index}
                caption={photo.caption}
                onSave={(caption) => edits?.caption(index, caption)}
                onDone={() => setCaptioning(false)}
              />
            )}
            {!isCaptioning && photo.caption !== '' && (
              <Text center numberOfLines={4} style={styles.caption}>
                {photo.caption}
              </Text>
            )}
            {edits && !isCaptioning && (
              <View style={styles.edits}>
                <IconButton
                  icon={Captions}
                  label={t('photos.caption')}
                  onPress={() => setCaptioning(true)}
                />
                <IconButton
                  icon={RotateCw}
                  label={t('photos.rotate')}
                  series="photo-rotate"
                  onPress={() => edits.rotate(index)}
                />
                <IconButton
                  icon={Trash2}
                  label={t('photos.remove')}
                  onPress={() => edits.remove(index)}
                />
              </View>
            )}
          </View>
        </View>
      </AppearanceProvider>
    </Overlay>
  );
}

const row = { flexDirection: 'row', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  ground: { backgroundColor: palettes.dark.background },
  fill: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  bar: { ...row, justifyContent: 'space-between', paddingBottom: 4 },
  pages: { ...row, gap: 4 },
  caption: { padding: 12, paddingBottom: 4 },
  edits: { ...row, justifyContent: 'center', gap: 40, paddingTop: 8 },
});
