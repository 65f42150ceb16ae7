import type { User } from '@notebook/model';
import type { Ports } from '../../ports';
import { openWorkspace, type Workspace } from '../../workspace';
import type { DeviceSettings } from '../preferences';

export class SessionStore {
  /** Null when signed out, and when working without an account. Observable. */
  user: User | null = null;

  /** `workspace` is null while Sign-in is showing. Observable. */
  private constructor(public workspace: Workspace | null) {}

  static async open(ports: Ports, device: DeviceSettings): Promise<SessionStore> {
    return new SessionStore(
      await openWorkspace(ports, device, { userId: null, token: () => null }),
    );
  }

  async close(): Promise<void> {
    await this.workspace?.close();
  }
}
