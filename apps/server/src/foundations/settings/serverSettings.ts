import envPaths from 'env-paths';
import Joi from 'joi';

export interface ServerSettings {
  PORT: number;
  HOST: string;
  DATA_DIR: string;
  DATABASE_URL?: string;
  BACKUP_DAYS: number;
  PUBLIC_URL?: string;
  TRUST_PROXY?: string;
  RATE_LIMIT: 'on' | 'off';
  LOG_LEVEL: string;
  WEB_DIR?: string;
  CORS_ORIGINS?: string;
  IOS_APP_ID?: string;
  ANDROID_PACKAGE?: string;
  ANDROID_CERT_SHA256?: string;
  EXPO_ACCESS_TOKEN?: string;
}

function listOf(item: Joi.StringSchema, what: string): Joi.StringSchema {
  return Joi.string()
    .replace(/\s/g, '')
    .custom((list: string, helpers) =>
      list.split(',').some((entry) => item.validate(entry).error)
        ? helpers.message({ custom: `{{#label}} must list ${what}` })
        : list,
    );
}

export const serverSettings: Joi.SchemaMap<ServerSettings> = {
  PORT: Joi.number().port().default(3000).description('The port to listen on'),
  HOST: Joi.string()
    .hostname()
    .default('127.0.0.1')
    .description('The address to listen on; 0.0.0.0 for all'),
  DATA_DIR: Joi.string()
    .default(() => envPaths('bible-study-notebook', { suffix: '' }).data)
    .description("Where the SQLite file and photos are kept; the user's data folder by default"),
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .message('{{#label}} must start with postgres://')
    .description('A PostgreSQL database to use instead of SQLite'),
  BACKUP_DAYS: Joi.number()
    .integer()
    .min(0)
    .default(7)
    .description("How many days SQLite's daily backups are kept; 0 makes none"),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .replace(/\/+$/, '')
    .description('The address people use, for links in mail'),
  TRUST_PROXY: listOf(
    Joi.string().ip(),
    'addresses or ranges, as in 127.0.0.1,10.0.0.0/8',
  ).description('Addresses or ranges of your proxies, comma-separated'),
  RATE_LIMIT: Joi.string().valid('on', 'off').default('on').description('Turn off for benchmarks'),
  LOG_LEVEL: Joi.string()
    .valid('debug', 'info', 'warn', 'error', 'silent')
    .default('info')
    .description('debug also logs every request'),
  WEB_DIR: Joi.string().description('Another build of the web app to serve'),
  CORS_ORIGINS: listOf(
    Joi.string().pattern(/^(\*|https?:\/\/[^/]+)$/),
    'origins, as in http://localhost:8081',
  ).description('Origins of development web servers, comma-separated, or *'),
  IOS_APP_ID: Joi.string()
    .pattern(/^[A-Z\d]{10}\.[\w.-]+$/)
    .message('{{#label}} must look like ABCDE12345.org.example.notebook')
    .description('TEAMID.bundle.id, so that links open the iOS app'),
  ANDROID_PACKAGE: Joi.string().description('The package name, so that links open the Android app'),
  ANDROID_CERT_SHA256: listOf(
    Joi.string().pattern(/^([\dA-F]{2}:){31}[\dA-F]{2}$/),
    'SHA-256 fingerprints, as keytool prints them',
  ).description("Fingerprints of the Android app's signing certificates, comma-separated"),
  EXPO_ACCESS_TOKEN: Joi.string().description(
    "For notifications to phones, if the app's Expo project requires one",
  ),
};
