import type { AccountStore } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { ProofDialog } from './ProofDialog';

interface WithProofProps {
  account: AccountStore;
  /** Where a provider's own page comes back to. */
  next: string;
  /** The change asks for the password itself. */
  exempt?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Asks who this is before it shows a change, so that nothing is typed only to be refused. */
export const WithProof = observer(function WithProof({
  exempt,
  children,
  ...dialog
}: WithProofProps): ReactNode {
  const { account } = dialog;
  const { provedUntil } = account;
  // Judged anew at the server's word only: time alone must not take away a half-filled form.
  const [asking, setAsking] = useState(() => account.needsProof());
  useEffect(() => setAsking(account.needsProof()), [account, provedUntil]);
  return asking && !exempt ? <ProofDialog {...dialog} /> : children;
});
