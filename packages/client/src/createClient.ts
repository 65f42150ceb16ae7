import type { Ports } from './ports';
import { SessionStore } from './stores/account';
import { DeviceSettings } from './stores/preferences';

export interface Client {
  ports: Ports;
  device: DeviceSettings;
  session: SessionStore;
}

export async function createClient(ports: Ports): Promise<Client> {
  const device = await DeviceSettings.open(ports);
  return { ports, device, session: await SessionStore.open(ports, device) };
}
