import Joi from 'joi';
import { authSettings, type AuthSettings } from '../auth/authSettings';
import { OperatorError } from '../OperatorError';
import { safetySettings, type SafetySettings } from '../safety/safetySettings';
import { serverSettings, type ServerSettings } from './serverSettings';

export type Settings = ServerSettings & AuthSettings & SafetySettings;

export type Environment = Record<string, string | undefined>;

export const settingsSchema = Joi.object<Settings>({
  ...serverSettings,
  ...authSettings,

  ...safetySettings,
}).and('ANDROID_PACKAGE', 'ANDROID_CERT_SHA256');

export function readSettings(environment: Environment): Settings {
  // Compose files pass an unset variable as an empty one.
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { value, error } = settingsSchema.validate(given, {
    stripUnknown: true,
    errors: { wrap: { label: false } },
  });
  if (error) throw new OperatorError(`Bad setting: ${error.message}`);
  return value;
}
