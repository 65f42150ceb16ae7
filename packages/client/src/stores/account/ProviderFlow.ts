import type {
  AttemptRequest,
  IdentityProvider,
  ProviderOffer,
  ProviderProof,
} from '@notebook/model';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { RefusedError, type Ports } from '../../ports';
import type { Admission } from './Admission';

/** `move` signs in with the device's notes, for an account that the server lost. */
export type ProviderIntent = 'signIn' | 'link' | 'prove' | 'move';

/** A phone's own sign-in sheet. Resolves to null when the user closes it. */
export type NativePrompt = (
  nonce: string,
) => Promise<Omit<ProviderProof, 'provider' | 'secret'> | null>;

export interface WebFlowRequest extends AttemptRequest {
  intent: ProviderIntent;
  /** The route to come back to. */
  next: string;
}

interface WebFlow extends WebFlowRequest {
  secret: string;
  nonce: string;
  inviteCode?: string;
}

export interface ReturnedFlow extends Pick<WebFlowRequest, 'provider' | 'intent' | 'next'> {
  finish(code: string): Promise<void>;
}

const webFlowKey = 'web-flow';

/** Signing in with Apple or Google, linking one of them, or proving by one who this is. */
export class ProviderFlow {
  /** Empty until the server has said which providers it is set up for. */
  offered: ProviderOffer[] = [];

  constructor(
    private readonly ports: Pick<Ports, 'services' | 'secrets'>,
    private readonly admission: Admission,
    private readonly present: Record<ProviderIntent, (proof: ProviderProof) => Promise<void>>,
  ) {
    makeObservable(this, { offered: observableRef });
  }

  async loadOffered(): Promise<void> {
    const offered = await this.auth.offeredProviders().catch(() => this.offered);
    runInAction(() => (this.offered = offered));
  }

  async runNative(
    provider: IdentityProvider,
    intent: ProviderIntent,
    prompt: NativePrompt,
  ): Promise<void> {
    const { secret, nonce } = await this.auth.beginAttempt({ provider, returnTo: 'app' });
    const answer = await prompt(nonce);
    if (!answer) return;
    // Google's library cannot send a nonce, so its tokens rest on the server's replay check.
    await this.present[intent]({ ...answer, provider, ...(provider === 'apple' && { secret }) });
  }

  /** Resolves to the provider's page. The flow is stored, since the app may close meanwhile. */
  async beginWeb(request: WebFlowRequest): Promise<string> {
    const { provider, returnTo } = request;
    const { url, secret, nonce } = await this.auth.beginAttempt({ provider, returnTo });
    if (!url) throw new RefusedError(404, { code: 'provider-not-offered', message: provider });
    const flow: WebFlow = { ...request, ...this.admission.ticket, secret, nonce };
    await this.ports.secrets.write(webFlowKey, JSON.stringify(flow));
    return url;
  }

  /** Takes the flow that `nonce` came back for, once. Null for one this device did not begin. */
  async takeWeb(nonce: string | undefined): Promise<ReturnedFlow | null> {
    const flow: WebFlow | null = JSON.parse((await this.ports.secrets.read(webFlowKey)) ?? 'null');
    if (!flow || flow.nonce !== nonce) return null;
    await this.ports.secrets.write(webFlowKey, null);
    const { provider, intent, secret, next, inviteCode } = flow;
    if (inviteCode) this.admission.setCode(inviteCode);
    return {
      provider,
      intent,
      next,
      finish: (code) => this.present[intent]({ provider, code, secret }),
    };
  }

  private get auth() {
    return this.ports.services.auth;
  }
}
