import type { SharedSource } from '@notebook/client';
import type { PhotoLine } from '@notebook/model';
import { useLayoutEffect, useState, type ReactNode, type WheelEvent } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { PhotoImage } from '../PhotoImage';
import { PhotoGestures, type Stage } from './PhotoGestures';

interface PhotoPagesProps {
  photos: readonly PhotoLine[];
  index: number;
  from?: SharedSource;
  turnPage: Stage['turnPage'];
}

/** One photo, with its neighbours ready at either side. */
export function PhotoPages({ photos, index, from, turnPage }: PhotoPagesProps): ReactNode {
  const { t } = useTranslation();
  const [gestures] = useState(() => new PhotoGestures());
  const [screen, setScreen] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const photo = photos[index]!;
  const stage = { photo, screen, turnPage };
  useLayoutEffect(() => gestures.reset(), [gestures, index, photo.id, screen.width]);

  const pointOf = ({ pageX, pageY }: { pageX: number; pageY: number }) => ({
    x: pageX - screen.x - screen.width / 2,
    y: pageY - screen.y - screen.height / 2,
  });
  const fingersOf = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.touches.map(pointOf);
  const release = (event: GestureResponderEvent) =>
    gestures.release(event.nativeEvent.timestamp, stage);
  const mouse = {
    onWheel: (event: WheelEvent) =>
      gestures.zoomBy(Math.exp(-event.deltaY / 300), pointOf(event), stage),
  };
  const zoomed = {
    transform: [...gestures.shift.getTranslateTransform(), { scale: gestures.scale }],
  };

  return (
    <View
      role="img"
      aria-label={photo.caption || t('photos.photo')}
      onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => gestures.press(fingersOf(event))}
      onResponderMove={(event) => gestures.move(fingersOf(event), stage)}
      onResponderRelease={release}
      onResponderTerminate={release}
      {...mouse}
      style={[styles.stage, inBrowser]}
    >
      <Animated.View style={[styles.row, { transform: [{ translateX: gestures.swipe }] }]}>
        {[index - 1, index, index + 1].map(
          (at) =>
            photos[at] && (
              <Animated.View
                key={at}
                testID={at === index ? 'shown-photo' : undefined}
                style={[styles.page, { left: `${(at - index) * 100}%` }, at === index && zoomed]}
              >
                <PhotoImage id={photos[at].id} from={from} use="zoomable" />
              </Animated.View>
            ),
        )}
      </Animated.View>
    </View>
  );
}

/** Or it would zoom and scroll the page as well. */
const inBrowser: object = { touchAction: 'none', userSelect: 'none' };

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  row: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0, width: '100%' },
});
