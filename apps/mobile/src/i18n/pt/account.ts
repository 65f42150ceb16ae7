import type { account as english } from '../en/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof english> = {};
