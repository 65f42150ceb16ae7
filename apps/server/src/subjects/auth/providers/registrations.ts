import type { IdentityProvider } from '@notebook/model';
import { SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import type { ProviderSettings } from '../../../foundations/settings/providerSettings';

/** What this server is to one provider, and that provider's quirks. */
export interface Registration {
  issuer: string;
  /** Other spellings of the issuer that its tokens use. */
  issuerAliases: string[];
  clientIds: string[];
  /** Set where the web flow is. */
  webClientId?: string;
  authorizeParameters: Record<string, string>;
  clientSecret(clientId: string): Promise<string>;
}

/** Each is null where the server is not set up for it. */
export const registrations: Record<
  IdentityProvider,
  (settings: ProviderSettings) => Registration | null
> = {
  apple(settings) {
    const { APPLE_ISSUER: issuer, APPLE_BUNDLE_ID, APPLE_SERVICES_ID: webClientId } = settings;
    if (!APPLE_BUNDLE_ID) return null;
    return {
      issuer,
      issuerAliases: [],
      clientIds: [APPLE_BUNDLE_ID, ...(webClientId ? [webClientId] : [])],
      webClientId,
      // Apple gives the name and the email only to a form post.
      authorizeParameters: { scope: 'name email', response_mode: 'form_post' },
      clientSecret: (clientId) =>
        new SignJWT({ iss: settings.APPLE_TEAM_ID, sub: clientId, aud: issuer })
          .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
          .setIssuedAt()
          .setExpirationTime('5m')
          .sign(createPrivateKey(settings.APPLE_PRIVATE_KEY!)),
    };
  },

  google({ GOOGLE_ISSUER: issuer, GOOGLE_CLIENT_IDS = '', GOOGLE_CLIENT_SECRET: secret }) {
    const clientIds = GOOGLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean);
    if (clientIds.length === 0) return null;
    return {
      issuer,
      issuerAliases: [new URL(issuer).host],
      clientIds,
      webClientId: secret && clientIds[0],
      authorizeParameters: { scope: 'openid email profile', prompt: 'select_account' },
      clientSecret: async () => secret ?? '',
    };
  },
};
