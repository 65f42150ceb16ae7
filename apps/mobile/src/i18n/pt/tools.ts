import type { tools as english } from '../en/tools';
import type { Translation } from '../Translation';

export const tools: Translation<typeof english> = {};
