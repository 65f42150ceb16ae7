import {
  preferencesId,
  preferencesSchema,
  type Language,
  type Preferences,
  type PsalmNumbering,
} from '@notebook/model';
import type { Replica } from '../../replica';
import type { DeviceSettings } from './DeviceSettings';

const defaults: Preferences = preferencesSchema.validate({ id: preferencesId }).value;

export class PreferencesStore {
  constructor(
    private readonly replica: Replica,
    private readonly device: DeviceSettings,
  ) {}

  get values(): Preferences {
    return this.replica.get('preferences', preferencesId) ?? defaults;
  }

  get language(): Language {
    return this.values.locale ?? this.device.language;
  }

  get psalms(): PsalmNumbering {
    return this.values.psalmNumbering ?? 'hebrew';
  }

  update(changes: Partial<Omit<Preferences, 'id' | 'updatedAt'>>): void {
    if (changes.locale !== undefined) this.device.set('language', changes.locale);
    this.replica.save('preferences', { ...this.values, ...changes });
  }
}
