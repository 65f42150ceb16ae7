import type Joi from 'joi';
import { mailSettings, type MailSettings } from '../mail/mailSettings';
import { providerSettings, type ProviderSettings } from './providers/providerSettings';

export type AuthSettings = MailSettings & ProviderSettings;

export const authSettings: Joi.SchemaMap<AuthSettings> = { ...mailSettings, ...providerSettings };
