import { isSameServer } from '@notebook/model';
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

function notOffered(provider: IdentityProvider): RefusedError {
  return new RefusedError(404, { code: 'provider-not-offered', message: provider });
}

/** Signing in with Apple or Google, linking one of them, or proving by one who this is. */
export class ProviderFlow {
  /** Empty until the server has said which providers it is set up for. */
  offered: ProviderOffer[] = [];

  constructor(
    private readonly ports: Pick<Ports, 'server' | 'services' | 'secrets'>,
    private readonly admission: Admission,
    private readonly present: Record<ProviderIntent, (proof: ProviderProof) => Promise<void>>,
  ) {
    makeObservable(this, { offered: observableRef });
  }

  /** A native sheet's token is good at the build's own server, where another could replay it. */
  get isOnOwnServer(): boolean {
    return isSameServer(this.ports.server.url, this.ports.server.ownUrl);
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
    if (!this.isOnOwnServer) throw notOffered(provider);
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
    if (!url) throw notOffered(provider);
    const flow: WebFlow = { ...request, ...this.admission.ticket, secret, nonce };
    await this.ports.secrets.write(webFlowKey, JSON.stringify(flow));
    return url;
  }

  /**
   * Takes the flow that `nonce` came back for, once. Null for one this device did not begin.
   * `via` is the server that passed the provider's answer on.
   */
  async takeWeb(
    nonce: string | undefined,
    via: string | null = null,
  ): Promise<ReturnedFlow | null> {
    const flow: WebFlow | null = JSON.parse((await this.ports.secrets.read(webFlowKey)) ?? 'null');
    if (!flow || flow.nonce !== nonce) return null;
    // A server could hand out an attempt that it began at another, to be given that one's code.
    if (!this.isOnOwnServer && !isSameServer(via, this.ports.server.url)) return null;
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
