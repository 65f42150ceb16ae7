import type { RateRule } from '../../foundations/limits';

const minutes = (count: number) => count * 60_000;

/** A network's limits leave room for 200 people on one church's Wi-Fi, mistakes included. */
export const authLimits = {
  signUpsByNetwork: { name: 'sign-ups', max: 600, windowMs: minutes(10) },
  signUpCodesByNetwork: { name: 'sign-up-codes', max: 300, windowMs: minutes(15) },
  providerCallsByNetwork: { name: 'provider-calls', max: 1500, windowMs: minutes(10) },
  linkRequestsByNetwork: { name: 'link-requests', max: 600, windowMs: minutes(10) },
  guessesByNetwork: { name: 'network-guesses', max: 400, windowMs: minutes(10) },
  guessesByEmailAndNetwork: { name: 'guesses', max: 10, windowMs: minutes(15) },
  // Above what one network can reach in the hour, so that one alone cannot lock an account.
  guessesByEmail: { name: 'email-guesses', max: 60, windowMs: minutes(60) },
  guessesBySession: { name: 'session-guesses', max: 10, windowMs: minutes(15) },
  emailChangesByUser: { name: 'email-changes', max: 10, windowMs: minutes(60) },
  resetMailsByEmail: { name: 'reset-mails', max: 5, windowMs: minutes(60) },
  verificationMailsByEmail: { name: 'verification-mails', max: 5, windowMs: minutes(60) },
  noticesByEmail: { name: 'notices', max: 20, windowMs: minutes(60) },
} satisfies Record<string, RateRule>;
