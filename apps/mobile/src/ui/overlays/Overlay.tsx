import type { ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { dismissalMs } from '@/platform/dismissal';
import { useColors } from '../theme/appearance';
import { AboveKeyboard } from '../screens/keyboard';
import { useLayerIsCovered } from './layers';
import { QueuedModal } from './modalQueue';
import { useSingleTap } from '../taps/singleTaps';
import { ToastHost } from './Toast';
import { useBrowserBack } from './useBrowserBack';
import { useFocusReturn } from './useFocusReturn';

interface OverlayProps {
  label: string;
  onClose(): void;
  /** What Android's Back does in place of closing. */
  onBack?(): void;
  /** Places the content on the screen. */
  style: StyleProp<ViewStyle>;
  dim?: boolean;
  /** Set by a route that the navigator already presents above the page. */
  presented?: boolean;
  /** Keeps a toast clear of content that sits at the bottom of the screen. */
  toastAtTop?: boolean;
  children: ReactNode;
}

/** Holds focus, and closes on Escape, on Back and on a tap outside. Open while it is mounted. */
export function Overlay(props: OverlayProps): ReactNode {
  const overlay = <ShownOverlay {...props} />;
  return Platform.OS === 'ios' && !props.presented ? <QueuedModal>{overlay}</QueuedModal> : overlay;
}

function ShownOverlay({
  label,
  onClose,
  onBack = onClose,
  style,
  dim = true,
  presented,
  toastAtTop,
  children,
}: OverlayProps): ReactNode {
  const colors = useColors();
  const covered = useLayerIsCovered();
  useBrowserBack(covered || presented ? null : onClose);
  useFocusReturn();
  const tapOutside = useSingleTap(onClose);
  const content = (
    <View style={[styles.fill, dim && { backgroundColor: colors.scrim }]}>
      <AboveKeyboard style={styles.fill}>
        <View style={[styles.fill, style]}>
          {children}
          <ToastHost covered={covered} place={toastAtTop ? 'top' : 'bottom'} />
          {/* Last, so that focus starts on the content. */}
          <Pressable aria-hidden tabIndex={-1} onPress={tapOutside} style={styles.outside} />
        </View>
      </AboveKeyboard>
    </View>
  );
  // iOS presents one modal at a time, and a prompt may have to open over a presented route.
  if (presented && Platform.OS !== 'web') return content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={Platform.OS === 'android' ? onBack : onClose}
    >
      {content}
    </Modal>
  );
}

/** For opening the next overlay, or closing the one beneath: iOS can do neither in the same frame. */
export function afterOverlayCloses(run: () => void): void {
  if (Platform.OS === 'ios') setTimeout(run, dismissalMs);
  else run();
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
});
