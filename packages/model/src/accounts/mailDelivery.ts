/**
 * `sent`: the mail server took it. `delayed`: it did not, and is asked again. `failed`: it refused
 * for good. `no-mail`: the server has no mail server. `unknown`: no mail is on record.
 */
export const deliveryStates = [
  'sending',
  'sent',
  'delayed',
  'failed',
  'no-mail',
  'unknown',
] as const;
export type DeliveryState = (typeof deliveryStates)[number];

/** What became of a mail that someone is waiting for. */
export interface MailDelivery {
  state: DeliveryState;
  /** Whom to ask: the operator's own words, if any were given. */
  contact: string | null;
}
