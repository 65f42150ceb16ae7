import { createContext } from 'react';

/** Opens the note that a link leads to. Without it, a link is plain words. */
export const OpenLinkedNote = createContext<((id: string) => void) | null>(null);
