import type { DeliveryState, IdentityProvider, Language, MailPurpose } from '@notebook/model';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../foundations/db';

declare module '../../foundations/db/Tables' {
  interface Tables {
    users: {
      id: string;
      email: string | null;
      email_verified: Generated<0 | 1>;
      password_hash: string | null;
      display_name: string;
      locale: Generated<Language>;
      created_at: string;
      suspended_at: string | null;
    };
    suspended_sessions: { token_hash: string; user_id: string; expires_at: number };
    /** Hashes of the ids, addresses and identities of accounts that the operator closed. */
    closed_accounts: { key_hash: string; account_hash: string };
    /** The code on the operator's invitation, made when that is first printed. */
    sign_up_codes: { code: string };
    sessions: {
      token_hash: string;
      user_id: string;
      expires_at: number;
      /** When its holder last showed a password, a linked identity or a reset link. */
      proved_at: number;
    };
    identities: {
      provider: IdentityProvider;
      subject: string;
      user_id: string;
      /** As the provider last verified it. It is only shown, in a reset. */
      email: string | null;
      /** Apple's only: the client that was given `refresh_token`, which is kept to be revoked. */
      client_id: string | null;
      refresh_token: string | null;
    };
    mail_tokens: {
      token_hash: string;
      user_id: string;
      purpose: MailPurpose;
      /** A link counts only while this is still the account's address. */
      email: string;
      expires_at: number;
    };
    mail_deliveries: {
      key_hash: string;
      /** Null for a reset, whose row is the same whether or not the address has an account. */
      user_id: string | null;
      state: DeliveryState;
      expires_at: number;
    };
    provider_attempts: {
      nonce: string;
      provider: IdentityProvider;
      display_name: string | null;
      expires_at: number;
    };
    /** Identity tokens that were used, and sessions of deleted accounts. It names nobody. */
    spent_tokens: { token_hash: string; expires_at: number };
    /** Apple's tokens that are yet to be revoked. It names nobody. */
    revocations: { refresh_token: string; client_id: string; expires_at: number };
  }
}

export type UserRow = Selectable<Tables['users']>;
