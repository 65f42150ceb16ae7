import type { MarkdownBlock } from '@notebook/model';
import { createContext, type ReactNode } from 'react';

/** Draws some of a text's lines in its own way, and returns null for the rest. */
export const BlockOverride = createContext<((block: MarkdownBlock) => ReactNode) | null>(null);
