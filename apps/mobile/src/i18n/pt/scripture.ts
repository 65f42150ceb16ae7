import type { scripture as english } from '../en/scripture';
import type { Translation } from '../Translation';

export const scripture: Translation<typeof english> = {};
