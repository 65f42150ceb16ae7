const hosts =
  /^(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|([a-z\d-]+\.)+(push\.apple|notify\.windows)\.com)$/;

/** The server posts to a subscription's endpoint, so a user may name no other host. */
export function isPushService(endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { hostname } = new URL(endpoint);
  return hosts.test(hostname) && endpoint.startsWith(`https://${hostname}/`);
}
