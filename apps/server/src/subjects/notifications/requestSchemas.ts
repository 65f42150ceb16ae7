import { languageSchema, newsLevels } from '@notebook/model';
import type { BrowserAddress, NewsLevel, PhoneAddress, PushWishes } from '@notebook/model';
import Joi from 'joi';
import { ECDH } from 'node:crypto';
import { isPushService } from './sending/isPushService';

const bytes = (length: number) =>
  Joi.string()
    .base64({ urlSafe: true, paddingRequired: false })
    .custom((text: string, helpers) =>
      Buffer.from(text, 'base64url').length === length ? text : helpers.error('any.invalid'),
    )
    .required();

const publicKey = bytes(65).custom((text: string) => {
  ECDH.convertKey(text, 'prime256v1', 'base64url');
  return text;
});

const endpoint = Joi.string()
  .max(2000, 'utf8')
  .custom((text: string, helpers) =>
    isPushService(text)
      ? text
      : helpers.message({
          custom: "{{#label}} must be at Google's, Mozilla's, Apple's or Microsoft's push service",
        }),
  );

const wishes = {
  news: Joi.boolean().default(true),
  language: languageSchema.default('en'),
};

export const browserSubscription = Joi.object<BrowserAddress & PushWishes>({
  endpoint: endpoint.required(),
  expirationTime: Joi.number().allow(null),
  keys: Joi.object({ p256dh: publicKey, auth: bytes(16) }).required(),
  ...wishes,
  timeZone: Joi.string()
    .max(100)
    .custom(
      (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
    ),
}).required();

export const phoneSubscription = Joi.object<PhoneAddress & PushWishes>({
  token: Joi.string()
    .pattern(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/)
    .required(),
  ...wishes,
}).required();

export const levelSchema = Joi.string()
  .valid(...newsLevels)
  .required();

export const chosenLevel = Joi.object<{ level: NewsLevel }>({ level: levelSchema }).required();
