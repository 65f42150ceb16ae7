import type { RefObject } from 'react';
import type { View } from 'react-native';

/** By `KeyboardEvent.key`. */
export type KeyActions = Record<string, (() => void) | undefined>;

/** Hears keys while the overlay that holds `view` is on top. React Native has no hardware key events. */
export function useOverlayKeys(_view: RefObject<View | null>, _actions: KeyActions): void {}
