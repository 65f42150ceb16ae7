import type { NoteDraft, Workspace } from '@notebook/client';
import type { Device } from '../support/Device';
import type { Dice } from './Dice';
import type { Ledger } from './Ledger';

/** Someone at one device. */
export interface User {
  device: Device;
  app: Workspace;
  /** The note that is open. */
  draft?: NoteDraft;
  dice: Dice;
  ledger: Ledger;
}

export interface Action<Actor = User> {
  name: string;
  weight: number;
  run(actor: Actor): unknown;
}

export function action<Actor = User>(name: string, weight: number, run: Action<Actor>['run']) {
  return { name, weight, run };
}
