import Joi from 'joi';
import { languageSchema, textSchema, type Language } from '../text';
import { identityProviders, type IdentityProvider } from './user';

export const accountLimits = {
  displayName: 80,
  email: 254,
  shortestPassword: 8,
  longestPassword: 256,
} as const;

export interface Credentials {
  email: string;
  password: string;
}

export interface SignUp extends Credentials {
  displayName?: string;
  locale?: Language;
  /** For a server that takes only invited people. */
  inviteCode?: string;
}

export interface NameChange {
  displayName: string;
}

export interface Confirmation {
  /** Proves who is asking. Some changes need it wherever the account has one. */
  currentPassword?: string;
}

export interface EmailChange extends Confirmation {
  email: string;
}

export interface PasswordChange extends Confirmation {
  password: string;
}

export interface ResetRequest {
  email: string;
  /** A random name, by which the asker can learn what became of the mail. */
  receipt?: string;
  /** The mail's language, where the address has no account to take one from. */
  locale?: Language;
}

export interface MailToken {
  token: string;
}

export interface PasswordReset extends MailToken {
  password: string;
  /** The providers that stay linked. Left out, all do. With an unconfirmed address, none does. */
  keep?: IdentityProvider[];
}

/** The account that a reset link is for, and its other ways in. */
export interface ResetLink {
  email: string;
  emailVerified: boolean;
  identities: LinkedIdentity[];
}

export interface LinkedIdentity {
  provider: IdentityProvider;
  /** The address that the provider knows it by, which tells the owner's from a stranger's. */
  email: string | null;
}

/** Converts to the one form in which addresses are stored and compared. */
export const emailSchema = textSchema(accountLimits.email)
  .trim()
  .normalize('NFC')
  .pattern(/[\s\ufffd]/, { invert: true })
  .email({ tlds: false })
  // Joi's own `lowercase` follows the locale, and a Turkish phone would lose the dot of "i".
  .custom((email: string) => email.toLowerCase());

export const displayNameSchema = textSchema(accountLimits.displayName).trim().replace(/\s+/g, ' ');

// Keyboards differ in how they compose "ã"; the password must not.
const password = textSchema(accountLimits.longestPassword).normalize('NFC');
const newPassword = password.min(accountLimits.shortestPassword).required();
const email = emailSchema.required();
const token = textSchema(200).required();

export const signInSchema = Joi.object<SignUp>({
  email,
  password: password.required(),
  displayName: Joi.any().strip(),
  inviteCode: Joi.any().strip(),
});

export const newCredentialsSchema = Joi.object<Credentials>({ email, password: newPassword });

export const typedInviteSchema = textSchema(500).empty('');

export const signUpSchema = newCredentialsSchema.append<SignUp>({
  displayName: displayNameSchema.empty(['', null]),
  locale: languageSchema,
  inviteCode: typedInviteSchema,
});

export const nameChangeSchema = Joi.object<NameChange>({
  displayName: displayNameSchema.required(),
});

export const confirmationSchema = Joi.object<Confirmation>({ currentPassword: password });

export const passwordProofSchema = Joi.object<Required<Confirmation>>({
  currentPassword: password.required(),
});

export const emailChangeSchema = confirmationSchema.append<EmailChange>({ email });

export const passwordChangeSchema = confirmationSchema.append<PasswordChange>({
  password: newPassword,
});

export const receiptSchema = Joi.string().pattern(/^[\w-]{16,100}$/);

export const resetRequestSchema = Joi.object<ResetRequest>({
  email,
  receipt: receiptSchema,
  locale: languageSchema,
});

export const mailTokenSchema = Joi.object<MailToken>({ token });

export const passwordResetSchema = Joi.object<PasswordReset>({
  token,
  password: newPassword,
  keep: Joi.array()
    .max(identityProviders.length)
    .items(Joi.string().valid(...identityProviders)),
});
