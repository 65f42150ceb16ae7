export type MailPurpose = 'reset-password' | 'verify-email';

const hourInMs = 3_600_000;

export const mailLinkLifetimesMs: Record<MailPurpose, number> = {
  'reset-password': hourInMs,
  'verify-email': 72 * hourInMs,
};

/** The token rides in the fragment, which browsers send to no server and so to no log. */
export function mailLinkPath(purpose: MailPurpose, token: string): string {
  return `/${purpose}#token=${token}`;
}

export function tokenInFragment(fragment: string | undefined): string | null {
  return /^token=([\w-]+)/.exec(fragment ?? '')?.[1] ?? null;
}

/** The installed app's URL scheme. */
export const appScheme = 'biblestudynotebook';

/** The route at which a provider's web flow comes back to the app. */
export const providerReturnRoute = 'signing-in';
