import { createClient, type Client } from '@notebook/client';
import { useCallback, useEffect, useState } from 'react';
import { claimActiveTab } from '@/platform/storage/activeTab';
import { createPorts } from '@/platform/createPorts';

export type Launch =
  { state: 'opening' | 'other-tab' | 'failed' } | { state: 'open'; client: Client };

/** Opens the client once this window has the notebook. The function tries again, taking it over. */
export function useClientLaunch(): [Launch, () => void] {
  const [launch, setLaunch] = useState<Launch>({ state: 'opening' });
  useEffect(() => void open(setLaunch, { takeOver: false }), []);
  return [launch, useCallback(() => void open(setLaunch, { takeOver: true }), [])];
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
  report({ state: 'opening' });
  try {
    if (await claimActiveTab(owner, options)) client = await createClient(createPorts());
    if (client && !lost) report({ state: 'open', client });
    else owner.onLost();
  } catch {
    report({ state: lost ? 'other-tab' : 'failed' });
  }
}
