import type { Credentials, PasswordReset, Session, SignUp, User } from '@notebook/model';
import type { MailDelivery, ProviderProof, ResetLink } from '@notebook/model';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { RefusedError, type Ports } from '../../ports';
import { openWorkspace, type Workspace } from '../../workspace';
import { PhotoFiles } from '../photos';
import type { DeviceSettings } from '../preferences';
import { AccountStore } from './AccountStore';
import { Admission } from './Admission';
import { JoinOffer } from './JoinOffer';
import { ProviderFlow } from './ProviderFlow';
import { SessionVault, type Occupant } from './SessionVault';
import { withReplicaOf } from './withReplicaOf';

/** Who is using the device, and every way in which that changes. */
export class SessionStore {
  /** Null while Sign-in is showing. */
  workspace: Workspace | null = null;
  /** Null when signed out, and when working without an account. */
  account: AccountStore | null = null;
  /** Set while signed in. */
  join: JoinOffer | null = null;
  /** Another server was chosen, and a new client must take this one's place. */
  hasLeftServer = false;
  readonly providers: ProviderFlow;
  readonly admission: Admission;
  private lastTurn: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly ports: Ports,
    private readonly device: DeviceSettings,
    private readonly vault: SessionVault,
  ) {
    makeObservable(this, {
      workspace: observableRef,
      account: observableRef,
      join: observableRef,
      hasLeftServer: observable,
    });
    this.admission = new Admission(ports);
    const signInBy = (proof: ProviderProof, existingOnly: boolean) =>
      this.auth.signInWithProvider({
        ...proof,
        ...this.admission.ticket,
        locale: device.language,
        existingOnly,
      });
    this.providers = new ProviderFlow(ports, this.admission, {
      link: async (proof) => this.account?.link(proof),
      prove: async (proof) => this.account?.prove(proof),
      signIn: (proof) => this.enter(() => signInBy(proof, this.user !== null)),
      move: (proof) => this.enter(() => signInBy(proof, false), { moving: true }),
    });
  }

  /** Never waits for the network. */
  static async open(ports: Ports, device: DeviceSettings): Promise<SessionStore> {
    const session = new SessionStore(ports, device, await SessionVault.open(ports));
    await session.showOccupant();
    void session.account?.refresh();
    return session;
  }

  get user(): User | null {
    return this.account?.user ?? null;
  }

  async signUp(form: SignUp): Promise<void> {
    await this.enter(() =>
      this.auth.signUp({ locale: this.device.language, ...this.admission.ticket, ...form }),
    );
  }

  /** While signed in, this renews an ended session, and refuses any other account. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.enter(() => this.auth.signIn(credentials));
  }

  /** For an account that the server lost: makes it anew, with this device's notes. */
  async remakeAccount(credentials: Credentials): Promise<void> {
    const form = {
      ...credentials,
      ...this.admission.ticket,
      displayName: this.user?.displayName,
      locale: this.device.language,
    };
    await this.enter(() => this.auth.signUp(form), { moving: true });
  }

  /** For an account that another device made anew: signs in to it, with this device's notes. */
  async moveToAccount(credentials: Credentials): Promise<void> {
    await this.enter(() => this.auth.signIn(credentials), { moving: true });
  }

  /** Resolves to the receipt, by which `resetDelivery` follows the mail. */
  async requestPasswordReset(email: string): Promise<string> {
    const receipt = this.ports.newId();
    await this.auth.requestPasswordReset({ email, receipt, locale: this.device.language });
    return receipt;
  }

  resetDelivery(receipt: string): Promise<MailDelivery> {
    return this.auth.resetDelivery(receipt);
  }

  readResetLink(token: string): Promise<ResetLink> {
    return this.auth.readResetLink({ token });
  }

  async resetPassword(reset: PasswordReset): Promise<void> {
    await this.enter(() => this.auth.resetPassword(reset));
  }

  async verifyEmail(token: string): Promise<void> {
    await this.auth.verifyEmail({ token });
    await this.account?.refresh();
  }

  startWithoutAccount(): Promise<void> {
    return this.inTurn(async () => {
      if (this.workspace) return;
      // A full device must still open: the workspace then says that it cannot store.
      await this.vault.keep({ user: null }).catch(() => (this.vault.occupant = { user: null }));
      await this.showOccupant();
    });
  }

  /** Erases the account from the device, unsent work included: run a `SignOutCheck` first. */
  signOut(): Promise<void> {
    return this.inTurn(() => this.leave(null));
  }

  async deleteAccount(): Promise<void> {
    await this.account?.deleteOnServer();
    await this.signOut();
  }

  /** For an account that is gone: its notes stay, as work done without an account. */
  keepWithoutAccount(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.account) return;
      await this.copyWorkTo(null);
      await this.leave({ user: null });
    });
  }

  /** Only while signed out, so that no account is left on the device out of its owner's sight. */
  leaveServer(keepChoice: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      if (this.account) {
        throw new RefusedError(409, { code: 'other-account', message: 'Sign out first.' });
      }
      await this.storeNoAccountWork();
      await keepChoice();
      try {
        await this.workspace?.close();
      } finally {
        runInAction(() => (this.hasLeftServer = true));
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn(async () => this.workspace?.close());
  }

  private get auth() {
    return this.ports.services.auth;
  }

  private async enter(openSession: () => Promise<Session>, { moving = false } = {}) {
    await this.storeNoAccountWork();
    const session = await openSession();
    this.admission.setCode('');
    await this.inTurn(async () => {
      if (this.hasLeftServer) return this.endOnServer(session.token);
      if (!this.account) {
        await this.storeNoAccountWork();
        await this.vault.keepSession(session);
        return this.showOccupant();
      }
      if (this.account.user.id !== session.user.id) {
        const { user, standing } = this.account;
        const isSuccessor = standing !== 'valid' && user.email === session.user.email;
        if (isSuccessor && moving) return this.moveTo(session);
        this.endOnServer(session.token);
        const code = isSuccessor && user.email !== null ? 'account-remade' : 'other-account';
        throw new RefusedError(409, { code, message: 'Sign out first.' });
      }
      // On a full device the token lasts until the app closes, which lets sync save the writing.
      await this.vault.keepSession(session).catch(() => {});
      this.account.resume(session.user);
    });
  }

  /** Signing in closes that workspace, and writing that exists only in memory would go with it. */
  private async storeNoAccountWork() {
    if (this.account) return;
    await this.workspace?.replica.flush().catch(() => {
      throw new RefusedError(409, { code: 'unstored-work', message: 'The device cannot store.' });
    });
  }

  /** The copy is stored before the old account is erased, so a kill in between loses nothing. */
  private async moveTo(session: Session) {
    await this.copyWorkTo(session.user.id);
    await this.leave({ ...this.vault.occupant, user: session.user }, session);
  }

  private async copyWorkTo(userId: string | null) {
    const workspace = this.workspace!;
    await workspace.replica.flush();
    await withReplicaOf(userId, this.ports, async (replica, area) => {
      await new PhotoFiles(area, this.ports.clock).adopt(workspace.area);
      await replica.adopt(workspace.replica);
      await replica.saveMany('notes', await workspace.community.unsentReplies());
      await replica.flush();
    });
  }

  private async leave(next: Occupant, nextSession?: Session) {
    const { user, workspace } = this;
    if (!user || !workspace) return;
    const { token } = this.vault;
    try {
      await this.vault.erase(user.id, next, () => this.release(workspace));
      if (nextSession) await this.vault.keepSession(nextSession);
    } finally {
      this.endOnServer(token);
      await this.showOccupant();
    }
  }

  /** What could not be stored is about to be erased, so a failure to store it is none. */
  private release(workspace: Workspace) {
    return workspace.close().catch(() => {});
  }

  /** Offline, the session ends by disuse: no device holds its token any more. */
  private endOnServer(token: string | null) {
    this.auth
      .account(token)
      .signOut()
      .catch(() => {});
  }

  private async showOccupant() {
    const { ports, vault, workspace: previous } = this;
    const user = vault.occupant?.user ?? null;
    // A request that outlives its workspace must never carry the next account's token.
    const token = () => (user && vault.occupant?.user?.id === user.id ? vault.token : null);
    const workspace =
      vault.occupant &&
      (await openWorkspace(ports, this.device, { userId: user?.id ?? null, token }));
    const inTurn = (job: () => Promise<void>) =>
      this.inTurn(async () => (this.workspace === workspace ? job() : undefined));
    const remember = (changed: User) => inTurn(() => vault.keepUser(changed));
    runInAction(() => {
      this.workspace = workspace;
      this.account = user && workspace && new AccountStore(user, workspace, remember);
      this.join = user && workspace && new JoinOffer(workspace, vault, inTurn);
    });
    if (previous?.userId === null) await previous.close();
    void this.join?.look();
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(job);
    this.lastTurn = turn.catch(() => {});
    return turn;
  }
}
