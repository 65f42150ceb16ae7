import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { systemClock } from '../../../ports';
import { createHttpServices } from '../../../services/http/createHttpServices';
import { createTestPorts, MemoryStorage } from '../../../testing';
import { openWorkspace } from '../../../workspace';
import { DeviceSettings } from '../../preferences';

interface Account {
  url: string;
  id: string;
  token?: string;
}

/** A signed-in device on the real server. Its timers run twenty times as fast. */
export async function openMember(
  account: Account,
  { storage = new MemoryStorage(), online = true, sockets = true } = {},
) {
  const network = { online, losesAnswers: false, paths: [] as string[] };
  const services = createHttpServices({
    serverUrl: account.url,
    clock: systemClock,
    WebSocket: class extends WebSocket {
      constructor(url: string) {
        super(sockets && network.online ? url : url.replace('/live', '/blocked'));
      }
    } as any,
    async fetch(url, init) {
      if (!network.online) throw new TypeError('Failed to fetch');
      network.paths.push(new URL(url as string).pathname);
      const response = await fetch(url, init);
      if (network.losesAnswers) throw new TypeError('Failed to fetch');
      return response;
    },
  });
  const clock = { now: Date.now, after: (ms: number, run: any) => systemClock.after(ms / 20, run) };
  const ports = createTestPorts({ services, storage, clock });
  const owner = { userId: account.id, token: () => account.token! };
  const app = await openWorkspace(ports, await DeviceSettings.open(ports), owner);
  onTestFinished(app.close);
  return {
    ...app,
    storage,
    network,
    titlesIn: (groupId: string) =>
      app.community.find(groupId)?.feed.notes.map(({ title }) => title),
    stored: () => JSON.stringify([...storage.areas.values()].map((area) => [...area.values])),
  };
}
