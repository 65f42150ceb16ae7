import { useEffect } from 'react';

export function useWholeDisplay(): void {
  useEffect(() => {
    // An iPhone has no such call, and any browser refuses one that no tap led to, as after a reload.
    document.documentElement.requestFullscreen?.().catch(() => {});
    return () => void (document.fullscreenElement && document.exitFullscreen());
  }, []);
}
