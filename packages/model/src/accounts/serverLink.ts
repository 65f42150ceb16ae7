export interface ServerLink {
  /** An HTTPS origin. */
  serverUrl: string;
  /** Where in the app it leads, if it is a link that a server or its users send. */
  route: string | null;
}

export type ServerLinkProblem = 'not-an-address' | 'not-https';

const longestMessage = 4000;
const sentRoutes = /^\/(join\/|groups\/|(sign-in|reset-password|verify-email)$)/;
// ASCII only: a phone's `URL` has no punycode, and another alphabet's letters can pass for these.
const plainHost = /^([a-z\d-]+(\.[a-z\d-]+)+|\[[a-f\d:]+\])$/i;

/** Reads a server's address as people type it, or a link to it, also within a message. */
export function readServerLink(typed: string): ServerLink | ServerLinkProblem {
  if (typed.length > longestMessage) return 'not-an-address';
  // The last one, since a group's name comes before it in an invitation.
  const address = typed.match(/https?:\/\/\S+/gi)?.at(-1) ?? `https://${typed.trim()}`;
  const url = parseUrl(address.replace(/[.,;!?)>"'”»]{1,5}$/, ''));
  if (!url || url.username || url.password) return 'not-an-address';
  if (url.protocol !== 'https:') return 'not-https';
  if (!plainHost.test(url.hostname)) return 'not-an-address';
  return {
    serverUrl: url.origin.toLowerCase(),
    route: sentRoutes.test(url.pathname) ? url.pathname + url.search + url.hash : null,
  };
}

export function isSameServer(one: string | null, other: string | null): boolean {
  const [first, second] = [one, other].map((url) => parseUrl(url ?? '')?.origin.toLowerCase());
  return first !== undefined && first === second;
}

/** As people are shown it. */
export function hostOf(serverUrl: string): string {
  return serverUrl.replace(/^\w+:\/\//, '');
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
