import type { transfer as english } from '../en/transfer';
import type { Translation } from '../Translation';

export const transfer: Translation<typeof english> = {};
