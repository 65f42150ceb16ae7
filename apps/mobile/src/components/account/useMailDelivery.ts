import type { DeliveryState, MailDelivery } from '@notebook/model';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';

const askAgainMs: Partial<Record<DeliveryState, number>> = { sending: 500, delayed: 5000 };
const unansweredMs = 5000;

/** Follows a mail until its fate is settled, and anew when `read` changes. Null until it hears. */
export function useMailDelivery(read: () => Promise<MailDelivery>): MailDelivery | null {
  const [heard, setHeard] = useState<{ read: unknown; delivery: MailDelivery } | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let stopped = false;
    async function ask() {
      const delivery = await read().catch(() => null);
      if (stopped) return;
      if (delivery) setHeard({ read, delivery });
      const delayMs = delivery ? askAgainMs[delivery.state] : unansweredMs;
      if (delayMs) timer = setTimeout(ask, delayMs);
    }
    void ask();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [read]);
  return heard?.read === read ? heard.delivery : null;
}

/** What became of a mail that has not gone out, and whom to ask. */
export function unsentWords(
  state: Exclude<DeliveryState, 'sent'>,
  { contact, email }: { contact?: string | null; email: string },
  t: TFunction,
): string {
  const fate = t(`account.mail.${state}`, { email });
  if (state === 'sending') return fate;
  return `${fate} ${contact ? t('account.mail.contact', { contact }) : t('account.mail.noContact')}`;
}
