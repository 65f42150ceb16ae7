import { passwordProofSchema, providerProofSchema } from '@notebook/model';
import type { IdentityProof, ProofStanding } from '@notebook/model';
import Joi from 'joi';
import type { Transaction } from '../../../foundations/db';
import type { Api, Session } from '../../../foundations/http';
import type { AuthContext } from '../AuthContext';
import { authLimits } from '../authLimits';
import type { UserRow } from '../AuthTables';
import { changeAccount } from '../changeAccount';
import { networkOf } from '../../../foundations/limits/networkOf';
import { renewIdentity } from '../providers/identityQueries';
import { refusal } from '../refusal';
import { proofFreshForMs } from './freshProof';

const identityProofSchema = Joi.alternatives<IdentityProof>(
  passwordProofSchema,
  providerProofSchema,
).required();

const standingResponse = Joi.object<ProofStanding, true>({ freshForMs: Joi.number().required() });

export function proofRoutes(api: Api, context: AuthContext): void {
  const { clock, limits, passwords, providers } = context;
  const standingOf = async (session: Session) => ({
    freshForMs: await proofFreshForMs(context, session),
  });

  /** Does the slow part, and resolves to the check that is left for when the account is locked. */
  async function examine(session: Session, proof: IdentityProof, network: string) {
    if ('currentPassword' in proof) {
      const confirmed = await passwords.confirm(session, proof.currentPassword);
      return async (_tx: Transaction, user: UserRow) => {
        if (!confirmed || user.password_hash !== confirmed) throw refusal('wrong-password');
      };
    }
    await limits.take(authLimits.providerCallsByNetwork, network);
    const identity = await providers.identify(proof);
    return async (tx: Transaction, user: UserRow) => {
      if ((await renewIdentity(tx, identity)) !== user.id) throw refusal('identity-unknown');
    };
  }

  api.get(
    '/account/proof',
    { schema: { summary: "How long the session's proof stays fresh", reply: standingResponse } },
    ({ session }) => standingOf(session),
  );

  api.post(
    '/account/proof',
    {
      schema: {
        summary: 'Proves again who holds the session, by the password or a linked provider',
        body: identityProofSchema,
        reply: standingResponse,
      },
    },
    async (request) => {
      const { session } = request;
      const check = await examine(session, request.body as IdentityProof, networkOf(request));
      await changeAccount(context, session, async (tx, user) => {
        await check(tx, user);
        await tx
          .updateTable('sessions')
          .set({ proved_at: clock.now() })
          .where('token_hash', '=', session.tokenHash)
          .execute();
      });
      return standingOf(session);
    },
  );
}
