import type { ProviderIntent } from '@notebook/client';
import type { IdentityProvider } from '@notebook/model';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { nativePromptFor, openWebFlow, webFlowReturnsTo } from '@/platform/identity';
import { useClient } from '../client';

export interface Providers {
  /** Those that both the server and this device can use. Observable. */
  offered: IdentityProvider[];
  /** `next` is the route to come back to, should the provider's own page take over. */
  start(provider: IdentityProvider, intent: ProviderIntent, next: string): Promise<void>;
}

export function useProviders(): Providers {
  const { session, ports } = useClient();
  const { providers } = session;
  useEffect(() => {
    void providers.loadOffered();
    return ports.lifecycle.subscribe((event) => {
      if (event === 'online' || event === 'foreground') void providers.loadOffered();
    });
  }, [providers, ports]);

  const promptFor = (provider: IdentityProvider) =>
    providers.isOnOwnServer ? nativePromptFor(provider) : null;

  return {
    offered: providers.offered
      .filter(({ provider, webFlow }) => webFlow || promptFor(provider))
      .map(({ provider }) => provider),

    async start(provider, intent, next) {
      const prompt = promptFor(provider);
      if (prompt) return providers.runNative(provider, intent, prompt);
      const url = await providers.beginWeb({ provider, intent, next, returnTo: webFlowReturnsTo });
      // A browser leaves the page, and with it whatever is not stored yet.
      await session.workspace?.notebook.flush();
      const route = await openWebFlow(url);
      if (route) router.push(route);
    },
  };
}
