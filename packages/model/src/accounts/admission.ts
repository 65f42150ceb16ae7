export const signUpPolicies = ['open', 'invited', 'closed'] as const;

export type SignUpPolicy = (typeof signUpPolicies)[number];

/** Who may make an account on a server, and whom to ask. */
export interface AdmissionTerms {
  signUp: SignUpPolicy;
  contact: string | null;
}

/** Where the operator's invitation leads. */
export function invitationPath(code: string): string {
  return `/sign-in?mode=sign-up&invite=${code}`;
}
