import Joi from 'joi';
import { OperatorError } from '../OperatorError';
import { mailSettings, type MailSettings } from './mailSettings';
import { providerSettings, type ProviderSettings } from './providerSettings';
import { safetySettings, type SafetySettings } from './safetySettings';
import { serverSettings, type ServerSettings } from './serverSettings';
import { storageSettings, type StorageSettings } from './storageSettings';

export type Settings = ServerSettings &
  StorageSettings &
  MailSettings &
  ProviderSettings &
  SafetySettings;

export type Environment = Record<string, string | undefined>;

export const settingsSchema = Joi.object<Settings>({
  ...serverSettings,
  ...storageSettings,
  ...mailSettings,
  ...providerSettings,
  ...safetySettings,
})
  .and('ANDROID_PACKAGE', 'ANDROID_CERT_SHA256')
  .and('S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY');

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
