import type { Ports, SyncService } from '../ports';
import type { Replica } from '../replica';

export class SyncEngine {
  /** `service` is null without an account: work is then stored and never sent. */
  constructor(
    readonly replica: Replica,
    readonly service: SyncService | null,
    readonly ports: Pick<Ports, 'clock' | 'newId' | 'lifecycle'>,
  ) {}

  start(): void {}

  stop(): void {}
}
