import type { lists as english } from '../en/lists';
import type { Translation } from '../Translation';

export const lists: Translation<typeof english> = {};
