import type { View } from 'react-native';

/** On phones a covered screen keeps its layout. */
export function keepHeightWhileHidden(_row: View): void {}
