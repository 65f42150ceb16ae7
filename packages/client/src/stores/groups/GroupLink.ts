import { RefusedError, UnreachableError, type GroupService } from '../../ports';
import { obstacleIn, type Connection } from '../../sync/Connection';

export type LinkState = 'connecting' | 'online' | 'offline' | 'server-down' | 'needs-sign-in';

/** Every call to the group service passes here, so that screens know how fresh their view is. */
export class GroupLink {
  constructor(
    private readonly service: GroupService | null,
    private readonly connection: Connection,
  ) {}

  get state(): LinkState {
    const obstacle = this.connection.obstacleTo('groups');
    if (!obstacle) return obstacle === null ? 'online' : 'connecting';
    if (obstacle === 'unauthorized') return 'needs-sign-in';
    return obstacle === 'server' ? 'server-down' : 'offline';
  }

  async call<T>(request: (service: GroupService) => Promise<T>): Promise<T> {
    try {
      if (!this.service) throw new UnreachableError('network');
      const answer = await request(this.service);
      this.connection.report('groups', null);
      return answer;
    } catch (error) {
      // A command that is turned down has still been answered.
      const isAnswer = error instanceof RefusedError && error.status < 500 && error.status !== 401;
      this.connection.report('groups', isAnswer ? null : (obstacleIn(error) ?? 'network'));
      throw error;
    }
  }
}

export function endsAccess(error: unknown): boolean {
  return error instanceof RefusedError && error.code === 'no-access';
}

/** For background refreshes: `state` already tells of the failure, and the next poll tries again. */
export function ignoreServiceError(error: unknown): void {
  if (!(error instanceof RefusedError || error instanceof UnreachableError)) throw error;
}
