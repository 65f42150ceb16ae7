import type { notebook as english } from '../en/notebook';
import type { Translation } from '../Translation';

export const notebook: Translation<typeof english> = {};
