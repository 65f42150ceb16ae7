import type { Timestamp } from '../calendar';
import type { NoteTheme } from '../notes';
import type { Preferences } from '../preferences';
import type { Language } from '../text';

export const identityProviders = ['apple', 'google'] as const;
export type IdentityProvider = (typeof identityProviders)[number];

export const signInMethods = ['password', ...identityProviders] as const;
export type SignInMethod = (typeof signInMethods)[number];

export interface Account {
  id: string;
  displayName: string;
  email: string | null;
  emailVerified: boolean;
  /** The language of mail, until the preferences name one. */
  locale: Language;
  providers: SignInMethod[];
  createdAt: Timestamp;
}

/** An account with a read-only view of its preferences document. */
export interface User extends Account {
  /** `auto` lets each device pick. */
  bibleAppId: string;
  customUrlTemplate: string | null;
  noteThemeDefault: NoteTheme;
  alertTime: string | null;
}

export interface Session {
  token: string;
  user: User;
}

export function userOf(account: Account, preferences: Partial<Preferences> = {}): User {
  return {
    ...account,
    locale: preferences.locale ?? account.locale,
    bibleAppId: preferences.bibleAppId ?? 'auto',
    customUrlTemplate: preferences.customUrlTemplate ?? null,
    noteThemeDefault: preferences.noteThemeDefault ?? 'auto',
    alertTime: preferences.alertTime ?? null,
  };
}
