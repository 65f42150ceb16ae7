import { createClient, type Client } from '@notebook/client';
import { when } from 'mobx';
import { useCallback, useEffect, useState } from 'react';
import { claimActiveTab } from '@/platform/storage/activeTab';
import { createPorts } from '@/platform/createPorts';

export type Launch =
  { state: 'opening' | 'other-tab' | 'failed' } | { state: 'open'; client: Client };

/** Opens the client once this window has the notebook. The function tries again, taking it over. */
export function useClientLaunch(): [Launch, () => void] {
  const [launch, setLaunch] = useState<Launch>({ state: 'opening' });
  useEffect(() => void open(setLaunch, { takeOver: false }), []);
  const retry = useCallback(() => {
    setLaunch({ state: 'opening' });
    void open(setLaunch, { takeOver: true });
  }, []);
  return [launch, retry];
}

async function open(
  report: (launch: Launch) => void,
  options: { takeOver: boolean },
): Promise<void> {
  let client: Client | undefined;
  let lost = false;
  const owner = {
    release: async () => client?.session.workspace?.notebook.flush(),
    onLost() {
      lost = true;
      report({ state: 'other-tab' });
      // This tab may write no more, so closing can only stop its timers and its socket.
      client?.session.close().catch(() => {});
    },
  };
  try {
    if (await claimActiveTab(owner, options)) client = await createClient(await createPorts());
    if (!client || lost) return owner.onLost();
    report({ state: 'open', client });
    const { session } = client;
    void when(() => session.hasLeftServer).then(() => open(report, options));
  } catch {
    report({ state: lost ? 'other-tab' : 'failed' });
  }
}
