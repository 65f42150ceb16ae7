import type { IdentityProvider } from '@notebook/model';
import type { ReactNode } from 'react';
import { refusalCodeOf } from '@/components/account/problemWords';
import { useProviders } from '@/components/account/useProviders';
import { useClient } from '@/components/client';
import { LostAccountCard } from './LostAccountCard';

interface LostWithProviderProps {
  provider: IdentityProvider;
  error: unknown;
  next: string;
}

/** The way on, where a provider that this device's account had no longer opens it. */
export function LostWithProvider({ provider, error, next }: LostWithProviderProps): ReactNode {
  const { account } = useClient().session;
  const { start } = useProviders();
  const code = refusalCodeOf(error);
  const remade = code === 'account-remade';
  const wasLinked = account?.standing === 'expired' && account.user.providers.includes(provider);
  if (!remade && !(code === 'identity-unknown' && wasLinked)) return null;
  return <LostAccountCard remade={remade} move={() => start(provider, 'move', next)} />;
}
