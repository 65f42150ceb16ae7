import type { OutboxRow, SubscriptionRow, Topic } from '../NotificationTables';

export type Message = Pick<OutboxRow, 'topic' | 'title' | 'body' | 'path'>;

/** `gone` ends the subscription, and `busy` is tried again. */
export type Outcome = 'sent' | 'gone' | 'busy' | 'refused';

/** Hands a message to one kind of push service. */
export interface Courier {
  send(to: SubscriptionRow, message: Message): Promise<Outcome>;
}

/** How long a push service keeps a message for a device that is switched off. */
export const lifetimeSeconds: Record<Topic, number> = { news: 86_400, reading: 7200 };

export const timeoutMs = 5000;

/** With no status, no answer came. */
export function outcomeOfFailure(status: number | undefined): Outcome {
  return status === undefined || status === 429 || status >= 500 ? 'busy' : 'refused';
}
