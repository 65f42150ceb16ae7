import type { reading as english } from '../en/reading';
import type { Translation } from '../Translation';

export const reading: Translation<typeof english> = { alert: { title: 'Tu lectura diaria' } };
