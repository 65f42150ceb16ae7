import type { Confirmation } from './accountForms';
import type { ProviderProof } from './providerProof';

/** How long after signing in, or proving it again, a session may change the ways into its account. */
export const proofLifetimeMs = 10 * 60_000;

/** The account's password, or a sign-in with a provider that is linked to it. */
export type IdentityProof = Required<Confirmation> | ProviderProof;

export interface ProofStanding {
  /** Zero once the session's last proof is too old. */
  freshForMs: number;
}
