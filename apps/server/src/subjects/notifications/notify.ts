import { setImmediate, setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../foundations/Context';
import { gatherAlerts } from './alerts/gatherAlerts';
import { gatherNews, noticeNews } from './news/gatherNews';
import { BrowserCourier } from './sending/BrowserCourier';
import { sendDue } from './sending/outbox';
import { PhoneCourier } from './sending/PhoneCourier';

const everyMs = 20_000;

/** Tells everyone what they are due to hear. Any number of instances may do so at once. */
export async function notify(
  context: Context,
  couriers: { browser: BrowserCourier; phone: PhoneCourier },
): Promise<void> {
  const steps: (() => Promise<boolean | void>)[] = [
    () => noticeNews(context),
    () => gatherNews(context),
    () => gatherAlerts(context),
    () => sendDue(context, couriers),
    () => couriers.phone.readReceipts(),
  ];
  for (const step of steps) {
    try {
      while (!context.closing.signal.aborted && (await step())) await setImmediate();
    } catch (err) {
      context.log.error({ err }, 'Could not send notifications');
    }
  }
}

/** Resolves once the server is closing, and the messages on their way have been answered. */
export async function keepNotifying(context: Context): Promise<void> {
  const couriers = { browser: new BrowserCourier(context), phone: new PhoneCourier(context) };
  const { signal } = context.closing;
  while (await pause(everyMs, true, { signal }).catch(() => false)) await notify(context, couriers);
}
