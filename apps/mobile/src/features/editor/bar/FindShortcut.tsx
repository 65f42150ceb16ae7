import { useShortcut } from '@/ui';

/** The browser's own search would see only the lines near the screen. */
export function FindShortcut({ onFind }: { onFind(): void }): null {
  useShortcut({ code: 'KeyF', mod: true }, onFind);
  return null;
}
