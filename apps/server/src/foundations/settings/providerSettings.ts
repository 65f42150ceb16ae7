import Joi from 'joi';
import { createPrivateKey } from 'node:crypto';

export interface ProviderSettings {
  GOOGLE_CLIENT_IDS?: string;
  GOOGLE_CLIENT_SECRET?: string;
  GOOGLE_ISSUER: string;
  APPLE_BUNDLE_ID?: string;
  APPLE_SERVICES_ID?: string;
  APPLE_TEAM_ID?: string;
  APPLE_KEY_ID?: string;
  APPLE_PRIVATE_KEY?: string;
  APPLE_ISSUER: string;
}

const neededWith = (other: keyof ProviderSettings) =>
  Joi.string()
    .when(other, { is: Joi.exist(), then: Joi.required() })
    .messages({ 'any.required': `{{#label}} is needed with ${other}` });

const issuer = (url: string) =>
  Joi.string()
    .uri({ scheme: ['https', 'http'] })
    .default(url);

export const providerSettings: Joi.SchemaMap<ProviderSettings> = {
  GOOGLE_CLIENT_IDS: neededWith('GOOGLE_CLIENT_SECRET').description(
    'Offers Google: your OAuth client ids, comma-separated, the web client first',
  ),
  GOOGLE_CLIENT_SECRET: Joi.string().description(
    "The web client's secret; offers Google in browsers too",
  ),
  GOOGLE_ISSUER: issuer('https://accounts.google.com').description("Google's OpenID issuer"),
  APPLE_BUNDLE_ID: neededWith('APPLE_SERVICES_ID').description(
    "Offers Apple: the iOS app's bundle identifier",
  ),
  APPLE_SERVICES_ID: Joi.string().description('Offers Apple in browsers and on Android too'),
  APPLE_TEAM_ID: neededWith('APPLE_BUNDLE_ID').description('Your Apple developer team'),
  APPLE_KEY_ID: neededWith('APPLE_BUNDLE_ID').description('The id of a Sign in with Apple key'),
  APPLE_PRIVATE_KEY: neededWith('APPLE_BUNDLE_ID')
    .replace(/\\n/g, '\n')
    .custom((pem: string, helpers) =>
      isP256Key(pem)
        ? pem
        : helpers.message({ custom: '{{#label}} is not the text of a .p8 file' }),
    )
    .description("The text of that key's .p8 file; \\n may stand for a line break"),
  APPLE_ISSUER: issuer('https://appleid.apple.com').description("Apple's OpenID issuer"),
};

function isP256Key(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}
