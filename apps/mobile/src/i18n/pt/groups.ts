import type { groups as english } from '../en/groups';
import type { Translation } from '../Translation';

export const groups: Translation<typeof english> = {};
