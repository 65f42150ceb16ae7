import { createContext } from 'react';
import type { View } from 'react-native';

/** For a page that has to know where its text is: the view of each block, by its offset in the text. */
export const DrawnBlocks = createContext<Map<number, View> | null>(null);
