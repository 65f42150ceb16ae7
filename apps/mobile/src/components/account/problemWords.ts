import { isServerDown, RefusedError, UnreachableError } from '@notebook/client';
import { accountRefusals, type AccountRefusal } from '@notebook/model';
import type { TFunction } from 'i18next';

const otherCodes = [
  'unauthorized',
  'rate-limited',
  'other-account',
  'account-remade',
  'unstored-work',
] as const;
const wordedCodes = [...(Object.keys(accountRefusals) as AccountRefusal[]), ...otherCodes];

export function refusalCodeOf(error: unknown): string | null {
  return error instanceof RefusedError ? error.code : null;
}

/** What to tell the user about a failed account call. */
export function problemWords(error: unknown, t: TFunction): string {
  const code = wordedCodes.find((worded) => worded === refusalCodeOf(error));
  if (code) return t(`account.problems.${code}`);
  if (isServerDown(error)) return t('account.problems.serverDown');
  const unreachable = error instanceof UnreachableError;
  return t(unreachable ? 'account.problems.unreachable' : 'account.problems.failed');
}
