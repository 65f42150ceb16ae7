import { Agent } from 'node:https';
import { sendNotification } from 'web-push';
import type { Context } from '../../../foundations/Context';
import type { SubscriptionRow } from '../NotificationTables';
import { lifetimeSeconds, outcomeOfFailure, timeoutMs } from './Courier';
import type { Courier, Message, Outcome } from './Courier';
import { isPushService } from './isPushService';

/** Web Push, which encrypts each message for the one browser that it is meant for. */
export class BrowserCourier implements Courier {
  constructor(
    private readonly context: Context,
    private readonly agent: Agent = new Agent({ keepAlive: true }),
  ) {}

  async send({ address, keys }: SubscriptionRow, message: Message): Promise<Outcome> {
    if (!isPushService(address)) return 'gone';
    const { db, log } = this.context;
    const ownKeys = await db
      .selectFrom('push_state')
      .select(['public_key as publicKey', 'private_key as privateKey'])
      .executeTakeFirstOrThrow();
    try {
      await sendNotification(
        { endpoint: address, keys: JSON.parse(keys!) },
        JSON.stringify(message),
        {
          vapidDetails: { ...ownKeys, subject: this.contact },
          TTL: lifetimeSeconds[message.topic],
          // Android holds back anything less while the phone lies still.
          urgency: 'high',
          timeout: timeoutMs,
          agent: this.agent,
        },
      );
      return 'sent';
    } catch (error) {
      const { statusCode, code } = error as { statusCode?: number; code?: string };
      if (statusCode === 404 || statusCode === 410) return 'gone';
      log.warn(
        { host: new URL(address).hostname, code: statusCode ?? code },
        'A push service did not take a notification',
      );
      return outcomeOfFailure(statusCode);
    }
  }

  /** Push services want one, and Apple's refuses a name that is not public. */
  private get contact(): string {
    const { PUBLIC_URL, OPERATOR_EMAIL = 'operator@example.org' } = this.context.settings;
    return PUBLIC_URL?.startsWith('https:') ? PUBLIC_URL : `mailto:${OPERATOR_EMAIL}`;
  }
}
