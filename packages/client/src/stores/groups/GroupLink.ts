import { action, makeObservable, observable } from 'mobx';
import { isServerDown, RefusedError, UnreachableError, type GroupService } from '../../ports';

export type LinkState = 'connecting' | 'online' | 'offline' | 'server-down' | 'needs-sign-in';

/** Every call to the group service passes here, so that screens know how fresh their view is. */
export class GroupLink {
  state: LinkState = 'connecting';

  constructor(private readonly service: GroupService | null) {
    makeObservable(this, { state: observable, setState: action });
  }

  async call<T>(request: (service: GroupService) => Promise<T>): Promise<T> {
    try {
      if (!this.service) throw new UnreachableError('network');
      const answer = await request(this.service);
      this.setState('online');
      return answer;
    } catch (error) {
      if (isServerDown(error)) this.setState('server-down');
      else if (!(error instanceof RefusedError)) this.setState('offline');
      else this.setState(error.status === 401 ? 'needs-sign-in' : 'online');
      throw error;
    }
  }

  setState(state: LinkState): void {
    this.state = state;
  }
}

export function endsAccess(error: unknown): boolean {
  return error instanceof RefusedError && error.code === 'no-access';
}

/** For background refreshes: `state` already tells of the failure, and the next poll tries again. */
export function ignoreServiceError(error: unknown): void {
  if (!(error instanceof RefusedError || error instanceof UnreachableError)) throw error;
}
