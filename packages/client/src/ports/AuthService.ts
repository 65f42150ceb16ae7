import type {
  AdmissionTerms,
  AttemptRequest,
  Confirmation,
  Credentials,
  EmailChange,
  IdentityProof,
  MailDelivery,
  MailToken,
  NameChange,
  PasswordChange,
  PasswordReset,
  ProofStanding,
  ProviderAttempt,
  ProviderOffer,
  ProviderProof,
  ProviderSignIn,
  ResetLink,
  ResetRequest,
  Session,
  SignInMethod,
  SignUp,
  User,
} from '@notebook/model';

/** Every call throws `RefusedError` or `UnreachableError`. */
export interface AuthService {
  signUp(form: SignUp): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  admissionTerms(): Promise<AdmissionTerms>;
  offeredProviders(): Promise<ProviderOffer[]>;
  beginAttempt(request: AttemptRequest): Promise<ProviderAttempt>;
  /** Makes an account for an identity that has none. */
  signInWithProvider(proof: ProviderSignIn): Promise<Session>;
  /** Answers alike whether or not the address has an account. */
  requestPasswordReset(request: ResetRequest): Promise<void>;
  /** What became of the mail that a request gave this `receipt`. */
  resetDelivery(receipt: string): Promise<MailDelivery>;
  /** Does not use the link up. */
  readResetLink(link: MailToken): Promise<ResetLink>;
  /** Ends every earlier session. */
  resetPassword(reset: PasswordReset): Promise<Session>;
  verifyEmail(link: MailToken): Promise<void>;
  account(token: string | null): AccountService;
}

/** What the holder of one session can do. Each change answers with the user as it now stands. */
export interface AccountService {
  currentUser(): Promise<User>;
  /** Changing the ways into the account, or deleting it, needs a proof that is still fresh. */
  proofStanding(): Promise<ProofStanding>;
  prove(proof: IdentityProof): Promise<ProofStanding>;
  rename(change: NameChange): Promise<User>;
  changeEmail(change: EmailChange): Promise<User>;
  resendVerification(): Promise<void>;
  verificationDelivery(): Promise<MailDelivery>;
  /** Changes the password or adds one. A change ends the other sessions. */
  setPassword(change: PasswordChange): Promise<User>;
  link(proof: ProviderProof): Promise<User>;
  /** Unlinking the password needs that password. */
  unlink(method: SignInMethod, confirmation?: Confirmation): Promise<User>;
  signOut(): Promise<void>;
  signOutOthers(): Promise<void>;
  delete(): Promise<void>;
}
