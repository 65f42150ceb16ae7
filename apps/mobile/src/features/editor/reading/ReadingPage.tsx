import type { NoteDraft } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { DrawnBlocks, FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, Text, useColors } from '@/ui';
import { useReferenceReading } from '../useReferenceReading';
import type { ReadingPlace } from './ReadingPlace';

interface ReadingPageProps extends Pick<
  ComponentProps<typeof FormattedText>,
  'onToggleItem' | 'onOpenPhoto'
> {
  draft: NoteDraft;
  place: ReadingPlace;
  roomBelow: number;
  /** Under the title. */
  children?: ReactNode;
}

const keepEveryMs = 250;

/** The note's title and text at the chosen size. It keeps the reader's place. */
export const ReadingPage = observer(function ReadingPage({
  draft,
  place,
  roomBelow,
  children,
  ...actions
}: ReadingPageProps): ReactNode {
  const { t } = useTranslation();
  const { device, ports } = useWorkspace();
  const borderColor = useColors().line;
  const reading = useReferenceReading(draft);
  const { title, body } = draft;
  const size = device.get('readingTextSize');
  const scroller = useRef<ScrollView>(null);
  const frame = useRef<View>(null);
  const content = useRef<View>(null);
  const isKeeping = useRef(false);

  useLayoutEffect(
    () =>
      place.attach({
        scroller: scroller.current!,
        frame: frame.current!,
        content: content.current!,
      }),
    [place],
  );
  useLayoutEffect(() => place.follow(body), [place, body]);

  function onLayout() {
    place.settle();
    keep();
  }

  function onScroll() {
    place.onScroll();
    keep();
  }

  function keep() {
    if (isKeeping.current) return;
    isKeeping.current = true;
    ports.clock.after(keepEveryMs, () => {
      isKeeping.current = false;
      device.set('readingPlace', { noteId: draft.id, position: place.position });
    });
  }

  return (
    <View ref={frame} testID="reading-page" onLayout={onLayout} style={styles.frame}>
      <ScrollView ref={scroller} tabIndex={0} scrollEventThrottle={16} onScroll={onScroll}>
        <View
          ref={content}
          onLayout={onLayout}
          style={[centeredColumn, { paddingBottom: roomBelow }]}
        >
          <View style={[styles.head, { borderColor }]}>
            <Text role="heading" variant="display">
              {title.trim() || t('common.untitled')}
            </Text>
            {children}
          </View>
          {body.trim() ? (
            <DrawnBlocks value={place.blocks}>
              <FormattedText text={body} {...reading} size={size} {...actions} />
            </DrawnBlocks>
          ) : (
            <Text color="muted">{t('editor.reading.empty')}</Text>
          )}
        </View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  head: { paddingTop: 16, paddingBottom: 8, marginBottom: 14, gap: 4, borderBottomWidth: 1 },
});
