import type { themes as english } from '../en/themes';
import type { Translation } from '../Translation';

export const themes: Translation<typeof english> = {};
