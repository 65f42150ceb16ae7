import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../../../foundations/http';
import { refusal } from '../refusal';
import type { Registration } from './registrations';

interface Endpoints {
  authorization_endpoint: string;
  token_endpoint: string;
  revocation_endpoint: string;
  jwks_uri: string;
}

export interface Grant {
  id_token: string;
  refresh_token?: string;
}

export const clockToleranceSeconds = 60;

// The app gives a request ten seconds, and one sign-in may need several calls.
const timeoutMs = 4000;

/** Talks to one provider, whose endpoints it discovers on first use. */
export class OpenIdClient {
  private discovered?: { endpoints: Endpoints; keys: JWTVerifyGetKey };

  constructor(readonly registration: Registration) {}

  async authorizeUrl(parameters: Record<string, string>): Promise<string> {
    const { authorization_endpoint } = (await this.discover()).endpoints;
    const query = new URLSearchParams({ ...this.registration.authorizeParameters, ...parameters });
    // Apple does not read "+" as a space.
    return `${authorization_endpoint}?${query.toString().replaceAll('+', '%20')}`;
  }

  /** Checks signature, issuer, audience and expiry. */
  async verify(idToken: string, now: number): Promise<JWTPayload> {
    const { issuer, issuerAliases, clientIds } = this.registration;
    try {
      const { payload } = await jwtVerify(idToken, this.signingKey, {
        algorithms: ['RS256'],
        issuer: [issuer, ...issuerAliases],
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: clockToleranceSeconds,
        currentDate: new Date(now),
      });
      return payload;
    } catch (error) {
      throw error instanceof ApiError ? error : refusal('identity-refused');
    }
  }

  async exchange(clientId: string, form: { code: string; redirect_uri?: string }): Promise<Grant> {
    const grant = { ...form, grant_type: 'authorization_code' };
    const response = await this.post('token_endpoint', clientId, grant);
    if (!response.ok) throw refusal('identity-refused');
    return response.json().catch(unreachable);
  }

  async revoke(clientId: string, token: string): Promise<void> {
    const form = { token, token_type_hint: 'refresh_token' };
    const response = await this.post('revocation_endpoint', clientId, form);
    if (!response.ok) unreachable();
  }

  /** jose caches the keys, and fetches them again for a key id that it has not seen. */
  private readonly signingKey: JWTVerifyGetKey = async (header, token) => {
    const { keys } = await this.discover();
    try {
      return await keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      return unreachable();
    }
  };

  private async post(endpoint: keyof Endpoints, clientId: string, form: Record<string, string>) {
    const { endpoints } = await this.discover();
    const client = {
      client_id: clientId,
      client_secret: await this.registration.clientSecret(clientId),
    };
    const body = new URLSearchParams({ ...form, ...client });
    return call(endpoints[endpoint], { method: 'POST', body });
  }

  private async discover() {
    if (this.discovered) return this.discovered;
    const response = await call(`${this.registration.issuer}/.well-known/openid-configuration`);
    const endpoints: Endpoints = await response.json().catch(unreachable);
    if (!URL.canParse(endpoints?.jwks_uri)) unreachable();
    const keys = createRemoteJWKSet(new URL(endpoints.jwks_uri), { timeoutDuration: timeoutMs });
    return (this.discovered ??= { endpoints, keys });
  }
}

async function call(url: string, init?: RequestInit): Promise<Response> {
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { ...init, signal }).catch(unreachable);
  return response.status >= 500 ? unreachable() : response;
}

function unreachable(): never {
  throw refusal('provider-unreachable');
}
