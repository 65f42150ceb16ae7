import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { OperatorError } from '../OperatorError';
import { readSettings, settingsSchema, type Environment, type Settings } from './readSettings';

export function settingsFileIn(dataDir: string): string {
  return join(dataDir, 'settings.env');
}

/** With the file, the server and every command agree on the settings. The environment wins. */
export function readSettingsWithFile(environment: Environment): Settings {
  const file = settingsFileIn(readSettings({ DATA_DIR: environment.DATA_DIR }).DATA_DIR);
  if (!existsSync(file)) return readSettings(environment);
  const saved = parseEnv(new TextDecoder().decode(readFileSync(file))) as Environment;
  const known = settingsSchema.describe().keys;
  const merged = { ...environment };
  for (const [name, value] of Object.entries(saved)) {
    // A mistyped SIGN_UP would leave the server open.
    if (!(name in known) || name === 'DATA_DIR') {
      throw new OperatorError(`${file} cannot set "${name}". See --help for the settings.`);
    }
    merged[name] ||= value;
  }
  return readSettings(merged);
}
