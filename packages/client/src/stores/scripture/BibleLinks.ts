import type { Reference } from '@notebook/model';
import type { Links } from '../../ports';
import type { DeviceSettings, PreferencesStore } from '../preferences';

export class BibleLinks {
  constructor(
    readonly links: Links,
    readonly preferences: PreferencesStore,
    readonly device: DeviceSettings,
  ) {}

  /** Resolves to whether a link opened, after the missing-app prompt if it was needed. */
  async open(_reference: Reference): Promise<boolean> {
    return false;
  }
}
