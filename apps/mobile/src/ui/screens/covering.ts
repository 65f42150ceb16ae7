import type { View, ViewStyle } from 'react-native';

export const unseen: ViewStyle = { opacity: 0, pointerEvents: 'none' };

export function dropSelectionIn(_view: View): void {}
