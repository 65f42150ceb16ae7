import type { DeliveryState, Language, SignInMethod } from '@notebook/model';
import { createTransport } from 'nodemailer';
import type { Context } from '../Context';
import { MailFolder } from './MailFolder';
import { mailWords, senderNames, type MailKind } from './mailWords';
import { methodNames, noticeWords, type NoticeKind } from './noticeWords';

export interface Recipient {
  id: string;
  email: string;
  locale: Language;
}

/** Hears how the sending goes. */
export type Report = (state: DeliveryState) => Promise<unknown>;

interface Details {
  /** Becomes a link under the server's public address, which no request can change. */
  path?: string;
  /** The one that a notice is about. */
  method?: SignInMethod;
  report?: Report;
}

const words = { ...mailWords, ...noticeWords };
const timeoutMs = 15_000;
// The last try is well within the hour for which a reset link works.
const retryDelaysMs = [1000, 30_000, 300_000, 900_000];
/** The delays, with room for the tries themselves. */
export const longestSendingMs = 25 * 60_000;

export class Mailer {
  private readonly smtp;

  constructor(
    private readonly context: Context,
    private readonly wait: (ms: number) => Promise<void>,
  ) {
    const url = context.settings.SMTP_URL;
    const timeouts = { connectionTimeout: timeoutMs, socketTimeout: timeoutMs };
    this.smtp = url ? createTransport({ url, greetingTimeout: timeoutMs, ...timeouts }) : null;
  }

  get hasServer(): boolean {
    return this.smtp !== null;
  }

  /** Connects and signs in, and sends nothing. */
  async findProblem(): Promise<string | null> {
    try {
      await this.smtp?.verify();
      return null;
    } catch (error) {
      return (error as Error).message;
    }
  }

  async send(
    { id, email, locale }: Recipient,
    kind: MailKind | NoticeKind,
    { path, method, report }: Details = {},
  ): Promise<void> {
    const { settings, clock, log, publicUrl } = this.context;
    const { subject, opening, closing } = words[kind][locale];
    const name = senderNames[locale];
    const lead = method ? opening.replace('{method}', methodNames[method][locale]) : opening;
    const paragraphs = [lead, path && publicUrl() + path, closing, name];
    const letter = { to: email, subject, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
    if (this.smtp) {
      const address = settings.MAIL_FROM ?? `no-reply@${new URL(publicUrl()).hostname}`;
      const to = { name: '', address: email };
      const { smtp } = this;
      const send = () => smtp.sendMail({ ...letter, to, from: { name, address } });
      await this.withRetries(send, report).catch(async (error) => {
        await report?.('failed');
        throw error;
      });
      await report?.('sent');
    } else {
      const file = await new MailFolder(settings.DATA_DIR).write(id, clock.now(), letter);
      log.info({ kind, file }, 'SMTP_URL is not set, so a mail was written to a file');
    }
  }

  private async withRetries(send: () => Promise<unknown>, report?: Report): Promise<unknown> {
    for (const delayMs of retryDelaysMs) {
      try {
        return await send();
      } catch (error) {
        const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
        // In SMTP, a 5xx answer is final.
        if (responseCode >= 500) throw error;
        this.context.log.warn({ code, delayMs }, 'Sending a mail failed, and will be tried again');
      }
      await report?.('delayed');
      await this.wait(delayMs);
    }
    return send();
  }
}
