import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  from: string;
  subject: string;
  text: string;
  link?: string;
  token?: string;
}

/** A real SMTP server on loopback. It first answers one recipient with each of the `refusals`. */
export async function startMailbox(refusals: number[] = []) {
  const unread: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, done) {
      const responseCode = refusals.shift();
      done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const { from, subject, text } = await simpleParser(stream);
      const [link, token] = /http\S+#token=(\S+)/.exec(text) ?? [];
      const to = envelope.rcptTo.map(({ address }) => address);
      unread.push({ to, from: from.text, subject, text, link, token });
      done();
      smtp.emit('mail');
    },
  });
  smtp.setMaxListeners(0);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    unread,
    /** Waits for a mail to this address whose text has `words`, and takes it. */
    async take(address: string, words = ''): Promise<ReceivedMail> {
      for (;;) {
        const at = unread.findIndex(({ to, text }) => to.includes(address) && text.includes(words));
        if (at >= 0) return unread.splice(at, 1)[0]!;
        await once(smtp, 'mail');
      }
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
