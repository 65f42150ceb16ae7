import type { Expo, ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { Dispatcher } from 'undici';
import type { Context } from '../../../foundations/Context';
import type { SubscriptionRow } from '../NotificationTables';
import { removeSubscription } from '../subscriptions';
import { lifetimeSeconds, outcomeOfFailure, timeoutMs } from './Courier';
import type { Courier, Message, Outcome } from './Courier';

const receiptAfterMs = 15 * 60_000;
const receiptsAtOnce = 300;

/** Expo's push service, which passes a message on to Apple or Google. */
export class PhoneCourier implements Courier {
  private connecting?: Promise<Expo>;

  constructor(
    private readonly context: Context,
    private readonly dispatcher?: Dispatcher,
  ) {}

  /** One a request: Expo refuses a whole batch that holds tokens of two apps. */
  async send(to: SubscriptionRow, { topic, title, body, path }: Message): Promise<Outcome> {
    const { db, clock, log } = this.context;
    const expo = await this.expo();
    const answer = await expo
      .sendPushNotificationsAsync([
        {
          to: to.address,
          title,
          body,
          data: { path },
          sound: 'default',
          priority: 'high',
          ttl: lifetimeSeconds[topic],
          channelId: topic,
          collapseId: topic,
          tag: topic,
        },
      ])
      .catch((error: { statusCode?: number }) => error);
    if (!Array.isArray(answer)) {
      log.warn({ code: answer.statusCode }, 'Expo did not take a notification');
      return outcomeOfFailure(answer.statusCode);
    }
    const ticket = answer[0]!;
    if (ticket.status === 'error') return this.outcomeOf(ticket);
    await db
      .updateTable('push_subscriptions')
      .set({ ticket_id: ticket.id, receipt_at: clock.now() + receiptAfterMs })
      .where('address', '=', to.address)
      .where('ticket_id', 'is', null)
      .execute();
    return 'sent';
  }

  /** Only a receipt says that the app was uninstalled, and the stores punish sending on to it. */
  async readReceipts(): Promise<void> {
    const { db, clock } = this.context;
    const waiting = await db
      .selectFrom('push_subscriptions')
      .select(['address', 'ticket_id'])
      .where('receipt_at', '<=', clock.now())
      .limit(receiptsAtOnce)
      .execute();
    if (waiting.length === 0) return;
    // If Expo does not answer, the next message brings another ticket.
    await db
      .updateTable('push_subscriptions')
      .set({ ticket_id: null, receipt_at: null })
      .where(
        'address',
        'in',
        waiting.map(({ address }) => address),
      )
      .execute();
    const expo = await this.expo();
    const receipts = await expo.getPushNotificationReceiptsAsync(
      waiting.map((row) => row.ticket_id!),
    );
    for (const { address, ticket_id } of waiting) {
      const receipt = receipts[ticket_id!];
      if (receipt?.status === 'error' && this.outcomeOf(receipt) === 'gone') {
        await removeSubscription(db, { address });
      }
    }
  }

  private outcomeOf({ details }: ExpoPushErrorReceipt): Outcome {
    if (details?.error === 'DeviceNotRegistered') return 'gone';
    this.context.log.warn({ code: details?.error }, 'Expo could not deliver a notification');
    return details?.error === 'MessageRateExceeded' ? 'busy' : 'refused';
  }

  /** Loaded at the first use, since most servers have no phone app. */
  private expo(): Promise<Expo> {
    return (this.connecting ??= Promise.all([import('expo-server-sdk'), import('undici')]).then(
      ([{ Expo }, { Agent }]) =>
        new Expo({
          accessToken: this.context.settings.EXPO_ACCESS_TOKEN,
          httpAgent:
            this.dispatcher ??
            new Agent({
              connectTimeout: timeoutMs,
              headersTimeout: timeoutMs,
              bodyTimeout: timeoutMs,
            }),
        }),
    ));
  }
}
