import {
  collections,
  deliveryStates,
  exportedCollections,
  exportFormat,
  identityProviderSchema,
  languageSchema,
  noteThemeSchema,
  signInMethods,
  signUpPolicies,
} from '@notebook/model';
import type { AdmissionTerms, LinkedIdentity, MailDelivery, ResetLink } from '@notebook/model';
import type { ProviderAttempt, ProviderOffer, Session, User } from '@notebook/model';
import Joi from 'joi';
import { flag, listOf, pageResponse, text, textOrNull } from '../../foundations/http/responseParts';

export const userResponse = Joi.object<User, true>({
  id: text,
  displayName: text.allow(''),
  email: textOrNull,
  emailVerified: flag,
  locale: languageSchema.required(),
  providers: listOf(text.valid(...signInMethods)),
  createdAt: text,
  bibleAppId: text,
  customUrlTemplate: textOrNull,
  noteThemeDefault: noteThemeSchema.required(),
  alertTime: textOrNull,
});

export const sessionResponse = Joi.object<Session, true>({
  token: text,
  user: userResponse.required(),
});

export const admissionResponse = Joi.object<AdmissionTerms, true>({
  signUp: text.valid(...signUpPolicies),
  contact: textOrNull,
});

export const deliveryResponse = Joi.object<MailDelivery, true>({
  state: text.valid(...deliveryStates),
  contact: textOrNull,
});

export const resetLinkResponse = Joi.object<ResetLink, true>({
  email: text,
  emailVerified: flag,
  identities: listOf(
    Joi.object<LinkedIdentity, true>({ provider: identityProviderSchema, email: textOrNull }),
  ),
});

export const providersResponse = pageResponse(
  Joi.object<ProviderOffer, true>({ provider: identityProviderSchema, webFlow: flag }),
);

export const attemptResponse = Joi.object<ProviderAttempt, true>({
  secret: text,
  nonce: text,
  url: textOrNull,
});

export const exportResponse = Joi.object({
  format: text.valid(exportFormat.format),
  version: Joi.number().valid(exportFormat.version).required(),
  exportedAt: text,
  leavesOut: text,
  user: userResponse.required(),
  ...Object.fromEntries(
    exportedCollections.map((name) => [name, listOf(collections[name].schema)]),
  ),
});
