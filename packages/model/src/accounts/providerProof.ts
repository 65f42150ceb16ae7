import Joi from 'joi';
import { languageSchema, textSchema, type Language } from '../text';
import { displayNameSchema, typedInviteSchema } from './accountForms';
import { identityProviders, type IdentityProvider } from './user';

export interface ProviderOffer {
  provider: IdentityProvider;
  /** False where the server is set up for the phones' own sign-in only. */
  webFlow: boolean;
}

export interface AttemptRequest {
  provider: IdentityProvider;
  /** Where a web flow ends: in the web app, or in the installed one. */
  returnTo: 'web' | 'app';
}

/** Good for one sign-in. The provider sees only `nonce`, which is the hash of `secret`. */
export interface ProviderAttempt {
  secret: string;
  nonce: string;
  /** The provider's own page, where it has a web flow. */
  url: string | null;
}

/** A phone's library gives an `idToken`, Apple's with a `code`. A web flow gives a `code` alone. */
export interface ProviderProof {
  provider: IdentityProvider;
  idToken?: string;
  code?: string;
  /** Missing only from Google's library, which cannot send a nonce. */
  secret?: string;
  /** Apple tells the name once, and not in the token. */
  displayName?: string;
}

export interface ProviderSignIn extends ProviderProof {
  locale?: Language;
  /** For a device that signs in again: an unknown identity must not become a new account. */
  existingOnly?: boolean;
  inviteCode?: string;
}

export const identityProviderSchema = Joi.string()
  .valid(...identityProviders)
  .required();

export const attemptRequestSchema = Joi.object<AttemptRequest>({
  provider: identityProviderSchema,
  returnTo: Joi.string().valid('web', 'app').required(),
});

/** A name that a provider hands over is a courtesy: one we cannot take is left out. */
export const providedNameSchema = displayNameSchema.failover('');

export const providerProofSchema = Joi.object<ProviderProof>({
  provider: identityProviderSchema,
  idToken: textSchema(8000),
  code: textSchema(2000),
  secret: textSchema(200),
  displayName: providedNameSchema,
}).or('idToken', 'code');

export const providerSignInSchema = providerProofSchema.append<ProviderSignIn>({
  locale: languageSchema,
  existingOnly: Joi.boolean(),
  inviteCode: typedInviteSchema,
});
