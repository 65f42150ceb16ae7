import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { afterPaint } from '@/ui';
import { useEffectEvent } from '@/ui/useEffectEvent';
import { goTo, leaveFor } from './navigation';

/** Calls `open` for each tap, and returns the way to stop. */
type Listen = (open: (path: string) => void) => (() => void) | undefined;

/** Opens the place that a tapped notification names, from whatever screen is in front. */
export function useNotificationTaps(listen: Listen): void {
  const segments: string[] = useSegments();
  const hasScreen = segments.length > 0;
  const open = useEffectEvent((path: string) =>
    (segments.includes('(tabs)') ? goTo : leaveFor)(path),
  );
  const start = useEffectEvent(() => listen((path) => open(path)));
  useEffect(() => {
    if (!hasScreen) return;
    // The router would lose the tap that launched the app while it opens its first screen.
    let stop: ReturnType<Listen> = afterPaint(() => (stop = start()));
    return () => stop?.();
  }, [hasScreen]);
}
