/** Why an account call can be refused. The app words each code; `message` is for developers. */
export const accountRefusals = {
  'wrong-credentials': { status: 401, message: 'The email or the password is wrong.' },
  'account-gone': { status: 401, message: 'This account was deleted.' },
  'account-suspended': { status: 401, message: 'The operator has suspended this account.' },
  'account-closed': { status: 403, message: 'The operator closed the account that had this.' },
  'sign-up-closed': { status: 403, message: 'This server takes no new accounts.' },
  'invite-needed': { status: 403, message: 'This server needs an inviteCode for a new account.' },
  'invite-unknown': { status: 403, message: 'That invite code admits nobody.' },
  'email-in-use': { status: 409, message: 'That email is already in use.' },
  // Not a 401, which would tell the app that its session has ended.
  'wrong-password': { status: 403, message: 'The current password is wrong.' },
  'proof-needed': {
    status: 403,
    message: 'This change needs a fresh proof of identity. Sign in again, or POST /account/proof.',
  },
  'email-needed': { status: 409, message: 'The account has no email address.' },
  'link-expired': { status: 400, message: 'The link has expired or was already used.' },
  'provider-not-offered': { status: 404, message: 'This server does not offer that provider.' },
  'provider-unreachable': { status: 503, message: 'The identity provider did not answer.' },
  'identity-refused': { status: 403, message: 'The identity token was not accepted.' },
  'identity-unknown': { status: 403, message: 'That identity is linked to no account.' },
  'account-exists': { status: 409, message: "An account already has that identity's address." },
  'identity-in-use': { status: 409, message: 'That identity is linked to another account.' },
  'already-linked': { status: 409, message: 'The account has an identity of that provider.' },
  'last-method': { status: 409, message: 'The last sign-in method cannot be unlinked.' },
} as const;

export type AccountRefusal = keyof typeof accountRefusals;
