import { emailSchema, identityProviders, providedNameSchema } from '@notebook/model';
import type { AttemptRequest, ProviderAttempt, ProviderOffer } from '@notebook/model';
import type { IdentityProvider, ProviderProof } from '@notebook/model';
import type { JWTPayload } from 'jose';
import type { Context } from '../../../foundations/Context';
import { refusal } from '../refusal';
import { hashToken, newToken } from '../tokens';
import { insertAttempt, spendAttempt, spendIdToken } from './attemptQueries';
import { clockToleranceSeconds, OpenIdClient } from './OpenIdClient';
import { registrations } from './registrations';

export interface Identity {
  provider: IdentityProvider;
  subject: string;
  /** Only an address that the provider has verified. It never decides whose account this is. */
  email: string | null;
  displayName: string;
  clientId: string | null;
  refreshToken: string | null;
}

/** Apple and Google, as far as the server is set up for them. */
export class Providers {
  private readonly clients = new Map<IdentityProvider, OpenIdClient>();

  constructor(private readonly context: Context) {
    for (const provider of identityProviders) {
      const registration = registrations[provider](context.settings);
      if (registration) this.clients.set(provider, new OpenIdClient(registration));
    }
  }

  get offered(): ProviderOffer[] {
    return [...this.clients].map(([provider, { registration }]) => ({
      provider,
      webFlow: registration.webClientId !== undefined,
    }));
  }

  client(provider: IdentityProvider): OpenIdClient {
    const client = this.clients.get(provider);
    if (!client) throw refusal('provider-not-offered');
    return client;
  }

  async beginAttempt({ provider, returnTo }: AttemptRequest): Promise<ProviderAttempt> {
    const client = this.client(provider);
    const { webClientId } = client.registration;
    const secret = newToken();
    const nonce = hashToken(secret);
    await insertAttempt(this.context.db, provider, nonce, this.context.clock.now());
    if (!webClientId) return { secret, nonce, url: null };
    const url = await client.authorizeUrl({
      response_type: 'code',
      client_id: webClientId,
      redirect_uri: this.callbackUrl(provider),
      state: `${returnTo}.${nonce}`,
      nonce,
    });
    return { secret, nonce, url };
  }

  /** A proof is good once, and only from the device that began its attempt. */
  async identify(proof: ProviderProof): Promise<Identity> {
    const { db, clock } = this.context;
    const { provider, secret } = proof;
    const client = this.client(provider);
    const cannotSendNonce = provider === 'google' && proof.idToken !== undefined;
    if (!secret && !cannotSendNonce) throw refusal('identity-refused');
    const attempt = secret ? await spendAttempt(db, provider, secret, clock.now()) : null;

    const webGrant = proof.idToken ? null : await this.exchangeWebCode(proof);
    const idToken = proof.idToken ?? webGrant!.id_token;
    const claims = await client.verify(idToken, clock.now());
    if (attempt && claims.nonce !== attempt.nonce) throw refusal('identity-refused');
    if (typeof claims.sub !== 'string' || !claims.sub) throw refusal('identity-refused');
    await spendIdToken(db, idToken, Math.ceil(claims.exp! + clockToleranceSeconds) * 1000);

    // Apple requires its token to be revoked with the account. Of Google's we keep none.
    const grant =
      provider === 'apple' ? (webGrant ?? (await this.appleGrant(proof, claims))) : null;
    const name = proof.displayName || attempt?.display_name || claims.name || '';
    return {
      provider,
      subject: claims.sub,
      email: verifiedEmailIn(claims),
      displayName: providedNameSchema.validate(name).value,
      clientId: grant && audienceOf(claims),
      refreshToken: grant?.refresh_token ?? null,
    };
  }

  private exchangeWebCode({ provider, code = '' }: ProviderProof) {
    const client = this.client(provider);
    const { webClientId } = client.registration;
    if (!webClientId) throw refusal('provider-not-offered');
    return client.exchange(webClientId, { code, redirect_uri: this.callbackUrl(provider) });
  }

  private async appleGrant({ code }: ProviderProof, claims: JWTPayload) {
    if (!code) throw refusal('identity-refused');
    const apple = this.client('apple');
    const grant = await apple.exchange(audienceOf(claims), { code });
    const { sub } = await apple.verify(grant.id_token, this.context.clock.now());
    if (sub !== claims.sub) throw refusal('identity-refused');
    return grant;
  }

  private callbackUrl(provider: IdentityProvider) {
    return `${this.context.publicUrl()}/api/auth/callback/${provider}`;
  }
}

function audienceOf({ aud }: JWTPayload): string {
  return String([aud].flat()[0]);
}

function verifiedEmailIn({ email, email_verified }: JWTPayload): string | null {
  // Apple sends the flag as a string.
  if (String(email_verified) !== 'true') return null;
  const { value, error } = emailSchema.required().validate(email);
  return error ? null : value;
}
