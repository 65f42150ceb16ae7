export interface Shortcut {
  /** A `KeyboardEvent.code`, such as `KeyN`: on a Mac, Option changes the character. */
  code: string;
  /** Control, or Command on a Mac. */
  mod?: boolean;
  alt?: boolean;
}

/** Keyboard shortcuts are for the web app; React Native has no hardware key events. */
export const hasShortcuts: boolean = false;

export function useShortcut(_shortcut: Shortcut, _run: () => void): void {}
