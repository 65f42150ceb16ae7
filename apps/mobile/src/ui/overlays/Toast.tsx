import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../announce';
import { AppearanceProvider, useAppearance } from '../theme/appearance';
import { Button } from '../controls/Button';
import { palettes } from '../theme/colors';
import { LayersProvider, useHasOverlay } from './layers';
import { Text } from '../Text';
import { useTextScale } from '../theme/textScale';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  durationMs?: number;
}

const ShowContext = createContext<(toast: Toast | null) => void>(() => {});
const ButtonCountContext = createContext<(change: (count: number) => number) => void>(() => {});
const ShownContext = createContext<Toast | null>(null);

export function useToast(): (toast: Toast) => void {
  return useContext(ShowContext);
}

/** Keeps toasts above a floating button while it is in sight. */
export function useToastsAbove(inSight: boolean): void {
  const setCount = useContext(ButtonCountContext);
  useEffect(() => {
    if (!inSight) return;
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [inSight, setCount]);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <LayersProvider>
      <Toasts>{children}</Toasts>
    </LayersProvider>
  );
}

function Toasts({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [buttonCount, setButtonCount] = useState(0);
  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? 5000);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowContext value={setToast}>
      <ShownContext value={toast}>
        <ButtonCountContext value={setButtonCount}>{children}</ButtonCountContext>
        <ToastHost covered={useHasOverlay()} place={buttonCount > 0 ? 'aboveButton' : 'bottom'} />
      </ShownContext>
    </ShowContext>
  );
}

interface ToastHostProps {
  covered: boolean;
  place: 'top' | 'bottom' | 'aboveButton';
}

/** A modal covers the whole app, so each has a host, and the topmost one shows the toast. */
export function ToastHost({ covered, place }: ToastHostProps): ReactNode {
  const toast = useContext(ShownContext);
  const { top, bottom } = useSafeAreaInsets();
  // What the toast has to clear grows with its text.
  const growth = 40 * (useTextScale() - 1);
  const places = {
    top: { top: top + 12 },
    bottom: { bottom: bottom + 72 + growth },
    aboveButton: { bottom: bottom + 144 + growth },
  };
  return (
    <View aria-live="polite" style={[styles.host, places[place]]}>
      {toast && !covered && <ToastBar toast={toast} />}
    </View>
  );
}

function ToastBar({ toast: { message, action } }: { toast: Toast }): ReactNode {
  const show = useContext(ShowContext);
  const inverse = useAppearance() === 'dark' ? 'light' : 'dark';
  const act = useCallback(() => {
    show(null);
    action?.onPress();
  }, [action, show]);
  return (
    <AppearanceProvider value={inverse}>
      <View style={[styles.bar, { backgroundColor: palettes[inverse].sunken }]}>
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="text" label={action.label} onPress={act} />}
      </View>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 440,
    minHeight: 48,
    paddingLeft: 16,
    paddingRight: 8,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: 12 },
});
