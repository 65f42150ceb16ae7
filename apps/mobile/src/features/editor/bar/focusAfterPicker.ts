import { afterOverlayCloses } from '@/ui';
import type { Surface } from '../surface';

/** The picker holds the focus until it has gone. */
export function focusAfterPicker(surface: Surface): void {
  requestAnimationFrame(() => afterOverlayCloses(() => surface.focus()));
}
