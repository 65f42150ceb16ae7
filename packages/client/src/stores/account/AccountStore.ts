import type {
  Confirmation,
  EmailChange,
  PasswordChange,
  ProviderProof,
  SignInMethod,
  User,
} from '@notebook/model';
import { makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { RefusedError, type AccountService } from '../../ports';
import type { WorkspaceCore } from '../../workspace';

/** `expired` and `gone` pause sync and nothing else. */
export type Standing = 'valid' | 'expired' | 'gone';

/** The signed-in user. Changes need the server, and throw as `AuthService` does. */
export class AccountStore {
  standing: Standing = 'valid';
  private changes = 0;

  constructor(
    public user: User,
    private readonly workspace: WorkspaceCore,
    private readonly remember: (user: User) => Promise<void>,
  ) {
    makeObservable(this, { user: observableRef, standing: observable });
    const { ports, sync, onClose } = workspace;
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
      if (changesBefore === this.changes) await this.accept(user);
    } catch (error) {
      if (changesBefore !== this.changes || !endsSession(error)) return;
      this.setStanding(error.code === 'account-gone' ? 'gone' : 'expired');
    }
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
      this.standing = 'valid';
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
    runInAction(() => (this.standing = standing));
  }
}

function endsSession(error: unknown): error is RefusedError {
  return error instanceof RefusedError && error.status === 401;
}
