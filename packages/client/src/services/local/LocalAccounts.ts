import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import {
  accountRefusals,
  mailLinkLifetimesMs,
  mailLinkPath,
  proofLifetimeMs,
  type Account,
  type AccountRefusal,
  type MailDelivery,
  type MailPurpose,
} from '@notebook/model';
import { RefusedError, type Ports, type StorageArea } from '../../ports';

export type LocalPorts = Pick<Ports, 'storage' | 'clock' | 'newId'>;

/** Takes the place of mail: receives the address, and the path of the link for it. */
export type LinkDelivery = (email: string, path: string) => void;

export interface LocalAccount {
  profile: Account & { email: string };
  passwordHash: string;
  tokens: string[];
  /** When each token's holder last showed the password or a reset link. */
  provedAt?: Record<string, number>;
  links: Partial<Record<MailPurpose, { token: string; expiresAt: number }>>;
}

interface Stored {
  accounts: LocalAccount[];
  tokensOfDeleted: string[];
}

const storageKey = 'accounts';

export const withoutMail: MailDelivery = { state: 'no-mail', contact: null };

export function refusal(code: AccountRefusal): RefusedError {
  const { status, message } = accountRefusals[code];
  return new RefusedError(status, { code, message });
}

/** Cheap enough for an engine without a JIT: the notes it guards lie in the same storage. */
export function hashLocalPassword(password: string, userId: string): string {
  return bytesToHex(pbkdf2(sha256, password, userId, { c: 1000 }));
}

/** The accounts of the local build. Changed in memory, then stored whole by `save`. */
export class LocalAccounts {
  private constructor(
    private readonly ports: LocalPorts,
    private readonly deliver: LinkDelivery,
    private readonly area: StorageArea,
    private readonly stored: Stored,
  ) {}

  static async open(ports: LocalPorts, deliver: LinkDelivery): Promise<LocalAccounts> {
    const area = await ports.storage.open('local-accounts');
    const [text] = await area.read([storageKey]);
    const stored = text ? JSON.parse(text) : { accounts: [], tokensOfDeleted: [] };
    return new LocalAccounts(ports, deliver, area, stored);
  }

  withEmail(email: string): LocalAccount | undefined {
    return this.stored.accounts.find(({ profile }) => profile.email === email);
  }

  withToken(token: string | null): LocalAccount {
    const account = this.stored.accounts.find(({ tokens }) => tokens.includes(token ?? ''));
    if (account) return account;
    throw new RefusedError(401, { code: 'unauthorized', message: 'Sign in again.' });
  }

  markProved(token: string | null): void {
    const account = this.withToken(token);
    account.provedAt = { ...account.provedAt, [token!]: this.ports.clock.now() };
  }

  proofFreshForMs(token: string | null): number {
    const provedAt = this.withToken(token).provedAt?.[token!];
    if (provedAt === undefined) return 0;
    return Math.max(0, provedAt + proofLifetimeMs - this.ports.clock.now());
  }

  wasDeleted(token: string | null): boolean {
    return this.stored.tokensOfDeleted.includes(token ?? '');
  }

  add(account: LocalAccount): void {
    this.stored.accounts.push(account);
  }

  async remove(account: LocalAccount): Promise<void> {
    this.stored.accounts = this.stored.accounts.filter((other) => other !== account);
    this.stored.tokensOfDeleted.push(...account.tokens);
    await this.save();
    await (await this.documentsOf(account)).erase();
  }

  documentsOf(account: LocalAccount): Promise<StorageArea> {
    return this.ports.storage.open(`local-server-${account.profile.id}`);
  }

  sendLink(account: LocalAccount, purpose: MailPurpose): void {
    const token = this.ports.newId();
    const expiresAt = this.ports.clock.now() + mailLinkLifetimesMs[purpose];
    account.links[purpose] = { token, expiresAt };
    this.deliver(account.profile.email, mailLinkPath(purpose, token));
  }

  withLink(purpose: MailPurpose, token: string): LocalAccount {
    const account = this.stored.accounts.find(({ links }) => {
      const link = links[purpose];
      return link?.token === token && link.expiresAt > this.ports.clock.now();
    });
    if (!account) throw refusal('link-expired');
    return account;
  }

  save(): Promise<void> {
    return this.area.write([[storageKey, JSON.stringify(this.stored)]]);
  }
}
