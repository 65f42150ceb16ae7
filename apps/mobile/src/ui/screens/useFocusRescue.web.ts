import { usePathname } from 'expo-router';
import { useEffect } from 'react';

// Time for the new screen to draw, and to focus a field of its own.
const settleMs = 200;

/** When the focused control goes away with its screen, focus moves to the next screen's heading. */
export function useFocusRescue(): void {
  const pathname = usePathname();
  useEffect(() => {
    const timer = setTimeout(() => {
      if (document.activeElement !== document.body) return;
      const headings = [...document.querySelectorAll<HTMLElement>('[role="heading"]')];
      const heading = headings.find(
        (each) => !each.closest('[aria-hidden="true"]') && each.offsetParent,
      );
      heading?.setAttribute('tabindex', '-1');
      heading?.focus({ preventScroll: true });
    }, settleMs);
    return () => clearTimeout(timer);
  }, [pathname]);
}
