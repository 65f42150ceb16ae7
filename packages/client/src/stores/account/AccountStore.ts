import type {
  Confirmation,
  EmailChange,
  IdentityProof,
  MailDelivery,
  PasswordChange,
  ProviderProof,
  SignInMethod,
  User,
} from '@notebook/model';
import { makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { RefusedError, type AccountService } from '../../ports';
import type { WorkspaceCore } from '../../workspace';
import { carryLanguage } from './carryLanguage';

/** All but `valid` pause sync and nothing else. */
export type Standing = 'valid' | 'expired' | 'suspended' | 'gone';

const standingsByRefusal: Record<string, Standing> = {
  'account-gone': 'gone',
  'account-suspended': 'suspended',
};

// A change takes a while to type, and a provider's page to go through.
const timeForChangeMs = 3 * 60_000;

/** The signed-in user. Changes need the server, and throw as `AuthService` does. */
export class AccountStore {
  standing: Standing = 'valid';
  /** The notice of an ended session was put away, until the standing next changes. */
  noticeDismissed = false;
  /** When the session's proof of identity lapses. Null until the server has said. */
  provedUntil: number | null = null;
  private changes = 0;

  constructor(
    public user: User,
    private readonly workspace: WorkspaceCore,
    private readonly remember: (user: User) => Promise<void>,
  ) {
    makeObservable(this, {
      user: observableRef,
      standing: observable,
      noticeDismissed: observable,
      provedUntil: observable,
    });
    const { ports, sync, onClose } = workspace;
    onClose(carryLanguage(workspace, user));
    onClose(ports.lifecycle.subscribe((event) => event === 'foreground' && void this.refresh()));
    onClose(
      reaction(
        () => sync.status === 'needs-sign-in',
        (paused) => paused && void this.learnWhySessionEnded(),
      ),
    );
  }

  /** Fetches the user. Offline, the stored one stands. */
  async refresh(): Promise<void> {
    const changesBefore = this.changes;
    try {
      const user = await this.service.currentUser();
      if (changesBefore !== this.changes) return;
      if (this.standing === 'suspended') this.resume(user);
      await this.accept(user);
    } catch (error) {
      if (changesBefore !== this.changes || !endsSession(error)) return;
      this.setStanding(standingsByRefusal[error.code] ?? 'expired');
    }
  }

  dismissNotice(): void {
    runInAction(() => (this.noticeDismissed = true));
  }

  /** Whether to ask who this is, before a change to the ways into the account. */
  needsProof(): boolean {
    const now = this.workspace.ports.clock.now();
    return this.provedUntil !== null && this.provedUntil - now < timeForChangeMs;
  }

  /** Without an answer nothing is asked, and a change that needs a proof is refused for one. */
  async checkProof(): Promise<void> {
    const changesBefore = this.changes;
    const standing = await this.service.proofStanding().catch(() => null);
    if (standing && changesBefore === this.changes) this.setProvedFor(standing.freshForMs);
  }

  async prove(proof: IdentityProof): Promise<void> {
    const { freshForMs } = await this.ask((service) => service.prove(proof));
    this.changes++;
    this.setProvedFor(freshForMs);
  }

  rename(displayName: string): Promise<void> {
    return this.change((service) => service.rename({ displayName }));
  }

  changeEmail(change: EmailChange): Promise<void> {
    return this.change((service) => service.changeEmail(change));
  }

  setPassword(change: PasswordChange): Promise<void> {
    return this.change((service) => service.setPassword(change));
  }

  link(proof: ProviderProof): Promise<void> {
    return this.change((service) => service.link(proof));
  }

  unlink(method: SignInMethod, confirmation?: Confirmation): Promise<void> {
    return this.change((service) => service.unlink(method, confirmation));
  }

  resendVerification(): Promise<void> {
    return this.ask((service) => service.resendVerification());
  }

  verificationDelivery(): Promise<MailDelivery> {
    return this.service.verificationDelivery();
  }

  signOutOthers(): Promise<void> {
    return this.ask((service) => service.signOutOthers());
  }

  async deleteOnServer(): Promise<void> {
    try {
      await this.ask((service) => service.delete());
    } catch (error) {
      // An earlier try may have succeeded, with its reply lost.
      if (this.standing !== 'gone') throw error;
    }
  }

  /** The same user signed in again. */
  resume(user: User): void {
    this.changes++;
    runInAction(() => {
      this.user = user;
      this.provedUntil = null;
      this.setStanding('valid');
    });
    this.workspace.sync.resume();
  }

  private get service() {
    return this.workspace.ports.services.auth.account(this.workspace.token());
  }

  private async learnWhySessionEnded() {
    const changesBefore = this.changes;
    await this.refresh();
    if (changesBefore === this.changes && this.standing === 'valid') this.setStanding('expired');
  }

  private async ask<T>(request: (service: AccountService) => Promise<T>) {
    try {
      return await request(this.service);
    } catch (error) {
      if (endsSession(error)) await this.refresh();
      if (error instanceof RefusedError && error.code === 'proof-needed') this.setProvedFor(0);
      throw error;
    }
  }

  private async change(request: (service: AccountService) => Promise<User>) {
    const user = await this.ask(request);
    this.changes++;
    await this.accept(user);
  }

  private async accept(user: User) {
    runInAction(() => (this.user = user));
    // The server has the change; the next launch fetches it again if the device is full.
    await this.remember(user).catch(() => {});
  }

  private setStanding(standing: Standing) {
    runInAction(() => {
      if (standing !== this.standing) this.noticeDismissed = false;
      this.standing = standing;
    });
  }

  private setProvedFor(ms: number) {
    runInAction(() => (this.provedUntil = this.workspace.ports.clock.now() + ms));
  }
}

function endsSession(error: unknown): error is RefusedError {
  return error instanceof RefusedError && error.status === 401;
}
