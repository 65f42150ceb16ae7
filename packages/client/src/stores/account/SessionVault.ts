import { parseJson, type Session, type User } from '@notebook/model';
import type { Ports, StorageArea } from '../../ports';
import { areaNameOf } from '../../workspace';

export type JoinAnswer = 'accepted' | 'declined';

/** Whose workspace the device shows. Null is Sign-in. */
export type Occupant = { user: User | null; joinAnswer?: JoinAnswer } | null;

/** Stored before an account is erased, so that a launch after a kill finishes the job. */
interface Erasure {
  erasing: string;
  next: Occupant;
}

const occupantKey = 'occupant';
const tokenKey = 'session-token';

/** What a device remembers of its session between launches. The token stays in the keychain. */
export class SessionVault {
  token: string | null = null;
  occupant: Occupant = null;
  /** Set while an erasure has failed. Nobody comes in before it has succeeded. */
  private unfinished: Erasure | null = null;

  private constructor(
    private readonly ports: Pick<Ports, 'storage' | 'secrets'>,
    private readonly area: StorageArea,
  ) {}

  static async open(ports: Pick<Ports, 'storage' | 'secrets'>): Promise<SessionVault> {
    const vault = new SessionVault(ports, await ports.storage.open('session'));
    const parsed = parseJson<Occupant | Erasure>((await vault.area.read([occupantKey]))[0]);
    const stored = typeof parsed === 'object' ? parsed : null;
    if (stored && 'erasing' in stored) await vault.finishErasing(stored);
    else vault.occupant = stored;
    // Without a readable token the notes still open, and sync asks for sign-in.
    if (vault.occupant?.user) vault.token = await ports.secrets.read(tokenKey).catch(() => null);
    // The keychain outlives an uninstall.
    else await ports.secrets.write(tokenKey, null).catch(() => {});
    return vault;
  }

  async keepSession({ token, user }: Session): Promise<void> {
    if (this.unfinished) await this.finishErasing(this.unfinished);
    this.token = token;
    await this.ports.secrets.write(tokenKey, token);
    await this.keepUser(user);
  }

  keepUser(user: User): Promise<void> {
    return this.keep(user.id === this.occupant?.user?.id ? { ...this.occupant, user } : { user });
  }

  async keep(occupant: Occupant): Promise<void> {
    if (this.unfinished) await this.finishErasing(this.unfinished);
    await this.store(occupant);
    this.occupant = occupant;
  }

  /** `release` closes whatever still writes to the account's storage. */
  async erase(userId: string, next: Occupant, release: () => Promise<void>): Promise<void> {
    const erasure = { erasing: userId, next };
    // A full device cannot store the marker, and erasing is what makes room.
    await this.store(erasure).catch(() => {});
    await release();
    await this.finishErasing(erasure);
  }

  private async finishErasing(erasure: Erasure) {
    const { erasing, next } = erasure;
    this.unfinished = erasure;
    this.token = this.occupant = null;
    await (await this.ports.storage.open(areaNameOf(erasing))).erase();
    await this.ports.secrets.write(tokenKey, null);
    // Overwriting is not enough: MMKV appends, and the user's name would stay in its file.
    await this.area.erase();
    this.unfinished = null;
    if (next) await this.keep(next);
  }

  private store(value: Occupant | Erasure) {
    return this.area.write([[occupantKey, JSON.stringify(value)]]);
  }
}
